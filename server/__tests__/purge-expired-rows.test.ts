import { afterEach, expect, it, vi } from "vitest";
import { describeApi } from "../../dev/testing/test-api";
import { purgeExpiredRows } from "../purge-expired-rows";
import { computeSha256 } from "../sha256";

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

afterEach(() => vi.useRealTimers());

describeApi("purgeExpiredRows", (api) => {
  /** Purges after `delayMs`, and returns which rows remain. */
  async function purgeAfter(delayMs) {
    const { sessions, signInCodes, passkeys } = api.repositories;
    const { token, user } = await api.signIn();
    await api.requestCode(user.email);
    const { challenge } = (await api.request("POST", "/auth/passkeys/sign-in-options")).body;
    vi.setSystemTime(Date.now() + delayMs);
    await purgeExpiredRows(api.repositories);
    const rows = {
      challenge: await passkeys.deleteChallenge(computeSha256(challenge)),
      code: await signInCodes.countAttempt(user.email),
      session: await sessions.find(computeSha256(token)),
    };
    return Object.keys(rows).filter((name) => rows[name]);
  }

  it.each([
    ["a minute", MINUTE_MS, ["challenge", "code", "session"]],
    ["6 minutes", 6 * MINUTE_MS, ["code", "session"]],
    ["364 days", 364 * DAY_MS, ["session"]],
    ["366 days", 366 * DAY_MS, []],
  ])("keeps only the rows that are valid after %s", async (_, delayMs, expectedRows) => {
    expect(await purgeAfter(delayMs)).toEqual(expectedRows);
  });
});
