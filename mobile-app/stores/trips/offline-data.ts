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
  let isRunning = false;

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
    if (isRunning) return;
    isRunning = true;
    try {
      for (;;) {
        const [entry] = pendingTrips.getState().values();
        if (!entry) return;
        const trip = trips.getState().get(entry.id);
        if (trip && !(await cacheTrip(trip))) return;
        // A trip that was saved again meanwhile has a new entry, and is cached again.
        if (pendingTrips.getState().get(entry.id) === entry) pendingTrips.remove(entry.id);
      }
    } finally {
      isRunning = false;
    }
  }

  trips.onSavePath(({ id }) => {
    pendingTrips.put(id, { id });
    void cachePendingTrips();
  });
  userStorage.subscribe(cachePendingTrips);
  systemStatus.onOnline(cachePendingTrips);
  systemStatus.onForeground(cachePendingTrips);
}
