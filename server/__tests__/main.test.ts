import { once } from "node:events";
import { Agent, request as createRequest } from "node:http";
import { expect, it } from "vitest";
import { findLatestCode } from "../../dev/fake-api/memory-mailer";
import { LOOPBACK_ADDRESS, startTcpServer } from "../../dev/testing/loopback-server";
import { spawnServer, startServer } from "../../dev/testing/server-process";
import { setUpMailDev } from "../../dev/testing/smtp-servers";
import { setUpTestDatabase } from "../../dev/testing/test-api";

const context = setUpTestDatabase();
const mailDev = setUpMailDev();

const getEnvironment = () => ({ DATABASE_URL: context.url, SMTP_URL: mailDev.url });
const startTwoServers = () => Promise.all([startServer(getEnvironment()), startServer(getEnvironment())]);

async function signIn(server, email) {
  await server.request("POST", "/auth/code", { body: { email } });
  const code = findLatestCode([await mailDev.waitForMail(email)]);
  const { token } = await (await server.request("POST", "/auth/verify", { body: { email, code } })).json();
  return { code, token };
}

it("shares sessions between two processes", async () => {
  const [first, second] = await startTwoServers();

  const { token } = await signIn(first, "shared@example.com");

  expect((await second.request("GET", "/account", { token })).status).toBe(200);
});

it("shares limits between two processes", async () => {
  const servers = await startTwoServers();
  const body = { email: "limited@example.com" };

  const responses = await Promise.all(
    [...servers, ...servers, ...servers].map((server) => server.request("POST", "/auth/code", { body })),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});

it("finishes an open request on SIGTERM, closes its connection and exits", async () => {
  const server = await startServer(getEnvironment());
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const request = createRequest(`${server.url}/auth/code`, {
    method: "POST",
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(request, "continue");

  server.child.kill("SIGTERM");
  await server.waitForLogLine("finishing open requests");
  const [response] = await once(request.end(JSON.stringify({ email: "late@example.com" })), "response");

  expect(response.resume()).toMatchObject({ statusCode: 204, headers: { connection: "close" } });
  expect(await server.exitCode).toBe(0);
});

it("logs no token, code, address or position", async () => {
  const server = await startServer({ ...getEnvironment(), LOG_LEVEL: "debug" });
  const { token, code } = await signIn(server, "private@example.com");

  await server.request("GET", "/dealers?lat=47.6543&lon=9.1", { token });
  await server.waitForLogLine("/dealers");

  // The time and the process id could contain the code by chance.
  const log = server.logLines.join("\n").replace(/"(time|pid)":\d+/g, "");
  for (const secret of [token, code, "private@example.com", "47.6543"]) expect(log).not.toContain(secret);
});

it("exits with 1 and names a missing variable", async () => {
  const server = spawnServer({ ...getEnvironment(), SUPPORT_EMAIL: "" });

  expect(await server.exitCode).toBe(1);
  expect(server.logLines).toContain("SUPPORT_EMAIL: expected an e-mail address");
});

it("exits with 1 and names DATABASE_URL when PostgreSQL is unreachable", async () => {
  const { port } = await startTcpServer((socket) => socket.destroy());

  const server = spawnServer({
    ...getEnvironment(),
    DATABASE_URL: `postgres://leeway@${LOOPBACK_ADDRESS}:${port}/leeway`,
  });

  expect(await server.exitCode).toBe(1);
  expect(server.logLines.join("\n")).toContain("Cannot reach PostgreSQL at DATABASE_URL");
});
