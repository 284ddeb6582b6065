import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import type { Database } from "../database/connection";
import { createRateLimiters, type RateLimiters } from "./rate-limiters";
import { rateLimits } from "./tables";

export function createPostgresRateLimiters(database: Database): RateLimiters {
  return createRateLimiters(
    (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: database.$client,
        storeType: "pool",
        tableName: getTableName(rateLimits),
        tableCreated: true,
      }),
  );
}
