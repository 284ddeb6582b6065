import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { findForecastNear } from "@/domain/weather/forecast";
import { launchLakePhone, MEERSBURG } from "../../../../dev/testing/lake-phone";
import type { TestPhone } from "../../../../dev/testing/test-phone";

const TRIP_START = { ...MEERSBURG, name: "Lunch trip" };

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

const findCached = (phone: TestPhone, coordinate = MEERSBURG) =>
  findForecastNear(phone.stores.forecasts.getState(), coordinate);

async function fetchOtherForecasts(phone: TestPhone, count: number) {
  for (let index = 0; index < count; index += 1) {
    vi.setSystemTime(Date.now() + 1_000);
    await phone.stores.forecasts.fetch({ lat: 47.55, lon: 9.4 + index / 100, name: null });
  }
}

it("keeps a forecast with its name and fetch time across a restart", async () => {
  const phone = await launchLakePhone();
  await phone.stores.forecasts.fetch(TRIP_START);

  const restarted = await phone.restart({ isOnline: false });

  expect(findCached(restarted)).toMatchObject({ name: "Lunch trip", fetchedAtMs: Date.now() });
});

it("does not offer a forecast for a distant coordinate", async () => {
  const phone = await launchLakePhone();

  await phone.stores.forecasts.fetch(TRIP_START);

  expect(findCached(phone, { lat: 47.5, lon: 9.7 })).toBeUndefined();
});

it("resolves a prefetch offline", async () => {
  const phone = await launchLakePhone();
  phone.system.setOnline(false);

  await expect(phone.stores.forecasts.prefetch(TRIP_START, { isPinned: true })).resolves.toBeUndefined();
});

it("skips a prefetch next to a recent forecast", async () => {
  const phone = await launchLakePhone();
  await phone.stores.forecasts.prefetch(TRIP_START);

  await phone.stores.forecasts.prefetch({ ...TRIP_START, lat: 47.68 });

  expect(phone.server.requests).toEqual(["GET /weather"]);
});

it("keeps only the 10 newest unpinned forecasts", async () => {
  const phone = await launchLakePhone();
  await phone.stores.forecasts.fetch(TRIP_START);

  await fetchOtherForecasts(phone, 12);

  expect(phone.stores.forecasts.getState().size).toBe(10);
  expect(findCached(phone)).toBeUndefined();
});

it("does not evict a pinned forecast, even after it was refreshed", async () => {
  const phone = await launchLakePhone();
  await phone.stores.forecasts.prefetch(TRIP_START, { isPinned: true });
  await phone.stores.forecasts.fetch(TRIP_START);

  await fetchOtherForecasts(phone, 12);

  expect(findCached(phone)?.name).toBe("Lunch trip");
});

it("evicts a pinned forecast once its last step has ended", async () => {
  const phone = await launchLakePhone();
  await phone.stores.forecasts.prefetch(TRIP_START, { isPinned: true });
  vi.setSystemTime(Date.now() + 5.25 * 86_400_000);

  await fetchOtherForecasts(phone, 10);

  expect(findCached(phone)).toBeUndefined();
});

it("does not show a user's forecasts to the next user", async () => {
  const phone = await launchLakePhone();
  await phone.signIn();
  await phone.stores.forecasts.fetch(TRIP_START);

  await phone.signIn("other@example.com");

  expect(findCached(phone)).toBeUndefined();
});
