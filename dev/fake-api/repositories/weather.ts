import { isLaterThan } from "@leeway/contract/sync";
import { getGreatCircleDistanceKm, sortByDistance } from "@leeway/server/geo/sphere";
import type { ForecastRepository, StoredForecast } from "@leeway/server/weather/repository";
import { createImportedTable } from "./imported-table";

export function createMemoryForecastRepository(): ForecastRepository {
  const { importBatches, listAll } = createImportedTable<StoredForecast>();
  return {
    importBatches,
    findNearestSteps: async ({ origin, radiusKm, expiresAfter }) =>
      sortByDistance(listAll(), origin).find(
        (forecast) =>
          isLaterThan(forecast.expiresAt, expiresAfter) &&
          getGreatCircleDistanceKm(origin, forecast) <= radiusKm,
      )?.steps,
  };
}
