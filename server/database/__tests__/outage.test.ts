import { expect, it, onTestFinished, vi } from "vitest";
import { startTcpProxy } from "../../../dev/testing/loopback-server";
import { buildTrip } from "../../../dev/testing/records";
import { createPostgresTestApi, setUpTestDatabase } from "../../../dev/testing/test-api";
import { connectDatabase } from "../connection";
import { runTransaction } from "../transaction";

const POSTGRES_PORT = 5432;
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: "database_unavailable" } };

const context = setUpTestDatabase();

async function connectThroughProxy(clientTimeoutMs?: number) {
  const proxy = await startTcpProxy(context.url, POSTGRES_PORT);
  const database = connectDatabase(proxy.url, clientTimeoutMs);
  onTestFinished(() => database.$client.end());
  return { proxy, database, api: createPostgresTestApi(database) };
}

it.each([
  ["GET", "/health", undefined],
  ["GET", "/trips", undefined],
  ["PATCH", "/account", { units: "nautical" }],
  ["POST", "/auth/code", { email: "owner@example.com" }],
])("answers %s %s with 503 while the database is down", async (method, path, body) => {
  const { proxy, api } = await connectThroughProxy();
  const owner = await api.signIn();

  proxy.mode = "down";

  expect(await owner.request(method, path, body)).toMatchObject(UNAVAILABLE_RESPONSE);
});

it("serves the same session and data after an outage", async () => {
  const { proxy, database, api } = await connectThroughProxy();
  const owner = await api.signIn();
  const trip = buildTrip();
  await owner.request("PUT", `/trips/${trip.id}`, trip);
  proxy.mode = "down";
  proxy.dropConnections();
  await vi.waitUntil(() => database.$client.totalCount === 0, 30_000);
  await owner.request("GET", "/trips");

  proxy.mode = "up";

  expect((await owner.request("GET", "/trips")).body).toEqual([trip]);
});

it("answers 503 when the database stops responding", async () => {
  const { proxy, api } = await connectThroughProxy(3_000);
  await api.request("GET", "/health");

  proxy.mode = "unresponsive";

  expect(await api.request("GET", "/health")).toMatchObject(UNAVAILABLE_RESPONSE);
});

it("answers 503 when the database stops responding in a transaction", async () => {
  const { proxy, api } = await connectThroughProxy(3_000);
  const owner = await api.signIn();
  const { users } = api.repositories;
  const updateUser = users.update;
  users.update = (id, change) =>
    updateUser(id, (user) => {
      proxy.mode = "unresponsive";
      return change(user);
    });

  expect(await owner.request("PATCH", "/account", { units: "nautical" })).toMatchObject(UNAVAILABLE_RESPONSE);
});

it("removes a connection from the pool that fails at the start of a transaction", async () => {
  const { proxy, database } = await connectThroughProxy();
  await database.execute("select 1");
  proxy.mode = "down";

  await expect(runTransaction(database, async () => {})).rejects.toThrow();

  expect(database.$client.totalCount).toBe(0);
});
