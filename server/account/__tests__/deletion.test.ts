import { describe, expect, it } from "vitest";
import { listOperations } from "../../../dev/testing/api-operations";
import { readAllRows, sendSampleRequest, signInWithData } from "../../../dev/testing/owner-data";
import { buildTrip } from "../../../dev/testing/records";
import { createPostgresTestApi, describeApi, setUpTestDatabase } from "../../../dev/testing/test-api";

const writeOperations = (await listOperations()).filter(
  ({ method, security }) => security && method !== "GET",
);

describeApi("account deletion", (api) => {
  it("ends the sessions on other phones", async () => {
    const firstPhone = await api.signIn();
    const secondPhone = await api.signIn();

    await firstPhone.request("DELETE", "/account");

    expect((await secondPhone.request("GET", "/products")).status).toBe(401);
  });

  it("gives the address an empty account at its next sign-in", async () => {
    await (await signInWithData(api)).request("DELETE", "/account");

    const owner = await api.signIn();

    expect((await owner.request("GET", "/products")).body).toEqual([]);
  });

  it("keeps another user's data", async () => {
    const owner = await signInWithData(api);

    await (await api.signIn("other@example.com")).request("DELETE", "/account");

    expect((await owner.request("GET", "/trips")).body).toHaveLength(1);
  });
});

describe("account deletion in the database", () => {
  const context = setUpTestDatabase();

  async function listTablesContaining(text) {
    const tables = Object.entries(await readAllRows(context.database));
    return tables.filter(([, rows]) => rows.some((row) => row.includes(text))).map(([name]) => name);
  }

  it("is tested with a row in every table that has a user_id", async () => {
    const { user } = await signInWithData(createPostgresTestApi(context.database));

    const { rows } = await context.database.$client.query(
      "select table_name from information_schema.columns where table_schema = 'public' and column_name = 'user_id'",
    );

    expect((await listTablesContaining(user.id)).sort()).toEqual(
      ["users", ...rows.map((row) => row.table_name)].sort(),
    );
  });

  it("leaves the user's id and address in no table", async () => {
    const owner = await signInWithData(createPostgresTestApi(context.database));

    await owner.request("DELETE", "/account");

    expect(await listTablesContaining(owner.user.id)).toEqual([]);
    expect(await listTablesContaining(owner.user.email)).toEqual([]);
  });

  it.each(writeOperations)(
    "makes $name no server error when it follows the session check",
    async (operation) => {
      const api = createPostgresTestApi(context.database);
      const owner = await api.signIn();
      const { sessions, users } = api.repositories;
      const findSession = sessions.find;
      sessions.find = (tokenHash) => findSession(tokenHash).finally(() => users.delete(owner.user.id));

      expect((await sendSampleRequest(owner, operation)).status).toBeLessThan(500);
    },
  );

  it("does not deadlock with concurrent writes", async () => {
    const api = createPostgresTestApi(context.database);
    const statuses = [];

    for (let index = 0; index < 10; index++) {
      const owner = await api.signIn(`owner${index}@example.com`);
      const putTrip = (trip) => owner.request("PUT", `/trips/${trip.id}`, trip);
      await putTrip(buildTrip());
      const writes = Array.from({ length: 4 }, () => putTrip(buildTrip()));
      const responses = await Promise.all([...writes, owner.request("DELETE", "/account")]);
      statuses.push(...responses.map(({ status }) => status));
    }

    expect(statuses.filter((status) => status !== 204 && status !== 401)).toEqual([]);
  });
});
