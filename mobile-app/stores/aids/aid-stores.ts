import { type Place, placeSchema } from "@leeway/contract/places";
import { type NorthReference, northReferenceSchema } from "@/domain/compass/north-reference";
import { createForecastStore, type ForecastStore } from "@/stores/aids/forecast-store";
import type { CoreStores } from "@/stores/core-stores";
import type { StoredValue } from "@/stores/storage/storage-scope";

/** The state of Weather, the place search and the Compass. */
export interface AidStores {
  forecasts: ForecastStore;
  /** The place that the user last chose in a place search. It replaces a missing position. */
  typedPlace: StoredValue<Place | null>;
  northReference: StoredValue<NorthReference>;
}

export function createAidStores(stores: CoreStores): AidStores {
  return {
    forecasts: createForecastStore(stores),
    typedPlace: stores.userStorage.createValue("typed-place", placeSchema.nullable(), null),
    northReference: stores.phoneStorage.createValue("north-reference", northReferenceSchema, "magnetic"),
  };
}
