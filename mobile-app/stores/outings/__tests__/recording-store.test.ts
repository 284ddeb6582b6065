import { describe, expect, it, vi } from "vitest";
import { getOutingDistanceKm } from "@/domain/outing/finish-outing";
import { MS_PER_HOUR, MS_PER_MINUTE } from "@/domain/units/conversions";
import { SIMULATED_MODULES } from "../../../../dev/fakes/module-simulator/module-simulator";
import { HOME_HARBOUR } from "../../../../dev/simulation/lake";
import { launchPhone } from "../../../../dev/testing/test-phone";
import {
  driveBoat,
  getOuting,
  getOutingPath,
  installFakeTimers,
  launchAtBerth,
  launchUnderWay,
  listLogbook,
} from "./outing-fixture";

installFakeTimers();

describe("an outing", () => {
  it("starts with the first movement and returns to the berth", async () => {
    const phone = await launchUnderWay(10);

    expect(getOuting(phone).summary.returnPoint).toEqual({
      kind: "point",
      coordinate: { lat: expect.closeTo(HOME_HARBOUR.lat, 4), lon: expect.closeTo(HOME_HARBOUR.lon, 4) },
      needsConfirmation: false,
    });
  });

  it("is logged after 30 idle minutes at the return point", async () => {
    const phone = await launchUnderWay();
    phone.boat.turnAround();
    await driveBoat(phone, 120);
    phone.boat.setThrottle(0);

    await vi.advanceTimersByTimeAsync(31 * MS_PER_MINUTE);

    expect(listLogbook(phone)).toMatchObject([{ isRoundTrip: true, distanceKm: expect.closeTo(0.67, 1) }]);
    expect(phone.device.fileContents.has(getOutingPath(phone))).toBe(false);
  });

  it("continues after a lunch stop with the outboard off", async () => {
    const phone = await launchUnderWay();
    const { id } = getOuting(phone).summary;
    await driveBoat(phone, 2, 0);
    phone.simulator.stopFrames();
    await vi.advanceTimersByTimeAsync(1.5 * MS_PER_HOUR);
    phone.simulator.startFrames();

    await driveBoat(phone, 30);

    expect(getOuting(phone).summary.id).toBe(id);
    expect(phone.stores.recording.getState().estimate).toMatchObject({ status: "ready" });
  });

  it("publishes one state for each frame, although positions arrive separately", async () => {
    const phone = await launchUnderWay();
    const listener = vi.fn();
    phone.stores.recording.subscribe(listener);

    await driveBoat(phone, 60);

    expect(listener).toHaveBeenCalledTimes(60);
  });

  it("goes on after a 401", async () => {
    const phone = await launchUnderWay();
    phone.server.switches.isUnauthorized = true;
    await phone.stores.sync.synchronize();

    await driveBoat(phone, 60);

    expect(phone.stores.session.getState().status).toBe("expired");
    expect(getOutingDistanceKm(getOuting(phone))).toBeCloseTo(0.5, 1);
  });

  it("saves the ramps around its start", async () => {
    const phone = await launchUnderWay(5);

    expect(phone.server.requests.filter((request) => request === "GET /pois")).toHaveLength(1);
  });
});

describe("a restart", () => {
  it("under way keeps the outing and loses less than 30 s", async () => {
    const phone = await launchUnderWay(139);
    const before = getOuting(phone).summary;

    const restarted = await phone.restart();
    await vi.advanceTimersByTimeAsync(0);

    const after = getOuting(restarted).summary;
    expect(after.id).toBe(before.id);
    expect(before.poweredDurationS - after.poweredDurationS).toBeLessThan(30);
  });

  it("keeps a return point that was just moved", async () => {
    const phone = await launchUnderWay();
    phone.stores.recording.setReturnPoint({ lat: 47.68, lon: 9.28 });
    await vi.advanceTimersByTimeAsync(0);

    const restarted = await phone.restart();
    await vi.advanceTimersByTimeAsync(0);

    expect(getOuting(restarted).summary.returnPoint).toMatchObject({ coordinate: { lat: 47.68, lon: 9.28 } });
  });

  it("on the next day logs the outing", async () => {
    const phone = await launchUnderWay();
    await driveBoat(phone, 1, 0);
    vi.setSystemTime(Date.now() + 20 * MS_PER_HOUR);

    const restarted = await phone.restart();
    await vi.advanceTimersByTimeAsync(0);

    expect(listLogbook(restarted)).toHaveLength(1);
  });

  it("does not resume an outing that is already in the logbook", async () => {
    const phone = await launchUnderWay();
    const savedBytes = phone.device.fileContents.get(getOutingPath(phone));
    phone.stores.recording.endOuting();
    await vi.advanceTimersByTimeAsync(0);
    phone.device.fileContents.set(getOutingPath(phone), savedBytes);

    const restarted = await phone.restart();
    await vi.advanceTimersByTimeAsync(0);

    expect(getOuting(restarted)).toBeNull();
  });

  it("keeps a backup of an unreadable file", async () => {
    const phone = await launchAtBerth();
    const corruptBytes = new TextEncoder().encode('{"version":1,"data":');
    phone.device.fileContents.set(getOutingPath(phone), corruptBytes);

    const restarted = await phone.restart();
    await vi.advanceTimersByTimeAsync(0);

    const outingFiles = [...restarted.device.fileContents].filter(([path]) =>
      path.startsWith(getOutingPath(phone)),
    );
    expect(outingFiles).toEqual([[expect.stringMatching(/\.backup$/), corruptBytes]]);
  });
});

describe("a change of outboard or user", () => {
  it("logs the outing for the outboard that made it", async () => {
    const phone = await launchUnderWay();

    await phone.addPairedOutboard({ model: "Leeway 6", serial: "LW06B1C2D3", module: SIMULATED_MODULES[1] });
    await vi.advanceTimersByTimeAsync(0);

    expect(listLogbook(phone)).toMatchObject([{ productId: phone.outboard.id, model: "Leeway 11" }]);
  });

  it("logs the outing of a deleted outboard", async () => {
    const phone = await launchUnderWay();

    phone.stores.products.remove(phone.outboard.id);
    await vi.advanceTimersByTimeAsync(0);

    expect(listLogbook(phone)).toHaveLength(1);
  });

  it("shows another user nothing of the outing", async () => {
    const phone = await launchUnderWay();

    await phone.signIn("other@example.com");
    await driveBoat(phone, 30);

    expect(getOuting(phone)).toBeNull();
    expect(listLogbook(phone)).toEqual([]);
    expect(phone.device.fileContents.has(getOutingPath(phone))).toBe(false);
  });

  it("keeps an outing that a sign-out ended for the next sign-in", async () => {
    const phone = await launchUnderWay();
    await phone.stores.session.signOut();

    await phone.signIn();

    expect(await phone.server.readAsUser("/outings")).toHaveLength(1);
  });
});

describe("the GPS", () => {
  it("is off without an outboard", async () => {
    const { device } = await launchPhone({ permissions: { location: "granted" } });

    expect(device.getSubscriptionCounts().position).toBe(0);
  });

  it("stops once the outing has ended and the outboard is off", async () => {
    const phone = await launchUnderWay();
    phone.simulator.stopFrames();
    await vi.advanceTimersByTimeAsync(6_000);
    expect(phone.device.getSubscriptionCounts().position).toBe(1);

    phone.stores.recording.endOuting();

    expect(phone.device.getSubscriptionCounts().position).toBe(0);
  });
});
