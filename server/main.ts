import { serve } from "@hono/node-server";
import { pino } from "pino";
import { createApi } from "./api";
import { readConfig } from "./config";
import { connectDatabase } from "./database/connection";
import { migrateDatabase } from "./database/migrate";
import { createPostgresRepositories } from "./database/postgres-repositories";
import { exitWithError } from "./exit-with-error";
import { loadContentLibrary } from "./learn/load-content-library";
import { createSmtpMailer } from "./mail/smtp-mailer";
import { createPostgresRateLimiters } from "./rate-limits/postgres-rate-limiters";

const SHUTDOWN_TIMEOUT_MS = 15_000;

async function startServer(): Promise<void> {
  const config = readConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL });
  const database = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(database);

  const api = createApi({
    repositories: createPostgresRepositories(database),
    rateLimiters: createPostgresRateLimiters(database),
    mailer: createSmtpMailer(config),
    contentLibrary: loadContentLibrary(),
    logger,
    config,
  });
  const server = serve({ fetch: api.fetch, port: config.PORT, hostname: config.BIND_ADDRESS }, ({ port }) =>
    logger.info({ port }, "listening"),
  );

  function shutDown(signal: string): void {
    logger.info({ signal }, "finishing open requests");
    server.close(() => database.$client.end());
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  }
  process.once("SIGTERM", shutDown);
  process.once("SIGINT", shutDown);
}

startServer().catch(exitWithError);
