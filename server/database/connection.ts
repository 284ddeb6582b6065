import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import { enforceClientTimeout } from "./client-timeout";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
const CONNECTION_TIMEOUT_MS = 5_000;

/** Without `clientTimeoutMs` a query can take any time, as migrations and imports do. */
export function connectDatabase(connectionString: string, clientTimeoutMs?: number): Database {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled "error" event would end the process. The affected query rejects, and the pool reconnects.
  const ignoreError = (): void => {};
  pool.on("error", ignoreError);
  pool.on("connect", (client) => client.on("error", ignoreError));
  if (clientTimeoutMs) void enforceClientTimeout(pool, clientTimeoutMs);
  return drizzle(pool);
}
