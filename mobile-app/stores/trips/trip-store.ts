import type { Coordinate } from "@leeway/contract/fields";
import { LIMITS } from "@leeway/contract/limits";
import { type Trip, tripCollection } from "@leeway/contract/trips";
import { getPathLengthKm } from "@/domain/geo/geodesy";
import { simplifyPath } from "@/domain/track/simplify-path";
import { getPlanningBoat } from "@/domain/trips/planning-boat";
import { estimateTrip } from "@/domain/trips/trip-energy";
import { UserInputError } from "@/domain/user-input-error";
import type { CoreStores } from "@/stores/core-stores";
import { listOutboards } from "@/stores/product-store";
import { createSyncedCollection, type SyncedCollection } from "@/stores/sync/synced-collection";
import type { MapSettingsStore } from "@/stores/trips/map-settings-store";

/** What a plan adds to its path. Without it, a trip is new and uses the model's planning speed. */
export interface PlanDetails extends Pick<Trip, "estKWh" | "planningSpeedKmh"> {
  /** The trip to replace. */
  tripId: string | null;
}

/** Saving and renaming throw `UserInputError` for an invalid name or a full collection. */
export interface TripStore extends Omit<SyncedCollection<Trip>, "save"> {
  /** A path above the waypoint limit is simplified. */
  savePath(name: string, path: readonly Coordinate[], details?: PlanDetails): Trip;
  /** Saves none of them unless there is room for all. */
  savePaths(paths: readonly Pick<Trip, "name" | "waypoints">[]): void;
  rename(id: string, name: string): void;
}

/** Newest first. */
export function listTrips(trips: ReadonlyMap<string, Trip>): Trip[] {
  return [...trips.values()].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}

export function createTripStore(
  stores: CoreStores,
  mapSettings: MapSettingsStore,
  createId: () => string,
): TripStore {
  const trips = createSyncedCollection(stores, tripCollection, (trip) => trip.name);

  function estimateEnergyKWh(distanceKm: number): number {
    const { model } = getPlanningBoat(
      listOutboards(stores.products.getState()),
      stores.pairings.getState().activeOutboard,
      mapSettings.getState().modelName,
    );
    return estimateTrip(distanceKm, model.table, model.planningRow.speedKmh).energyKWh;
  }

  function savePath(name: string, path: readonly Coordinate[], details?: PlanDetails): Trip {
    const previous = trips.getState().get(details?.tripId ?? "");
    const waypoints = simplifyPath(path, LIMITS.pointsPerRoute);
    const distanceKm = getPathLengthKm(waypoints);
    return trips.save({
      id: previous?.id ?? createId(),
      createdAt: previous?.createdAt ?? new Date().toISOString(),
      name,
      waypoints,
      distanceKm,
      estKWh: details?.estKWh ?? estimateEnergyKWh(distanceKm),
      planningSpeedKmh: details?.planningSpeedKmh,
    });
  }

  return {
    ...trips,
    savePath,
    savePaths(paths) {
      if (trips.getState().size + paths.length > tripCollection.maxCount)
        throw new UserInputError(tripCollection.limitMessage);
      for (const { name, waypoints } of paths) savePath(name, waypoints);
    },
    rename(id, name) {
      const trip = trips.getState().get(id);
      if (trip) trips.save({ ...trip, name });
    },
  };
}
