import { setInterval } from "node:timers/promises";
import type pg from "pg";

const CHECK_INTERVAL_MS = 250;

/**
 * Disconnects a client that stays checked out for `timeoutMs`, which rejects its query or transaction.
 * node-postgres's `query_timeout` sets a timer for each query, which costs a tenth of the throughput.
 * Resolves after the pool has ended.
 */
export async function enforceClientTimeout(pool: pg.Pool, timeoutMs: number): Promise<void> {
  const deadlinesMs = new Map<pg.PoolClient, number>();
  pool.on("acquire", (client) => deadlinesMs.set(client, performance.now() + timeoutMs));
  pool.on("release", (_error, client) => deadlinesMs.delete(client));

  for await (const _tick of setInterval(CHECK_INTERVAL_MS, undefined, { ref: false })) {
    if (pool.ended) return;
    for (const [client, deadlineMs] of deadlinesMs) if (performance.now() > deadlineMs) void client.end();
  }
}
