import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";

export type WeatherStores = object;

export function createWeatherStores(_ports: Ports, _stores: CoreStores): WeatherStores {
  return {};
}
