import type { ForecastStep } from "@leeway/contract/weather";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import { formatUnitVector } from "../geo/spatial-sql";
import { getChordLength } from "../geo/sphere";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { ForecastRepository } from "./repository";
import { forecasts } from "./tables";

/** The index can test the enclosing cube, which ends the scan where no forecast qualifies. */
export const SELECT_NEAREST_FORECAST = `
  select steps from forecasts
  where unit_vector <@ cube_enlarge($1::cube, $2, 3) and unit_vector <-> $1::cube <= $2 and expires_at > $3
  order by unit_vector <-> $1::cube limit $4`;

export function createPostgresForecastRepository(database: Database): ForecastRepository {
  const selectNearest = prepareQuery<{ steps: ForecastStep[] }>(
    database,
    "select_nearest_forecast",
    SELECT_NEAREST_FORECAST,
  );

  return {
    ...createPostgresImportTarget(database, [
      { table: forecasts, idColumn: forecasts.id, buildRows: (forecast) => forecast },
    ]),
    async findNearestSteps({ origin, radiusKm, expiresAfter }) {
      const [forecast] = await selectNearest(
        formatUnitVector(origin),
        getChordLength(radiusKm),
        expiresAfter,
        1,
      );
      return forecast?.steps;
    },
  };
}
