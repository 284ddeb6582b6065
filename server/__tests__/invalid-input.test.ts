import { LIMITS } from "@leeway/contract/limits";
import { beforeEach, expect, it } from "vitest";
import { createMemoryDependencies } from "../../dev/fake-api/memory-dependencies";
import { buildSampleInput, buildUrl, listOperations } from "../../dev/testing/api-operations";
import { sendSampleRequest } from "../../dev/testing/owner-data";
import { createTestApi, setUpTestDatabase, type TestApi, type TestOwner } from "../../dev/testing/test-api";
import { createPostgresRepositories } from "../database/postgres-repositories";

const INVALID_STRINGS = ["", " ", "a\0b", "\0", "\ud800", "'%_\\", "__proto__", "../..", "a".repeat(10_000)];
const INVALID_NUMBERS = [
  -1,
  0,
  0.5,
  1e308,
  -1e308,
  5e-324,
  "NaN",
  "Infinity",
  "1e999",
  "1,1,1,1",
  "NaN,0,1e999,",
];
const EXTREME_TIMESTAMPS = [
  "0000-01-01T00:00:00Z",
  "9999-12-31T23:59:59.9999Z",
  `2026-01-01T00:00:00.${"1".repeat(500)}Z`,
];
const WRONG_TYPES = [undefined, null, true, [], [null], {}];
const INVALID_VALUES = [...INVALID_STRINGS, ...INVALID_NUMBERS, ...EXTREME_TIMESTAMPS, ...WRONG_TYPES];

const MALFORMED_BODIES = [
  "",
  "{",
  "\0",
  "null",
  "[]",
  '"text"',
  '{"__proto__":1,}',
  "[".repeat(100_000),
  Uint8Array.of(0xff, 0xfe),
];

/** GET /dealers takes either a position or a place, so each alternative is tested by itself. */
function splitAlternatives(operation) {
  if (operation.name !== "GET /dealers") return [operation];
  return [["lat", "lon"], ["place"]].map((names) => ({
    ...operation,
    name: `${operation.name}?${names.join("&")}`,
    parameters: operation.parameters.filter(({ name }) => names.includes(name)),
  }));
}

const operations = (await listOperations()).flatMap(splitAlternatives);
const operationsWithBody = operations.filter(({ requestBody }) => requestBody);
const operationsWithInput = operations.filter(
  ({ requestBody, parameters }) => requestBody || parameters?.length,
);

// PostgreSQL only, because the in-memory repositories store any value.
const context = setUpTestDatabase();
let api: TestApi;
let owner: TestOwner;
let productId: string;

beforeEach(async () => {
  const dependencies = createMemoryDependencies();
  // A 429 would keep the input from reaching the database.
  for (const limiter of Object.values(dependencies.rateLimiters)) limiter.consume = async () => {};
  api = createTestApi({ ...dependencies, repositories: createPostgresRepositories(context.database) });
  owner = await api.signIn();
  productId = (await owner.request("POST", "/products", { model: "Leeway 6", serial: "AB12CD34" })).body.id;
});

/** A route that changes a product needs its id; a new id makes every other write reach the database. */
const getSampleId = ({ name }) => (/^(PATCH \/products|POST \/contact)/.test(name) ? productId : undefined);

/** Lists the key path of every value below `value`, containers included. */
function listKeyPaths(value, prefix) {
  if (typeof value !== "object" || value === null) return [];
  return Object.keys(value).flatMap((key) => [
    [...prefix, key],
    ...listKeyPaths(value[key], [...prefix, key]),
  ]);
}

function setValue(input, keyPath, value) {
  keyPath.slice(0, -1).reduce((parent, key) => parent[key], input)[keyPath.at(-1)] = value;
}

function sendRawBody(operation, body, contentType = "application/json") {
  const headers = { authorization: `Bearer ${owner.token}`, "content-type": contentType };
  return api.api.request(buildUrl(operation, buildSampleInput(operation)), {
    method: operation.method,
    headers,
    body,
  });
}

it.each(operationsWithInput)("$name accepts the sample that the other tests corrupt", async (operation) => {
  const { body } = await sendSampleRequest(owner, operation, getSampleId(operation));

  expect(body?.code, body?.message).not.toBe("invalid_input");
});

it.each(operationsWithInput)("$name answers no invalid field with a server error", async (operation) => {
  const sample = buildSampleInput(operation);
  const keyPaths = Object.entries(sample).flatMap(([location, fields]) => listKeyPaths(fields, [location]));
  const failures = [];

  for (const keyPath of keyPaths) {
    for (const value of INVALID_VALUES) {
      const input = buildSampleInput(operation, getSampleId(operation));
      setValue(input, keyPath, value);
      const { status } = await owner.request(operation.method, buildUrl(operation, input), input.body);
      if (status >= 500) failures.push(`${keyPath.join(".")} = ${JSON.stringify(value)?.slice(0, 40)}`);
    }
  }

  expect(failures).toEqual([]);
});

it.each(operationsWithBody)("$name answers a malformed body with 400", async (operation) => {
  const responses = await Promise.all(MALFORMED_BODIES.map((body) => sendRawBody(operation, body)));

  expect(responses.map(({ status }) => status)).toEqual(MALFORMED_BODIES.map(() => 400));
});

it.each(operationsWithBody)("$name refuses a body that is not JSON", async (operation) => {
  const { status } = await sendRawBody(operation, "name=value", "application/x-www-form-urlencoded");

  expect([400, 415]).toContain(status);
});

it.each(operationsWithBody)("$name names the limit for an oversized body", async (operation) => {
  const response = await sendRawBody(operation, JSON.stringify("a".repeat(LIMITS.requestBytes)));

  expect(response.status).toBe(413);
  expect((await response.json()).message).toBe("A request can be at most 256 KB.");
});

it.each(["/%00", "/%E0%A4%A", "/unknown"])("answers the path %s with 404", async (path) => {
  expect(await api.request("GET", path)).toMatchObject({ status: 404, body: { code: "not_found" } });
});

it("refuses a change that would be stamped after the year 9999", async () => {
  await owner.request("PATCH", "/account", { units: "metric", updatedAt: "9999-12-31T23:59:59.999Z" });

  expect((await owner.request("PATCH", "/account", { units: "imperial" })).status).toBe(400);
});
