import { afterEach, expect, it, vi } from "vitest";
import { describeApi } from "../../../dev/testing/test-api";

const EMAIL = "owner@example.com";
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const getWrongCode = (code) => (code === "000000" ? "000001" : "000000");
const advanceClock = (durationMs) => vi.setSystemTime(Date.now() + durationMs);

afterEach(() => vi.useRealTimers());

describeApi("sign-in by code", (api) => {
  const verifyCode = (code, email = EMAIL) => api.request("POST", "/auth/verify", { body: { email, code } });
  const postCodeRequest = () => api.request("POST", "/auth/code", { body: { email: EMAIL } });

  it("returns a session for the mailed code", async () => {
    const { body } = await verifyCode(await api.requestCode(EMAIL));

    expect((await api.request("GET", "/account", { token: body.token })).body.email).toBe(EMAIL);
  });

  it("treats addresses that differ in case and spaces as one account", async () => {
    const first = await api.signIn(EMAIL);
    const second = await api.signIn(" Owner@Example.com ");

    expect(second.user.id).toBe(first.user.id);
  });

  it("answers a wrong code with 400", async () => {
    const response = await verifyCode(getWrongCode(await api.requestCode(EMAIL)));

    expect(response).toMatchObject({ status: 400, body: { code: "wrong_code" } });
  });

  it("accepts a code once, also from concurrent requests", async () => {
    const code = await api.requestCode(EMAIL);

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it("refuses a code after 10 minutes", async () => {
    const code = await api.requestCode(EMAIL);
    advanceClock(10 * MINUTE_MS);

    expect((await verifyCode(code)).body.code).toBe("code_expired");
  });

  it("compares at most 5 of 15 concurrent guesses", async () => {
    const wrongCode = getWrongCode(await api.requestCode(EMAIL));

    const responses = await Promise.all(Array.from({ length: 15 }, () => verifyCode(wrongCode)));

    expect(responses.filter(({ body }) => body.code === "wrong_code")).toHaveLength(5);
  });

  it("refuses the sixth code within an hour", async () => {
    for (let index = 0; index < 5; index++) await postCodeRequest();

    expect((await postCodeRequest()).status).toBe(429);
  });

  it("refuses the right code after 20 failed attempts in a day", async () => {
    for (let index = 0; index < 20; index++) await verifyCode("000000");

    expect((await verifyCode(await api.requestCode(EMAIL))).status).toBe(429);
  });

  it("does not count a mail that could not be sent", async () => {
    api.mailer.isFailing = true;
    for (let index = 0; index < 6; index++) expect((await postCodeRequest()).status).toBe(503);
    api.mailer.isFailing = false;

    expect((await postCodeRequest()).status).toBe(204);
  });

  it("does not count requests that were refused while failing mails were in progress", async () => {
    api.mailer.isFailing = true;
    await Promise.all(Array.from({ length: 15 }, postCodeRequest));
    api.mailer.isFailing = false;

    expect((await postCodeRequest()).status).toBe(204);
  });

  it("stores the code hashed", async () => {
    const code = await api.requestCode(EMAIL);

    const { codeHash } = await api.repositories.signInCodes.countAttempt(EMAIL);

    expect(codeHash).toMatch(/^[0-9a-f]{64}$/);
    expect(codeHash).not.toBe(code);
  });
});

describeApi("sessions", (api) => {
  it("is not stored under its token", async () => {
    const { token } = await api.signIn();

    expect(await api.repositories.sessions.find(token)).toBeUndefined();
  });

  it("lasts as long as it is used within each year", async () => {
    const owner = await api.signIn();
    advanceClock(300 * DAY_MS);
    await owner.request("GET", "/account");
    advanceClock(300 * DAY_MS);

    expect((await owner.request("GET", "/account")).status).toBe(200);
  });

  it("expires after a year without use", async () => {
    const owner = await api.signIn();
    advanceClock(366 * DAY_MS);

    expect((await owner.request("GET", "/account")).status).toBe(401);
  });

  it("ends at sign-out", async () => {
    const owner = await api.signIn();

    await owner.request("POST", "/auth/sign-out");

    expect((await owner.request("GET", "/account")).status).toBe(401);
  });
});
