import { describe, expect, it, vi } from "vitest";
import { getPathLengthKm } from "@/domain/geo/geodesy";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { launchPermittedPhone } from "../../../../dev/testing/outings";
import { launchPhone } from "../../../../dev/testing/test-phone";
import {
  driveBoat,
  installFakeTimers,
  launchAtBerth,
  launchUnderWay,
  listLogbook,
  listNotificationTitles,
} from "./outing-fixture";

installFakeTimers();

async function launchTrackingGuest() {
  const phone = await launchPermittedPhone();
  phone.stores.session.continueAsGuest();
  await phone.stores.tracking.start();
  return phone;
}

describe("starting", () => {
  it("is refused below 20 % phone battery, before any permission request", async () => {
    const { stores, device } = await launchPhone();
    device.state.phoneBatteryPct = 19;

    await stores.tracking.start();

    expect(stores.tracking.getState()).toEqual({ status: "off", problem: "lowBattery" });
    expect(device.permissions.backgroundLocation.getRequestCount()).toBe(0);
  });

  it("reports a denied permission", async () => {
    const { stores, device } = await launchPhone();
    device.permissions.backgroundLocation.setAnswer("denied");

    await stores.tracking.start();

    expect(stores.tracking.getState()).toEqual({ status: "off", problem: "permissionDenied" });
  });

  it("reports a task that the phone does not start", async () => {
    const phone = await launchPermittedPhone();
    phone.setInBackground(true);

    await phone.stores.tracking.start();

    expect(phone.stores.tracking.getState()).toEqual({ status: "off", problem: "failed" });
  });

  it("finds a task that outlived the process", async () => {
    const { ports } = await launchTrackingGuest();

    const { stores } = await launchPhone({ ports: { location: ports.location } });
    await vi.advanceTimersByTimeAsync(0);

    expect(stores.tracking.getState().status).toBe("on");
  });
});

describe("outside an outing", () => {
  it("records foreground and background positions as one track", async () => {
    const phone = await launchTrackingGuest();
    phone.stores.location.watch();
    await driveBoat(phone, 90);

    phone.setInBackground(true);
    await driveBoat(phone, 90);

    expect(getPathLengthKm(phone.stores.backgroundTrack.getState().points)).toBeCloseTo(0.5, 1);
  });

  it("keeps the track through a restart", async () => {
    const phone = await launchTrackingGuest();
    await driveBoat(phone, 180);

    const { stores } = await phone.restart();
    await vi.advanceTimersByTimeAsync(0);

    expect(getPathLengthKm(stores.backgroundTrack.getState().points)).toBeGreaterThan(0.4);
  });
});

describe("the track from outside an outing", () => {
  it("survives turning tracking off and on", async () => {
    const phone = await launchTrackingGuest();
    await driveBoat(phone, 90);
    const { points } = phone.stores.backgroundTrack.getState();

    await phone.stores.tracking.stop();
    await phone.stores.tracking.start();

    expect(points.length).toBeGreaterThan(1);
    expect(phone.stores.backgroundTrack.getState().points).toEqual(points);
  });

  it("survives the start of an outing", async () => {
    const phone = await launchAtBerth();
    await phone.stores.tracking.start();
    await driveBoat(phone, 2, 0);

    await driveBoat(phone, 10);

    expect(phone.stores.backgroundTrack.getState().points).toHaveLength(1);
  });
});

describe("stopping", () => {
  it("happens below 20 % phone battery, with one notification", async () => {
    const phone = await launchTrackingGuest();
    phone.setInBackground(true);

    phone.device.state.phoneBatteryPct = 19;
    await driveBoat(phone, 5);

    expect(phone.device.isTracking()).toBe(false);
    expect(listNotificationTitles(phone)).toEqual(["Background tracking is off"]);
  });

  it("does not happen at exactly 20 %", async () => {
    const phone = await launchTrackingGuest();

    phone.device.state.phoneBatteryPct = 20;
    await driveBoat(phone, 5);

    expect(phone.device.isTracking()).toBe(true);
  });

  it("happens when the permission is withdrawn", async () => {
    const phone = await launchTrackingGuest();
    phone.setInBackground(true);
    phone.device.permissions.location.setStatus("denied");

    phone.setInBackground(false);
    await vi.advanceTimersByTimeAsync(0);

    expect(phone.stores.tracking.getState()).toEqual({ status: "off", problem: "permissionDenied" });
  });

  it("happens at sign-out", async () => {
    const phone = await launchAtBerth();
    await phone.stores.tracking.start();

    await phone.stores.session.signOut();

    expect(phone.device.isTracking()).toBe(false);
  });
});

describe("in the background", () => {
  it("records a whole outing, then stops tracking and says so", async () => {
    const phone = await launchAtBerth();
    await phone.stores.tracking.start();
    phone.setInBackground(true);

    await driveBoat(phone, 180);
    phone.boat.turnAround();
    await driveBoat(phone, 180);
    await driveBoat(phone, 31 * 60, 0);

    expect(listLogbook(phone)).toMatchObject([
      { isRoundTrip: true, gapIndexes: [], distanceKm: expect.closeTo(1, 1) },
    ]);
    expect(listNotificationTitles(phone)).toEqual(["Outing ended"]);
    expect(phone.device.isTracking()).toBe(false);
  });

  it("keeps recording when the task's status cannot be read", async () => {
    const phone = await launchUnderWay();
    await phone.stores.tracking.start();
    vi.spyOn(phone.ports.location, "isBackgroundTrackingRunning").mockRejectedValue(new Error("unavailable"));
    phone.setInBackground(true);
    phone.setInBackground(false);
    phone.setInBackground(true);

    await driveBoat(phone, 60);

    expect(phone.stores.recording.getState().estimate).toMatchObject({ status: "ready" });
  });

  it("notices a silent link while the timers are suspended", async () => {
    const phone = await launchUnderWay();
    await phone.stores.tracking.start();
    phone.setInBackground(true);
    vi.setSystemTime(Date.now() + 6_000);

    await phone.stores.tracking.handleBackgroundPositions([]);

    expect(phone.stores.connection.getState().status).toBe("retrying");
    expect(listNotificationTitles(phone)).toEqual(["Connection to the outboard lost"]);
  });

  it("reconnects when the boat moves again after the retries have ended", async () => {
    const phone = await launchUnderWay();
    await phone.stores.tracking.start();
    phone.setInBackground(true);
    phone.simulator.stopFrames();
    await driveBoat(phone, 120, 0);
    expect(phone.stores.connection.getState().status).toBe("disconnected");
    phone.simulator.startFrames();

    await driveBoat(phone, 20);

    expect(phone.stores.connection.getState().status).toBe("connected");
  });

  it("shows the newest position of an unordered batch", async () => {
    const phone = await launchUnderWay();
    await phone.stores.tracking.start();
    phone.setInBackground(true);
    const position = phone.boat.getPosition();

    await phone.stores.tracking.handleBackgroundPositions([
      position,
      { ...position, timestampMs: Date.now() - MS_PER_MINUTE },
    ]);

    expect(phone.stores.location.getState().position).toBe(position);
  });
});
