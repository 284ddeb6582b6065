import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import type { Database } from "./connection";
import { isDatabaseUnavailable } from "./errors";

export type Transaction = Omit<NodePgDatabase, "transaction">;

/**
 * Use this in a request instead of `database.transaction`, which never releases a connection that
 * fails at BEGIN, and returns one to the pool whose ROLLBACK failed.
 */
export async function runTransaction<T>(
  database: Database,
  callback: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  const client = await database.$client.connect();
  let isBroken = false;
  try {
    return await drizzle(client).transaction(callback);
  } catch (error) {
    isBroken = isDatabaseUnavailable(error);
    throw error;
  } finally {
    client.release(isBroken);
  }
}
