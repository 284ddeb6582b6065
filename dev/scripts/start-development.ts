import { parseArgs } from "node:util";
import { exitWithError } from "@leeway/server/exit-with-error";
import { createDevelopmentDatabase } from "../database/database-admin";
import { DEVELOPMENT_ENVIRONMENT } from "../development-environment";
import { getOrigin, DEVELOPMENT_PORTS as PORTS } from "../servers/addresses";
import { startFakeBackend, startRealBackend } from "../servers/backend";
import { startMetro } from "../servers/metro";

async function startDevelopment(usesFakeApi: boolean): Promise<void> {
  if (usesFakeApi) {
    await startFakeBackend(PORTS);
  } else {
    await createDevelopmentDatabase();
    await startRealBackend(PORTS, DEVELOPMENT_ENVIRONMENT.DATABASE_URL);
  }
  await startMetro(PORTS, { isQuiet: false });

  console.log(`\nApp    ${getOrigin(PORTS.app)}\nAPI    ${getOrigin(PORTS.api)}/openapi.json`);
  if (!usesFakeApi) console.log(`Inbox  http://localhost:${PORTS.inbox}`);
  console.log('\nOpen the app and press "Sign in as the demo owner". Ctrl-C stops everything.\n');
}

// Exiting also ends the child processes.
for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => process.exit(0));

const { values } = parseArgs({ options: { "fake-api": { type: "boolean", default: false } } });
await startDevelopment(values["fake-api"]).catch(exitWithError);
