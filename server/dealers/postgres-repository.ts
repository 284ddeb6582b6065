import { getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import {
  BOX_QUERY_LIMIT,
  buildChordLengthSql,
  DISTANCE_TO_BOX_CENTER,
  formatUnitVector,
  IS_IN_BOX,
} from "../geo/spatial-sql";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { DealerRepository } from "./repository";
import { dealers } from "./tables";

export function createPostgresDealerRepository(database: Database): DealerRepository {
  const { unitVector, ...dealerColumns } = getTableColumns(dealers);

  const selectNearest = database
    .select(dealerColumns)
    .from(dealers)
    .orderBy(buildChordLengthSql(unitVector))
    .limit(sql.placeholder("limit"))
    .prepare("select_nearest_dealers");

  const selectInBox = database
    .select(dealerColumns)
    .from(dealers)
    .where(IS_IN_BOX)
    .orderBy(DISTANCE_TO_BOX_CENTER)
    .limit(BOX_QUERY_LIMIT)
    .prepare("select_dealers_in_box");

  return {
    ...createPostgresImportTarget(database, [
      { table: dealers, idColumn: dealers.id, buildRows: (dealer) => dealer },
    ]),
    listNearest: (origin, limit) => selectNearest.execute({ origin: formatUnitVector(origin), limit }),
    listInBox: (box, limit) => selectInBox.execute({ ...box, limit }),
  };
}
