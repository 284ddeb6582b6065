import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { serve } from "@hono/node-server";
import { connectDatabase } from "@leeway/server/database/connection";
import { migrateDatabase } from "@leeway/server/database/migrate";
import { createPostgresRepositories } from "@leeway/server/database/postgres-repositories";
import MailDev from "maildev";
import { DEVELOPMENT_ENVIRONMENT } from "../development-environment";
import { seedDatabase } from "../seed/seed-database";
import { BIND_ADDRESS, getOrigin, type PortNumbers } from "./addresses";
import { type Stop, startNodeProcess } from "./child-process";
import { createControlApi } from "./control-api";
import { createFakeBackend } from "./fake-backend";

const SERVER_ENTRY_PATH = fileURLToPath(new URL("../../server/main.ts", import.meta.url));

async function startHttpServer(
  port: number,
  fetch: (request: Request) => Response | Promise<Response>,
): Promise<Stop> {
  const server = serve({ port, fetch, hostname: BIND_ADDRESS });
  await once(server, "listening");
  return async () => void server.close();
}

/** Migrates and seeds the database, then starts the production server, a mail catcher and the control API. */
export async function startRealBackend(ports: PortNumbers, databaseUrl: string): Promise<Stop> {
  const database = connectDatabase(databaseUrl);
  const repositories = createPostgresRepositories(database);
  await migrateDatabase(database);
  await seedDatabase(repositories);

  const mails: { subject: string }[] = [];
  const mailCatcher = new MailDev({ smtp: ports.smtp, web: ports.inbox, ip: "127.0.0.1", silent: true });
  mailCatcher.on("new", (mail) => mails.push(mail));
  await promisify(mailCatcher.listen)();

  const appOrigin = getOrigin(ports.app);
  const stopControlApi = await startHttpServer(
    ports.control,
    createControlApi({ repositories, mails, switches: null, appOrigin }).fetch,
  );
  const stopApi = await startNodeProcess(
    ["--import", "tsx", SERVER_ENTRY_PATH],
    `${getOrigin(ports.api)}/health`,
    {
      stdio: "inherit",
      env: {
        LOG_LEVEL: "warn",
        ...process.env,
        ...DEVELOPMENT_ENVIRONMENT,
        DATABASE_URL: databaseUrl,
        SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
        PUBLIC_URL: getOrigin(ports.api),
        PORT: String(ports.api),
        BIND_ADDRESS,
        WEB_ORIGINS: appOrigin,
      },
    },
  );

  return async () => {
    await Promise.all([stopApi(), stopControlApi(), promisify(mailCatcher.close)(), database.$client.end()]);
  };
}

/** Starts the in-memory API and the control API. */
export async function startFakeBackend(ports: PortNumbers): Promise<Stop> {
  const { fakeApi, controlApi } = await createFakeBackend(getOrigin(ports.app));
  const stops = [
    await startHttpServer(ports.api, fakeApi.fetch),
    await startHttpServer(ports.control, controlApi.fetch),
  ];
  return async () => void (await Promise.all(stops.map((stop) => stop())));
}
