import { type Place, placeSchema } from "@leeway/contract/places";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import type { StoredValue } from "@/stores/storage/storage-scope";
import { createForecastStore, type ForecastStore } from "@/stores/weather/forecast-store";

export interface WeatherStores {
  forecasts: ForecastStore;
  /** The place that the user last chose in a place search. It replaces a missing position. */
  typedPlace: StoredValue<Place | null>;
}

export function createWeatherStores(_ports: Ports, stores: CoreStores): WeatherStores {
  return {
    forecasts: createForecastStore(stores),
    typedPlace: stores.userStorage.createValue("typedPlace", placeSchema.nullable(), null),
  };
}
