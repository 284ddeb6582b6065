import type { Trip } from "@leeway/contract/trips";
import * as z from "zod";
import { createTaskScheduler } from "@/domain/task-queue";
import type { AidStores } from "@/stores/aids/aid-stores";
import type { CoreStores } from "@/stores/core-stores";
import type { PoiStore } from "@/stores/trips/poi-store";
import { listTrips, type TripStore } from "@/stores/trips/trip-store";

/**
 * Caches the forecast and the points of interest of each trip that is saved here or synced from another phone,
 * at once or when a connection returns.
 */
export function startOfflineCaching(
  { userStorage, systemStatus, forecasts }: CoreStores & AidStores,
  trips: TripStore,
  pois: PoiStore,
): void {
  /** By trip id, the `updatedAt` of the version that is cached. */
  const cachedVersions = userStorage.createCollection("cached-trips", z.string());
  const { scheduleRun, hasWaitingRun } = createTaskScheduler(cacheChangedTrips);

  async function cacheTrip({ name, waypoints }: Trip): Promise<boolean> {
    const [start] = waypoints;
    const [isCached] = await Promise.all([
      pois.cacheAround(waypoints),
      start && forecasts.prefetch({ ...start, name }, { isPinned: true }),
    ]);
    return isCached;
  }

  /** One trip at a time, since an import or a sign-in can add hundreds. It stops at the first failure. */
  async function cacheChangedTrips(): Promise<void> {
    cachedVersions.removeWhere((_, tripId) => !trips.getState().has(tripId));
    // The oldest goes first, because a full cache evicts the areas that it received first.
    for (const trip of listTrips(trips.getState()).reverse()) {
      if (cachedVersions.getState().get(trip.id) === trip.updatedAt) continue;
      // A waiting run means that the trips or the user may have changed, and it continues from here.
      if (hasWaitingRun() || !(await cacheTrip(trip))) return;
      if (trips.getState().get(trip.id) === trip) cachedVersions.put(trip.id, trip.updatedAt);
    }
  }

  trips.subscribe(scheduleRun);
  systemStatus.onOnline(scheduleRun);
  systemStatus.onForeground(scheduleRun);
}
