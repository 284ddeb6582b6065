import type { Dealer } from "@leeway/contract/dealers";
import { getTableColumns } from "drizzle-orm";
import type { Database } from "../database/connection";
import { BOX_QUERY_LIMIT, DISTANCE_TO_BOX_CENTER, formatUnitVector, IS_IN_BOX } from "../geo/spatial-sql";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { DealerRepository } from "./repository";
import { dealers } from "./tables";

/** Plain SQL, because Drizzle's row mapping adds about a fifth to the CPU time of this query. */
const SELECT_NEAREST = {
  name: "select_nearest_dealers",
  text: "select id, name, lat, lon, phone, email, address from dealers order by unit_vector <-> $1::cube limit $2",
};

export function createPostgresDealerRepository(database: Database): DealerRepository {
  const { unitVector: _, ...dealerColumns } = getTableColumns(dealers);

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
    async listNearest(origin, limit) {
      const { rows } = await database.$client.query<Dealer>(SELECT_NEAREST, [
        formatUnitVector(origin),
        limit,
      ]);
      return rows;
    },
    listInBox: (box, limit) => selectInBox.execute({ ...box, limit }),
  };
}
