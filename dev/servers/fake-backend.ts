import type { Hono } from "hono";
import { createFakeApi, type FakeApi } from "../fake-api/fake-api";
import { createMemoryDependencies, type MemoryDependencies } from "../fake-api/memory-dependencies";
import { seedDatabase } from "../seed/seed-database";
import { createControlApi } from "./control-api";

export interface FakeBackend extends MemoryDependencies {
  fakeApi: FakeApi;
  controlApi: Hono;
}

/** A seeded in-memory backend that answers in-process. */
export async function createFakeBackend(appOrigin: string): Promise<FakeBackend> {
  const dependencies = createMemoryDependencies({ WEB_ORIGINS: appOrigin });
  const { repositories, mailer } = dependencies;
  await seedDatabase(repositories);
  const fakeApi = createFakeApi(dependencies);
  const controlApi = createControlApi({
    repositories,
    mails: mailer.sentMails,
    switches: fakeApi.switches,
    appOrigin,
  });
  return { ...dependencies, fakeApi, controlApi };
}
