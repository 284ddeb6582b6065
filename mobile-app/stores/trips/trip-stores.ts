import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import type { WeatherStores } from "@/stores/weather/weather-stores";

export type TripStores = object;

export function createTripStores(_ports: Ports, _stores: CoreStores & WeatherStores): TripStores {
  return {};
}
