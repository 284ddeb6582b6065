import { execFile } from "node:child_process";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { expect, it, onTestFinished } from "vitest";
import { createTemporaryDatabase } from "../../../dev/database/database-admin";
import { seedFirmware } from "../../../dev/seed/seed-firmware";
import { readAllRows, signInWithData } from "../../../dev/testing/owner-data";
import { createPostgresTestApi } from "../../../dev/testing/test-api";
import { connectDatabase } from "../connection";
import { migrateDatabase } from "../migrate";
import journal from "../migrations/meta/_journal.json";

const runProgram = promisify(execFile);

async function createEmptyDatabase() {
  const { url, drop } = await createTemporaryDatabase();
  const database = connectDatabase(url);
  onTestFinished(async () => {
    await database.$client.end();
    await drop();
  });
  return { url, database };
}

async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), "leeway-database-"));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

async function migrateUpTo(database, lastTag) {
  const migrationsFolder = await createTemporaryDirectory();
  await cp(new URL("../migrations", import.meta.url), migrationsFolder, { recursive: true });
  const entries = journal.entries.filter(({ tag }) => tag <= lastTag);
  await writeFile(join(migrationsFolder, "meta/_journal.json"), JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder });
}

it("applies each migration once when several processes start together", async () => {
  const { database } = await createEmptyDatabase();

  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(database)));

  const { rowCount } = await database.execute("select from drizzle.__drizzle_migrations");
  expect(rowCount).toBe(journal.entries.length);
});

it("migrates a database with rows from the first schema", async () => {
  const { database } = await createEmptyDatabase();
  await migrateUpTo(database, "0001_accounts");
  await database.$client.query(await readFile(new URL("./rows-0001-accounts.sql", import.meta.url), "utf8"));

  await migrateDatabase(database);

  const api = createPostgresTestApi(database);
  const readPath = async (path) => (await api.request("GET", path, { token: "stored-token" })).body;
  expect(await readPath("/account")).toMatchObject({ email: "owner@example.com", units: "nautical" });
  expect(await readPath("/products")).toMatchObject([{ serial: "AB12CD34", controlFw: "2.3.1" }]);
  expect(await readPath("/trips")).toMatchObject([{ name: "Island loop" }]);
});

it("restores every row from a pg_dump", async () => {
  const original = await createEmptyDatabase();
  const restored = await createEmptyDatabase();
  await migrateDatabase(original.database);
  const api = createPostgresTestApi(original.database);
  await signInWithData(api);
  await seedFirmware(api.repositories);
  const dumpPath = join(await createTemporaryDirectory(), "leeway.dump");

  await runProgram("pg_dump", ["--format=custom", "--file", dumpPath, original.url]);
  await runProgram("pg_restore", ["--no-owner", "--single-transaction", "--dbname", restored.url, dumpPath]);
  await migrateDatabase(restored.database);

  expect(await readAllRows(restored.database)).toEqual(await readAllRows(original.database));
});
