import { clearInterval, setInterval, setTimeout } from "node:timers";
import { serve } from "@hono/node-server";
import { pino } from "pino";
import { createApi } from "./api";
import { readConfig } from "./config";
import { connectDatabase } from "./database/connection";
import { createPostgresRepositories } from "./database/postgres-repositories";
import { withDatabase } from "./database/with-database";
import { exitWithError } from "./exit-with-error";
import { loadContentLibrary } from "./learn/load-content-library";
import { describeError } from "./logger";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { purgeExpiredRows } from "./purge-expired-rows";
import { createPostgresRateLimiters } from "./rate-limits/postgres-rate-limiters";

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
const QUERY_TIMEOUT_MS = 8_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const PURGE_INTERVAL_MS = 3_600_000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  // This also applies pending migrations, on a pool without the query timeout.
  await withDatabase(purgeExpiredRows);

  const database = connectDatabase(config.DATABASE_URL, QUERY_TIMEOUT_MS);
  const repositories = createPostgresRepositories(database);
  const api = createApi({
    repositories,
    rateLimiters: createPostgresRateLimiters(database),
    mailer: createSmtpMailer(config),
    contentLibrary: loadContentLibrary(),
    logger,
    config,
  });
  const server = serve({ fetch: api.fetch, port: config.PORT, hostname: config.BIND_ADDRESS }, ({ port }) =>
    logger.info({ port }, "listening"),
  );
  server.once("error", exitWithError);

  const purgeTimer = setInterval(() => {
    purgeExpiredRows(repositories).catch((error) =>
      logger.error({ error: describeError(error) }, "purge failed"),
    );
  }, PURGE_INTERVAL_MS);

  function shutDown(signal: string): void {
    clearInterval(purgeTimer);
    logger.info({ signal }, "finishing open requests");
    server.close(() => database.$client.end());
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  }
  process.once("SIGTERM", shutDown);
  process.once("SIGINT", shutDown);
}

startServer().catch(exitWithError);
