import { type Place, placeSchema } from "@leeway/contract/places";
import { type NorthReference, northReferenceSchema } from "@/domain/compass/north-reference";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import type { StoredValue } from "@/stores/storage/storage-scope";
import { createForecastStore, type ForecastStore } from "@/stores/weather/forecast-store";

/** The state of Weather, the place search and the Compass. */
export interface WeatherStores {
  forecasts: ForecastStore;
  /** The place that the user last chose in a place search. It replaces a missing position. */
  typedPlace: StoredValue<Place | null>;
  northReference: StoredValue<NorthReference>;
}

export function createWeatherStores(_ports: Ports, stores: CoreStores): WeatherStores {
  return {
    forecasts: createForecastStore(stores),
    typedPlace: stores.userStorage.createValue("typedPlace", placeSchema.nullable(), null),
    northReference: stores.phoneStorage.createValue("northReference", northReferenceSchema, "magnetic"),
  };
}
