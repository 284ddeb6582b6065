import { expect, it, vi } from "vitest";
import { loadDownstreamOuting } from "../../../../dev/simulation/load-downstream-outing";
import { addPastOutings } from "../../../../dev/testing/outings";
import type { TestPhone } from "../../../../dev/testing/test-phone";
import {
  driveBoat,
  installFakeTimers,
  launchAtBerth,
  launchUnderWay,
  listNotificationTitles,
} from "./outing-fixture";

installFakeTimers();

async function trackInBackground(phone: TestPhone) {
  await phone.stores.tracking.start();
  phone.setInBackground(true);
}

async function launchDownstream() {
  const phone = await launchAtBerth();
  addPastOutings(phone, phone.outboard.id);
  await loadDownstreamOuting(phone.stores, phone.ports, phone.boat);
  return phone;
}

it("notifies each escalation once as the boat runs on downstream", async () => {
  const phone = await launchDownstream();
  await trackInBackground(phone);

  await driveBoat(phone, 13 * 60);
  phone.boat.setBatteryPct(15);
  await driveBoat(phone, 10);

  expect(listNotificationTitles(phone)).toEqual([
    "Turn back soon",
    "Turn back now",
    expect.stringMatching(/^Slow to \d+\.\d km\/h and turn back$/),
    "Not enough to get back",
  ]);
});

it("raises an alert in place of a notification in the foreground", async () => {
  const phone = await launchDownstream();
  const listener = vi.fn();
  phone.stores.outingAlerts.onForegroundAlert(listener);

  await driveBoat(phone, 90);

  expect(listener.mock.calls).toMatchObject([[{ title: "Turn back soon" }]]);
  expect(phone.device.notifications).toEqual([]);
});

it("words a notification in the user's units", async () => {
  const phone = await launchDownstream();
  phone.stores.account.update({ units: "nautical" });
  await trackInBackground(phone);

  await driveBoat(phone, 90);

  expect(phone.device.notifications[0].body).toMatch(/^\d\.\d NM back/);
});

it("notifies a lost link once", async () => {
  const phone = await launchUnderWay();
  await trackInBackground(phone);

  phone.simulator.stopFrames();
  await driveBoat(phone, 90);

  expect(listNotificationTitles(phone)).toEqual(["Connection to the outboard lost"]);
});

it("notifies a disconnection at once when no tracking will wake the app", async () => {
  const phone = await launchUnderWay();
  phone.setInBackground(true);

  phone.simulator.setInRange(false);
  await vi.advanceTimersByTimeAsync(0);

  expect(listNotificationTitles(phone)).toEqual(["Connection to the outboard lost"]);
});

it("does not repeat that notification when the frame timeout follows", async () => {
  const phone = await launchUnderWay();
  phone.setInBackground(true);

  phone.simulator.setInRange(false);
  await vi.advanceTimersByTimeAsync(10_000);

  expect(phone.device.notifications).toHaveLength(1);
});

it("notifies a link that does not return after a restart in the background", async () => {
  const phone = await launchUnderWay();
  const restarted = await phone.restart();
  restarted.simulator.stopFrames();
  await trackInBackground(restarted);

  await driveBoat(restarted, 90);

  expect(listNotificationTitles(restarted)).toEqual(["Connection to the outboard lost"]);
});

it("notifies a lost position", async () => {
  const phone = await launchUnderWay();
  await trackInBackground(phone);

  await vi.advanceTimersByTimeAsync(35_000);

  expect(listNotificationTitles(phone)).toEqual(["Position lost"]);
});

it("notifies that the advice pauses in the background without tracking", async () => {
  const phone = await launchUnderWay();

  phone.setInBackground(true);
  await driveBoat(phone, 40);

  expect(listNotificationTitles(phone)).toEqual(["Advice for the way back has paused"]);
});

it("offers tracking when an outing starts in the background without it", async () => {
  const phone = await launchAtBerth();
  phone.setInBackground(true);

  await driveBoat(phone, 3);

  expect(listNotificationTitles(phone)).toEqual(["Outing started"]);
});

it("notifies once that the outing cannot be saved", async () => {
  const phone = await launchUnderWay();
  await trackInBackground(phone);

  phone.device.setDiskFull(true);
  await driveBoat(phone, 90);

  expect(listNotificationTitles(phone)).toEqual(["This outing cannot be saved"]);
});
