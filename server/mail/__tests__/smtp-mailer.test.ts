import { expect, it, vi } from "vitest";
import { createMemoryDependencies } from "../../../dev/fake-api/memory-dependencies";
import { LOOPBACK_ADDRESS, startTcpProxy, startTcpServer } from "../../../dev/testing/loopback-server";
import { setUpMailDev, startRejectingSmtpServer } from "../../../dev/testing/smtp-servers";
import { createTestApi } from "../../../dev/testing/test-api";
import { createSmtpMailer } from "../smtp-mailer";

const EMAIL = "owner@example.com";
const UNAVAILABLE_RESPONSE = { status: 503, body: { code: "mail_unavailable" } };

const mailDev = setUpMailDev();

/** Returns an API that sends through `smtpUrl`, and the token of a signed-in owner. */
async function createSmtpApi(smtpUrl) {
  const dependencies = createMemoryDependencies({ SMTP_URL: smtpUrl });
  const { token } = await createTestApi(dependencies).signIn(EMAIL);
  const logger = { info: vi.fn(), error: vi.fn() };
  const api = createTestApi({ ...dependencies, logger, mailer: createSmtpMailer(dependencies.config) });
  const postCodeRequest = (email = EMAIL) => api.request("POST", "/auth/code", { body: { email } });
  const postMessage = (message) =>
    api.request("POST", "/contact", { token, body: { topic: "other", message } });
  return { ...api, token, postCodeRequest, postMessage };
}

it("delivers a code that signs in", async () => {
  const api = await createSmtpApi(mailDev.url);
  const email = "new@example.com";

  await api.postCodeRequest(email);

  const [code] = (await mailDev.waitForMail(email)).text.match(/\d{6}/);
  expect((await api.request("POST", "/auth/verify", { body: { email, code } })).status).toBe(200);
});

it("keeps header and SMTP syntax in a name and a message as text", async () => {
  const api = await createSmtpApi(mailDev.url);
  const message = "Grüße\nBcc: extra@example.com\n.\nRCPT TO:<extra@example.com>";
  await api.request("PATCH", "/account", {
    token: api.token,
    body: { displayName: "A\r\nBcc: extra@example.com" },
  });

  await api.postMessage(message);

  const mail = await mailDev.waitForMail(api.config.SUPPORT_EMAIL);
  expect(mail.envelope.to).toHaveLength(1);
  expect(mail.headers["reply-to"]).toBe(EMAIL);
  expect(mail.text).toContain(message);
});

it("answers 503 while the SMTP server is down, and recovers", async () => {
  const proxy = await startTcpProxy(mailDev.url);
  const api = await createSmtpApi(proxy.url);

  proxy.mode = "down";
  const responseDuringOutage = await api.postCodeRequest();
  proxy.mode = "up";
  const responseAfterOutage = await api.postCodeRequest();

  expect(responseDuringOutage).toMatchObject(UNAVAILABLE_RESPONSE);
  expect(responseAfterOutage.status).toBe(204);
});

it("answers 503 when the SMTP server stops responding", async () => {
  const { port } = await startTcpServer((socket) => socket.write("220 localhost\r\n"));
  const api = await createSmtpApi(`smtp://${LOOPBACK_ADDRESS}:${port}`);

  expect(await api.postCodeRequest()).toMatchObject(UNAVAILABLE_RESPONSE);
});

it("answers 400 when the SMTP server rejects the user's address", async () => {
  const api = await createSmtpApi(await startRejectingSmtpServer("550 5.1.1"));

  expect(await api.postCodeRequest()).toMatchObject({ status: 400, body: { code: "address_rejected" } });
});

it.each(["450 4.2.0", "550 5.7.1", "530 5.7.0"])(
  "does not blame the address for the reply %s",
  async (status) => {
    const api = await createSmtpApi(await startRejectingSmtpServer(status));

    expect(await api.postCodeRequest()).toMatchObject(UNAVAILABLE_RESPONSE);
  },
);

it("answers 503 when the SMTP server rejects the support address", async () => {
  const api = await createSmtpApi(await startRejectingSmtpServer("550 5.1.1"));

  expect(await api.postMessage("Hello")).toMatchObject(UNAVAILABLE_RESPONSE);
});

it("logs an SMTP reply without the address that it quotes", async () => {
  const api = await createSmtpApi(await startRejectingSmtpServer("450 4.2.0"));

  await api.postCodeRequest();

  expect(JSON.stringify(api.logger.error.mock.calls)).toContain("450 4.2.0 RCPT TO:<[redacted]> refused");
});
