import { readConfig } from "@leeway/server/config";
import type { ApiDependencies } from "@leeway/server/dependencies";
import { loadContentLibrary } from "@leeway/server/learn/load-content-library";
import { createRateLimiters } from "@leeway/server/rate-limits/rate-limiters";
import { RateLimiterMemory } from "rate-limiter-flexible";
import { DEVELOPMENT_ENVIRONMENT } from "../development-environment";
import { createMemoryMailer, type MemoryMailer } from "./memory-mailer";
import { createMemoryRepositories } from "./memory-repositories";

export interface MemoryDependencies extends ApiDependencies {
  mailer: MemoryMailer;
}

export function createMemoryDependencies(environment: Record<string, string> = {}): MemoryDependencies {
  return {
    repositories: createMemoryRepositories(),
    rateLimiters: createRateLimiters((options) => new RateLimiterMemory(options)),
    mailer: createMemoryMailer(),
    contentLibrary: loadContentLibrary(),
    logger: { info: () => {}, error: () => {} },
    config: readConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment }),
  };
}
