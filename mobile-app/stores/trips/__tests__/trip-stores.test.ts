import { LIMITS } from "@leeway/contract/limits";
import { describe, expect, it, vi } from "vitest";
import { addWaypoint } from "@/domain/trips/trip-plan";
import { findForecastNear } from "@/domain/weather/forecast";
import { getRecordSyncStatus } from "@/stores/sync/outbox";
import { seedLake } from "../../../../dev/seed/lake/seed-lake";
import { launchPhone } from "../../../../dev/testing/test-phone";

const MEERSBURG = { lat: 47.69, lon: 9.27 };
const PATH = [MEERSBURG, { lat: 47.67, lon: 9.31 }];

async function launchLakeOwnerPhone() {
  const phone = await launchPhone();
  await seedLake(phone.server.repositories);
  await phone.signIn();
  return phone;
}

function waitForCachedRamp({ stores }) {
  return vi.waitFor(() => expect(stores.pois.findNearestRamp(MEERSBURG)).not.toBeNull(), { timeout: 10_000 });
}

describe("a trip that is saved offline", () => {
  async function saveOfflineAndRestart() {
    const phone = await launchLakeOwnerPhone();
    phone.system.setOnline(false);
    phone.stores.trips.savePath("Lunch", PATH);
    return phone.restart();
  }

  it("reaches the server with one request after a restart", async () => {
    const { system, stores, server } = await saveOfflineAndRestart();

    system.setOnline(true);
    await stores.sync.synchronize();

    expect(await server.readAsUser("/trips")).toMatchObject([{ name: "Lunch", waypoints: PATH }]);
    expect(server.requests.filter((request) => request.startsWith("PUT /trips"))).toHaveLength(1);
  });

  it("is stored once when the first response is lost", async () => {
    const { system, stores, server } = await saveOfflineAndRestart();
    server.dropsResponses = true;
    system.setOnline(true);
    await stores.sync.synchronize();

    server.dropsResponses = false;
    await stores.sync.synchronize();

    expect(await server.readAsUser("/trips")).toHaveLength(1);
    expect(stores.sync.outbox.listEntries()).toEqual([]);
  });

  it("gets its forecast and points of interest when the connection returns", async () => {
    const phone = await saveOfflineAndRestart();

    phone.system.setOnline(true);

    await waitForCachedRamp(phone);
    await vi.waitFor(() =>
      expect(findForecastNear(phone.stores.forecasts.getState(), MEERSBURG)).toMatchObject({
        isPinned: true,
      }),
    );
  });
});

describe("a trip from another phone", () => {
  async function syncTripToSecondPhone() {
    const firstPhone = await launchLakeOwnerPhone();
    const trip = firstPhone.stores.trips.savePath("Lunch", PATH);
    await firstPhone.stores.sync.synchronize();
    const phone = await launchPhone({ server: firstPhone.server });
    await phone.signIn();

    async function editOnFirstPhone(edit) {
      edit(firstPhone.stores.trips);
      await firstPhone.stores.sync.synchronize();
      await phone.stores.sync.synchronize();
    }
    return { phone, trip, editOnFirstPhone };
  }

  it("gets its forecast and points of interest", async () => {
    const { phone } = await syncTripToSecondPhone();

    await waitForCachedRamp(phone);
    await vi.waitFor(() =>
      expect(findForecastNear(phone.stores.forecasts.getState(), MEERSBURG)?.isPinned).toBe(true),
    );
  });

  it("shows its new path on the map where it is open", async () => {
    const { phone, trip, editOnFirstPhone } = await syncTripToSecondPhone();
    phone.stores.planner.openTrip(trip);
    const path = [...PATH, MEERSBURG];

    await editOnFirstPhone((trips) => trips.savePath("Lunch", path, { tripId: trip.id, estKWh: 1 }));

    expect(phone.stores.planner.getState().plan.waypoints).toMatchObject(path);
  });

  it("leaves the map when it is deleted, also after a restart", async () => {
    const { phone, trip, editOnFirstPhone } = await syncTripToSecondPhone();
    phone.stores.planner.openTrip(trip);

    await editOnFirstPhone((trips) => trips.remove(trip.id));

    expect(phone.stores.planner.getState().plan.waypoints).toEqual([]);
    expect((await phone.restart()).stores.planner.getState().plan.waypoints).toEqual([]);
  });
});

describe("trips", () => {
  it("marks a refused trip and still sends the next one", async () => {
    const { stores, server } = await launchLakeOwnerPhone();
    const path = stores.trips.getRecordPath(crypto.randomUUID());
    stores.sync.enqueue({ method: "PUT", path, recordPath: path, label: "Invalid", body: { name: "" } });
    stores.trips.savePath("Lunch", PATH);

    await stores.sync.synchronize();

    expect(getRecordSyncStatus(stores.sync.outbox.getState(), path)).toBe("refused");
    expect(await server.readAsUser("/trips")).toMatchObject([{ name: "Lunch" }]);
  });

  it("estimates a path's energy with the owner's model", async () => {
    const { stores } = await launchLakeOwnerPhone();
    stores.products.add("Leeway 11", "AB12CD34");

    const trip = stores.trips.savePath("Lunch", PATH);

    expect(trip.estKWh).toBeCloseTo(trip.distanceKm * 0.2);
  });

  it("saves none of several paths that would exceed the limit", async () => {
    const { stores } = await launchPhone();
    const paths = Array(LIMITS.trips + 1).fill({ name: "Lunch", waypoints: PATH });

    expect(() => stores.trips.savePaths(paths)).toThrow("up to 500 trips");
    expect(stores.trips.getState().size).toBe(0);
  });
});

describe("points of interest", () => {
  it("finds the nearest saved ramp after a restart offline", async () => {
    const phone = await launchLakeOwnerPhone();
    await phone.stores.pois.cacheAround(PATH);

    const { stores } = await phone.restart({ isOnline: false });

    expect(stores.pois.findNearestRamp(MEERSBURG).ramp.name).toBe("Meersburg harbour ramp");
  });

  it("resolves to false when the server fails", async () => {
    const { stores, server } = await launchLakeOwnerPhone();
    server.switches.isFailing = true;

    expect(await stores.pois.cacheAround(PATH)).toBe(false);
  });
});

describe("planner", () => {
  it("hides the plan from the next user", async () => {
    const { stores } = await launchLakeOwnerPhone();
    stores.planner.editPlan((plan) => addWaypoint(plan, MEERSBURG));

    await stores.session.signOut();

    expect(stores.planner.getState().plan.waypoints).toEqual([]);
  });

  it("keeps unsaved changes when their trip is deleted", async () => {
    const { stores } = await launchPhone();
    const trip = stores.trips.savePath("Lunch", PATH);
    stores.planner.openTrip(trip);
    stores.planner.editPlan((plan) => addWaypoint(plan, MEERSBURG));

    stores.trips.remove(trip.id);

    expect(stores.planner.getState().plan.waypoints).toHaveLength(3);
  });

  it("keeps the undo history when the open trip is renamed", async () => {
    const { stores } = await launchPhone();
    stores.planner.editPlan((plan) => addWaypoint(plan, MEERSBURG));
    stores.planner.saveTrip("Lunch", 0);

    stores.trips.rename(stores.planner.getState().tripId, "Dinner");

    expect(stores.planner.getState().plan.undoStack).toHaveLength(1);
  });

  it("drops the chosen battery level when the outboard reports its own", async () => {
    const { stores, signIn, addPairedOutboard } = await launchPhone();
    await signIn();
    stores.planner.setBatteryLevel(100);

    await addPairedOutboard();

    await vi.waitFor(() => expect(stores.planner.getState().batteryPct).toBeNull(), { timeout: 4_000 });
  });

  it("restores a trip's planning speed when it is opened", async () => {
    const { stores } = await launchPhone();
    stores.planner.editPlan((plan) => addWaypoint(plan, MEERSBURG));
    stores.planner.setSpeed(7);
    stores.planner.saveTrip("Lunch", 0);
    stores.planner.closePlan();

    stores.planner.openTrip([...stores.trips.getState().values()][0]);

    expect(stores.planner.getState().speedKmh).toBe(7);
  });
});
