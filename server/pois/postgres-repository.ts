import { getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { BOX_QUERY_LIMIT, DISTANCE_TO_BOX_CENTER, IS_IN_BOX } from "../geo/spatial-sql";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { PoiRepository } from "./repository";
import { pois } from "./tables";

export function createPostgresPoiRepository(database: Database): PoiRepository {
  const selectInBox = database
    .select({ ...getTableColumns(pois), dealerId: sql<null>`null` })
    .from(pois)
    .where(IS_IN_BOX)
    .orderBy(DISTANCE_TO_BOX_CENTER)
    .limit(BOX_QUERY_LIMIT)
    .prepare("select_pois_in_box");

  return {
    ...createPostgresImportTarget(database, [{ table: pois, idColumn: pois.id, buildRows: (poi) => poi }]),
    listInBox: (box, limit) => selectInBox.execute({ ...box, limit }),
  };
}
