import type { Dealer, NearbyDealer } from "@leeway/contract/dealers";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import { formatUnitVector, prepareBoxQuery } from "../geo/spatial-sql";
import { EARTH_RADIUS_KM } from "../geo/sphere";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { DealerRepository } from "./repository";
import { dealers } from "./tables";

const COLUMNS = "id, name, lat, lon, phone, email, address";

/** Converts the chord between two unit vectors to the great-circle distance, rounded to metres. */
export const SELECT_NEAREST_DEALERS = `
  select ${COLUMNS},
    round(2000 * ${EARTH_RADIUS_KM} * asin(least(1, (unit_vector <-> $1::cube) / 2))) / 1000 as "distanceKm"
  from dealers order by unit_vector <-> $1::cube limit $2`;

export function createPostgresDealerRepository(database: Database): DealerRepository {
  const selectNearest = prepareQuery<NearbyDealer>(
    database,
    "select_nearest_dealers",
    SELECT_NEAREST_DEALERS,
  );

  return {
    ...createPostgresImportTarget(database, [
      { table: dealers, idColumn: dealers.id, buildRows: (dealer) => dealer },
    ]),
    listNearest: (origin, limit) => selectNearest(formatUnitVector(origin), limit),
    listInBox: prepareBoxQuery<Dealer>(database, "dealers", COLUMNS),
  };
}
