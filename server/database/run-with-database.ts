import { readDatabaseUrl } from "../config";
import type { Repositories } from "../repositories";
import { connectDatabase } from "./connection";
import { migrateDatabase } from "./migrate";
import { createPostgresRepositories } from "./postgres-repositories";

/** Migrates the database at DATABASE_URL, runs `runCommand` on it, and disconnects. */
export async function runWithDatabase(
  runCommand: (repositories: Repositories) => Promise<void>,
): Promise<void> {
  const database = connectDatabase(readDatabaseUrl(process.env));
  try {
    await migrateDatabase(database);
    await runCommand(createPostgresRepositories(database));
  } finally {
    await database.$client.end();
  }
}
