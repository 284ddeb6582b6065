import type { ForecastRepository } from "@leeway/server/weather/repository";

export function createMemoryForecastRepository(): ForecastRepository {
  return {};
}
