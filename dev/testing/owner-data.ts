import type { Database } from "@leeway/server/database/connection";
import { expect } from "vitest";
import { buildSampleInput, buildUrl, listOperations, type Operation } from "./api-operations";
import { registerPasskey } from "./passkeys";
import type { TestApi, TestOwner } from "./test-api";

export function sendSampleRequest(owner: Pick<TestOwner, "request">, operation: Operation, id?: string) {
  const input = buildSampleInput(operation, id);
  return owner.request(operation.method, buildUrl(operation, input), input.body);
}

/** Signs in and writes to every table that holds a user's data. The product and each synced record have `recordId`. */
export async function signInWithData(api: TestApi) {
  const owner = await api.signIn();
  const { id: recordId } = (
    await owner.request("POST", "/products", { model: "Leeway 6", serial: "AB12CD34" })
  ).body;
  const operations = await listOperations();
  for (const operation of operations.filter(({ name }) => /^(PUT|PATCH|POST \/contact)/.test(name))) {
    expect((await sendSampleRequest(owner, operation, recordId)).status, operation.name).toBeLessThan(300);
  }
  const { id: passkeyId } = (await registerPasskey(owner)).body;
  await owner.request("POST", "/auth/passkeys/registration-options");
  await api.requestCode(owner.user.email);
  return { ...owner, recordId, passkeyId };
}

/** Returns each table's rows as sorted JSON strings. */
export async function readAllRows({ $client: pool }: Database) {
  const tables = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  const rowsByTable: Record<string, string[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await pool.query(`select to_json(t)::text as json from ${tablename} t order by 1`);
    rowsByTable[tablename] = rows.map(({ json }) => json);
  }
  return rowsByTable;
}
