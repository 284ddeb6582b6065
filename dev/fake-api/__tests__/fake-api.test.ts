import { afterEach, expect, it, vi } from "vitest";
import { createTestApi } from "../../testing/test-api";
import { createFakeApi } from "../fake-api";
import { createMemoryDependencies } from "../memory-dependencies";

afterEach(() => vi.useRealTimers());

async function createSignedInFakeApi() {
  const dependencies = createMemoryDependencies();
  const { token } = await createTestApi(dependencies).signIn();
  const { switches, fetch } = createFakeApi(dependencies);
  const fetchStatus = async (path, headers) =>
    (await fetch(new Request(`http://localhost${path}`, { headers }))).status;
  return {
    switches,
    fetchStatus,
    fetchAccountStatus: () => fetchStatus("/account", { authorization: `Bearer ${token}` }),
  };
}

it("answers through the real routes by default", async () => {
  const { fetchAccountStatus } = await createSignedInFakeApi();

  expect(await fetchAccountStatus()).toBe(200);
});

it("holds a response for delayMs", async () => {
  const { switches, fetchAccountStatus } = await createSignedInFakeApi();
  vi.useFakeTimers();
  switches.delayMs = 5_000;
  const onStatus = vi.fn();

  const response = fetchAccountStatus().then(onStatus);
  await vi.advanceTimersByTimeAsync(4_999);
  expect(onStatus).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await response;

  expect(onStatus).toHaveBeenCalledWith(200);
});

it("answers 503 while isFailing", async () => {
  const { switches, fetchAccountStatus } = await createSignedInFakeApi();

  switches.isFailing = true;

  expect(await fetchAccountStatus()).toBe(503);
});

it("answers a request with a token with 401 while isUnauthorized", async () => {
  const { switches, fetchAccountStatus } = await createSignedInFakeApi();

  switches.isUnauthorized = true;

  expect(await fetchAccountStatus()).toBe(401);
});

it("serves a request without a token while isUnauthorized", async () => {
  const { switches, fetchStatus } = await createSignedInFakeApi();

  switches.isUnauthorized = true;

  expect(await fetchStatus("/health")).toBe(200);
});
