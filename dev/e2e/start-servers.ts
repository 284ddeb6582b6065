import { createTemporaryDatabase } from "../database/database-admin";
import { getOrigin, TEST_PORTS } from "../servers/addresses";
import { startRealBackend } from "../servers/backend";
import { startMetro } from "../servers/metro";

/** Metro's first bundling can take minutes on a slow machine, which must not count against a test's timeout. */
async function buildBundle() {
  const origin = getOrigin(TEST_PORTS.app);
  const html = await (await fetch(origin)).text();
  await (await fetch(new URL(html.match(/<script src="(.+?)"/)[1].replaceAll("&amp;", "&"), origin))).text();
}

/** Starts what `npm run dev` starts, on a temporary database. Playwright calls the result as the teardown. */
export default async function startServers() {
  const database = await createTemporaryDatabase();
  const stops = await Promise.all([
    startRealBackend(TEST_PORTS, database.url),
    startMetro(TEST_PORTS, { isQuiet: true }),
  ]);
  await buildBundle();
  return async () => {
    await Promise.all(stops.map((stop) => stop()));
    await database.drop();
  };
}
