import { expect, it } from "vitest";
import { listOperations } from "../../dev/testing/api-operations";
import { sendSampleRequest, signInWithData } from "../../dev/testing/owner-data";
import { describeApi } from "../../dev/testing/test-api";

/** Every other route must require a session. */
const PUBLIC_ROUTE =
  /^(GET \/(health|\.well-known|dealers|places|pois|weather|content)\b|POST \/auth\/(code|verify|passkeys\/sign-in))/;

const operations = await listOperations();
const ownerOperations = operations.filter(({ name }) => !PUBLIC_ROUTE.test(name));
const listingOperations = ownerOperations.filter(
  ({ method, parameters }) => method === "GET" && !parameters?.length,
);
// Firmware releases belong to no user.
const operationsWithId = ownerOperations.filter(
  ({ name }) => /\{id\}|^POST \/(products|contact)$/.test(name) && !name.includes("/firmware/"),
);

async function readListings(owner) {
  const responses = await Promise.all(listingOperations.map(({ path }) => owner.request("GET", path)));
  return responses.map(({ body }) => body);
}

it("documents the session token on exactly the owner routes", () => {
  expect(operations.filter(({ security }) => security)).toEqual(ownerOperations);
});

describeApi("owner routes", (api) => {
  it("are all described in /openapi.json", () => {
    const routeNames = api.api.routes.map(
      ({ method, path }) => `${method} ${path.replace(/:(\w+)/g, "{$1}")}`,
    );

    const undocumentedNames = routeNames.filter(
      (name) => !operations.some((operation) => operation.name === name),
    );

    expect(undocumentedNames.filter((name) => !name.endsWith("*"))).toEqual(["GET /openapi.json"]);
  });

  it.each(ownerOperations)("$name refuses a missing token", async (operation) => {
    const guest = { request: (method, url, body) => api.request(method, url, { body }) };

    expect((await sendSampleRequest(guest, operation)).status).toBe(401);
  });

  it.each(operationsWithId)("$name refuses another user's id and changes nothing", async (operation) => {
    const owner = await signInWithData(api);
    const expectedListings = await readListings(owner);
    const id = operation.path.includes("passkeys") ? owner.passkeyId : owner.recordId;

    const { status } = await sendSampleRequest(await api.signIn("other@example.com"), operation, id);

    expect(status).toBe(404);
    expect(await readListings(owner)).toEqual(expectedListings);
  });

  it("list nothing of another user", async () => {
    const { user, recordId, passkeyId } = await signInWithData(api);

    const listings = await readListings(await api.signIn("other@example.com"));

    expect(JSON.stringify(listings)).not.toMatch(new RegExp([user.id, recordId, passkeyId].join("|")));
  });
});
