import type { Dealer } from "@leeway/contract/dealers";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import { formatUnitVector, prepareBoxQuery } from "../geo/spatial-sql";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { DealerRepository } from "./repository";
import { dealers } from "./tables";

const COLUMNS = "id, name, lat, lon, phone, email, address";

export function createPostgresDealerRepository(database: Database): DealerRepository {
  const selectNearest = prepareQuery<Dealer>(
    database,
    "select_nearest_dealers",
    `select ${COLUMNS} from dealers order by unit_vector <-> $1::cube limit $2`,
  );

  const selectInBox = prepareBoxQuery<Dealer>(database, "dealers", COLUMNS);

  return {
    ...createPostgresImportTarget(database, [
      { table: dealers, idColumn: dealers.id, buildRows: (dealer) => dealer },
    ]),
    listNearest: (origin, limit) => selectNearest(formatUnitVector(origin), limit),
    listInBox: selectInBox,
  };
}
