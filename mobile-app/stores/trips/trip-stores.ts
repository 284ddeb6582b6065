import type { Ports } from "@/domain/ports/ports";
import type { AidStores } from "@/stores/aids/aid-stores";
import type { CoreStores } from "@/stores/core-stores";
import { createMapSettingsStore, type MapSettingsStore } from "@/stores/trips/map-settings-store";
import { startOfflineCaching } from "@/stores/trips/offline-data";
import { createPlannerStore, type PlannerStore } from "@/stores/trips/planner-store";
import { createPoiStore, type PoiStore } from "@/stores/trips/poi-store";
import { createTripStore, type TripStore } from "@/stores/trips/trip-store";

export interface TripStores {
  trips: TripStore;
  planner: PlannerStore;
  pois: PoiStore;
  mapSettings: MapSettingsStore;
}

export function createTripStores(ports: Ports, stores: CoreStores & AidStores): TripStores {
  const mapSettings = createMapSettingsStore(stores.userStorage);
  const trips = createTripStore(stores, mapSettings, ports.createId);
  const pois = createPoiStore(stores);
  startOfflineCaching(stores, trips, pois);
  return { trips, pois, mapSettings, planner: createPlannerStore(stores, trips) };
}
