import { startSession } from "@leeway/server/auth/sessions";
import type { Repositories } from "@leeway/server/repositories";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type { FakeApiSwitches } from "../fake-api/fake-api";
import { findLatestCode } from "../fake-api/memory-mailer";
import { seedDemoOwner } from "../seed/seed-demo-owner";

export interface ControlStatus {
  latestCode: string | null;
  /** Null while the real server runs. */
  switches: FakeApiSwitches | null;
}

interface ControlApiOptions {
  repositories: Repositories;
  mails: readonly { subject: string }[];
  switches: FakeApiSwitches | null;
  appOrigin: string;
}

/** What the control panel needs from the server side. The production server has none of these routes. */
export function createControlApi({ repositories, mails, switches, appOrigin }: ControlApiOptions): Hono {
  const getStatus = (): ControlStatus => ({ latestCode: findLatestCode(mails) ?? null, switches });
  return new Hono()
    .use(cors({ origin: appOrigin }))
    .get("/status", (context) => context.json(getStatus()))
    .patch("/switches", async (context) => {
      if (switches) Object.assign(switches, await context.req.json());
      return context.json(getStatus());
    })
    .post("/demo-session", async (context) =>
      context.json(await startSession(repositories.sessions, await seedDemoOwner(repositories))),
    );
}
