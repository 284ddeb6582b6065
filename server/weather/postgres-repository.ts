import { and, gt, lte, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { formatUnitVector } from "../geo/spatial-sql";
import { EARTH_RADIUS_KM } from "../geo/sphere";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { ForecastRepository } from "./repository";
import { forecasts } from "./tables";

export function createPostgresForecastRepository(database: Database): ForecastRepository {
  const originVector = sql`${sql.placeholder("origin")}::cube`;
  const chordLength = sql`${forecasts.unitVector} <-> ${originVector}`;
  const maxChordLength = sql.placeholder("maxChordLength");

  const selectNearest = database
    .select({ steps: forecasts.steps })
    .from(forecasts)
    .where(
      and(
        // The index can test the enclosing cube, which ends the scan where no forecast qualifies.
        sql`${forecasts.unitVector} <@ cube_enlarge(${originVector}, ${maxChordLength}, 3)`,
        lte(chordLength, maxChordLength),
        gt(forecasts.expiresAt, sql.placeholder("expiresAfter")),
      ),
    )
    .orderBy(chordLength)
    .limit(1)
    .prepare("select_nearest_forecast");

  return {
    ...createPostgresImportTarget(database, [
      { table: forecasts, idColumn: forecasts.id, buildRows: (forecast) => forecast },
    ]),
    async findNearestSteps({ origin, radiusKm, expiresAfter }) {
      const [forecast] = await selectNearest.execute({
        origin: formatUnitVector(origin),
        maxChordLength: 2 * Math.sin(radiusKm / EARTH_RADIUS_KM / 2),
        expiresAfter,
      });
      return forecast?.steps;
    },
  };
}
