import { createTemporaryDatabase } from "../database/database-admin";
import { TEST_PORTS } from "../servers/addresses";
import { startRealBackend } from "../servers/backend";
import { startMetro } from "../servers/metro";

/** Starts what `npm run dev` starts, on a temporary database. Playwright calls the result as the teardown. */
export default async function startServers() {
  const database = await createTemporaryDatabase();
  const stops = await Promise.all([
    startRealBackend(TEST_PORTS, database.url),
    startMetro(TEST_PORTS, { isQuiet: true }),
  ]);
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await database.drop();
  };
}
