import type { Config } from "./config";
import type { ContentLibrary } from "./learn/content-library";
import type { Logger } from "./logger";
import type { Mailer } from "./mail/mailer";
import type { RateLimiters } from "./rate-limits/rate-limiters";
import type { Repositories } from "./repositories";

export interface ApiDependencies {
  repositories: Repositories;
  rateLimiters: RateLimiters;
  mailer: Mailer;
  contentLibrary: ContentLibrary;
  logger: Logger;
  config: Config;
}
