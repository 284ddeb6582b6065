import type { Trip } from "@leeway/contract/trips";
import * as z from "zod";
import type { CoreStores } from "@/stores/core-stores";
import type { PoiStore } from "@/stores/trips/poi-store";
import type { TripStore } from "@/stores/trips/trip-store";
import type { WeatherStores } from "@/stores/weather/weather-stores";

/** Caches the forecast and the points of interest of each saved trip, at once or when a connection returns. */
export function startOfflineCaching(
  { userStorage, systemStatus, forecasts }: CoreStores & WeatherStores,
  trips: TripStore,
  pois: PoiStore,
): void {
  const pendingTrips = userStorage.createCollection("uncached-trips", z.object({ id: z.string() }));
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  async function cacheTrip({ name, waypoints }: Trip): Promise<boolean> {
    const [start] = waypoints;
    const [isCached] = await Promise.all([
      pois.cacheAround(waypoints),
      start && forecasts.prefetch({ ...start, name }, { isPinned: true }),
    ]);
    return isCached;
  }

  /** One trip at a time, since an import can add hundreds. It stops at the first failure. */
  async function cachePendingTrips(): Promise<void> {
    isRunQueued = false;
    for (const entry of pendingTrips.getState().values()) {
      const trip = trips.getState().get(entry.id);
      if (trip && !(await cacheTrip(trip))) return;
      // A trip that was saved again meanwhile has a new entry, which the next run handles.
      if (pendingTrips.getState().get(entry.id) === entry) pendingTrips.remove(entry.id);
    }
  }

  function queueRun(): void {
    if (isRunQueued) return;
    isRunQueued = true;
    lastRun = lastRun.then(cachePendingTrips, cachePendingTrips);
  }

  trips.onSavePath(({ id }) => {
    pendingTrips.put(id, { id });
    queueRun();
  });
  userStorage.subscribe(queueRun);
  systemStatus.onOnline(queueRun);
  systemStatus.onForeground(queueRun);
}
