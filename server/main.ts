import { setTimeout as delay } from "node:timers/promises";
import { pino } from "pino";
import { createApi } from "./api";
import { readConfig } from "./config";
import { connectDatabase } from "./database/connection";
import { createPostgresRepositories } from "./database/postgres-repositories";
import { runWithDatabase } from "./database/run-with-database";
import { exitWithError } from "./exit-with-error";
import { startHttpServer } from "./http/http-server";
import { loadContentLibrary } from "./learn/load-content-library";
import { describeError } from "./logger";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { purgeExpiredRows } from "./purge-expired-rows";
import { createPostgresRateLimiters } from "./rate-limits/postgres-rate-limiters";

/** Shorter than the app's 10 s timeout, so that the app receives the 503. */
const DATABASE_CLIENT_TIMEOUT_MS = 8_000;
const SHUTDOWN_TIMEOUT_MS = 15_000;
const PURGE_INTERVAL_MS = 3_600_000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  // This also applies pending migrations, on a pool without the client timeout.
  await runWithDatabase(purgeExpiredRows);

  const database = connectDatabase(config.DATABASE_URL, DATABASE_CLIENT_TIMEOUT_MS);
  const repositories = createPostgresRepositories(database);
  const api = createApi({
    repositories,
    rateLimiters: createPostgresRateLimiters(database),
    mailer: createSmtpMailer(config),
    contentLibrary: loadContentLibrary(),
    logger,
    config,
  });
  const { server, port } = await startHttpServer(api, config);

  const purgeTimer = setInterval(() => {
    purgeExpiredRows(repositories).catch((error) =>
      logger.error({ error: describeError(error) }, "purge failed"),
    );
  }, PURGE_INTERVAL_MS);

  function shutDown(signal: string): void {
    if (!server.listening) return;
    clearInterval(purgeTimer);
    logger.info({ signal }, "finishing open requests");
    server.close(() => database.$client.end());
    delay(SHUTDOWN_TIMEOUT_MS, undefined, { ref: false }).then(() => process.exit(1));
  }
  process.on("SIGTERM", shutDown);
  process.on("SIGINT", shutDown);
  logger.info({ port }, "listening");
}

startServer().catch(exitWithError);
