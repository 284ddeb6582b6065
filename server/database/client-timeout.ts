import { clearInterval, setInterval } from "node:timers";
import type pg from "pg";

const CHECK_INTERVAL_MS = 250;

/**
 * Disconnects a client that stays checked out for `timeoutMs`, which rejects its query or transaction.
 * node-postgres's `query_timeout` sets a timer for each query, which costs a tenth of the throughput.
 */
export function enforceClientTimeout(pool: pg.Pool, timeoutMs: number): void {
  const deadlinesMs = new Map<pg.PoolClient, number>();
  pool.on("acquire", (client) => deadlinesMs.set(client, performance.now() + timeoutMs));
  pool.on("release", (_error, client) => deadlinesMs.delete(client));

  const timer = setInterval(() => {
    for (const [client, deadlineMs] of deadlinesMs) if (performance.now() > deadlineMs) void client.end();
    if (pool.ended) clearInterval(timer);
  }, CHECK_INTERVAL_MS).unref();
}
