import { afterEach, beforeEach, vi } from "vitest";
import { createBoatDriver, launchPermittedPhone } from "../../../../dev/testing/outings";
import type { TestPhone } from "../../../../dev/testing/test-phone";

export const driveBoat = createBoatDriver(vi.advanceTimersByTimeAsync);

export function installFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

/** Signed in and connected, at the berth, with every permission. */
export async function launchAtBerth() {
  const phone = await launchPermittedPhone();
  await phone.signIn();
  const outboard = await phone.addPairedOutboard();
  await driveBoat(phone, 3, 0);
  return { ...phone, outboard };
}

export async function launchUnderWay(durationS = 120) {
  const phone = await launchAtBerth();
  await driveBoat(phone, durationS);
  return phone;
}

export const getOuting = ({ stores }: TestPhone) => stores.recording.getState().outing;
export const listLogbook = ({ stores }: TestPhone) => [...stores.logbook.getState().values()];
export const listNotificationTitles = ({ device }: TestPhone) =>
  device.notifications.map(({ title }) => title);
export const getOutingPath = ({ stores }: TestPhone) =>
  `${stores.userStorage.getState().namespace}/active-outing.json`;
