import { beforeEach, expect, it, vi } from "vitest";
import { launchConnectedPhone } from "../../../../dev/testing/connected-phone";

const listActiveCodes = ({ stores }) => stores.alarms.getState().active.map(({ code }) => code);

async function sendFrames(phone, fields, durationMs = 1_000) {
  phone.simulator.overrideFrame(fields);
  await vi.advanceTimersByTimeAsync(durationMs);
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("records one event for an alarm that many frames list", async () => {
  const phone = await launchConnectedPhone({ alm: ["B12", "B12"] });

  await vi.advanceTimersByTimeAsync(10_000);

  expect(listActiveCodes(phone)).toEqual(["B12"]);
});

it("raises an alarm from a frame whose sensor value is invalid", async () => {
  expect(listActiveCodes(await launchConnectedPhone({ tmp: "error", alm: ["M21"] }))).toEqual(["M21"]);
});

it("keeps an alarm through a frame without a valid alarm list", async () => {
  const phone = await launchConnectedPhone({ alm: ["M21"] });

  await sendFrames(phone, { alm: null });

  expect(listActiveCodes(phone)).toEqual(["M21"]);
});

it("keeps an alarm active through a disconnection and a restart", async () => {
  const phone = await launchConnectedPhone({ alm: ["M21"] });
  phone.simulator.setInRange(false);
  await vi.advanceTimersByTimeAsync(120_000);

  expect(listActiveCodes(await phone.restart())).toEqual(["M21"]);
});

it("keeps the history across a restart", async () => {
  const phone = await launchConnectedPhone({ alm: ["B12"] });
  await sendFrames(phone, { alm: [] });

  const { stores } = await phone.restart();

  expect(stores.alarms.getState().history).toMatchObject([{ code: "B12", clearedAt: expect.any(String) }]);
});

it("notifies once per critical event in the background", async () => {
  const phone = await launchConnectedPhone();
  phone.setInBackground(true);

  await sendFrames(phone, { alm: ["M21", "B12"] }, 10_000);
  await sendFrames(phone, { alm: [] });
  await sendFrames(phone, { alm: ["M21"] }, 10_000);

  expect(phone.device.notifications.map(({ title }) => title)).toEqual([
    "Motor is too hot",
    "Motor is too hot",
  ]);
});

it("does not notify in the foreground", async () => {
  expect((await launchConnectedPhone({ alm: ["M21"] })).device.notifications).toEqual([]);
});
