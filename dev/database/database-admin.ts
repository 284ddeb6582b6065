import { randomBytes } from "node:crypto";
import pg from "pg";
import { DEVELOPMENT_ENVIRONMENT } from "../development-environment";

const DUPLICATE_DATABASE_CODE = "42P04";

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database of the DATABASE_URL server. */
async function runAdminStatement(statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl("postgres"),
    connectionTimeoutMillis: 3_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDevelopmentDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DEVELOPMENT_ENVIRONMENT.DATABASE_URL).pathname.slice(1));
  try {
    await runAdminStatement(`create database ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_CODE)) throw error;
  }
}

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `leeway_temporary_${randomBytes(6).toString("hex")}`;
  await runAdminStatement(`create database ${name}`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminStatement(`drop database ${name} with (force)`),
  };
}
