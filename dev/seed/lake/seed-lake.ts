import type { Repositories } from "@leeway/server/repositories";
import { LAKE_DEALERS } from "./dealers";
import { buildLakeForecasts } from "./forecasts";
import { LAKE_PLACES } from "./places";
import { LAKE_POIS } from "./pois";

/** Merges the Lake Constance sample data into `repositories`. Each call renews the forecast. */
export async function seedLake({ dealers, places, pois, forecasts }: Repositories): Promise<void> {
  await dealers.importBatches([LAKE_DEALERS], "merge");
  await places.importBatches([LAKE_PLACES], "merge");
  await pois.importBatches([LAKE_POIS], "merge");
  await forecasts.importBatches([buildLakeForecasts(Date.now())], "merge");
}
