import { findOrCreateUser } from "@leeway/server/account/users";
import { startSession } from "@leeway/server/auth/sessions";
import { rejectOnAbort } from "@/infrastructure/reject-on-abort";
import { createFakeApi } from "../fake-api/fake-api";
import { createMemoryDependencies } from "../fake-api/memory-dependencies";
import { findLatestCode } from "../fake-api/memory-mailer";

export const OWNER_EMAIL = "owner@example.com";

/** The real routes on empty in-memory repositories, answering in-process. */
export function createTestServer() {
  const dependencies = createMemoryDependencies();
  const { repositories, mailer } = dependencies;
  const fakeApi = createFakeApi(dependencies);

  const server = {
    ...dependencies,
    switches: fakeApi.switches,
    /** Each request as "METHOD /path". */
    requests: [] as string[],
    /** While true, the server handles each request but its response never arrives. */
    dropsResponses: false,
    getLatestCode: () => findLatestCode(mailer.sentMails),
    createSession: async (email = OWNER_EMAIL) =>
      startSession(repositories.sessions, await findOrCreateUser(repositories.users, email)),

    async fetch(url: string, { signal, ...init }: RequestInit = {}) {
      server.requests.push(`${init.method ?? "GET"} ${new URL(url).pathname}`);
      const exchange = fakeApi.fetch(new Request(url, init));
      const response = await (signal ? Promise.race([exchange, rejectOnAbort(signal)]) : exchange);
      if (server.dropsResponses) throw new TypeError("server.dropsResponses is true");
      return response;
    },

    /** Reads an owner route, such as "/trips", past the switches. */
    async readAsUser(path: string, email = OWNER_EMAIL) {
      const headers = { authorization: `Bearer ${(await server.createSession(email)).token}` };
      return (
        await createFakeApi(dependencies).fetch(new Request(`http://localhost${path}`, { headers }))
      ).json();
    },
  };
  return server;
}

export type TestServer = ReturnType<typeof createTestServer>;
