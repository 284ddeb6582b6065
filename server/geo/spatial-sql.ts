import type { Coordinate } from "@leeway/contract/fields";
import { sql } from "drizzle-orm";
import { customType, doublePrecision } from "drizzle-orm/pg-core";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import type { BoundingBox } from "./bounding-box";
import { getUnitVector } from "./sphere";

const cube = customType<{ data: string }>({ dataType: () => "cube" });

export const COORDINATE_COLUMNS = { lat: doublePrecision().notNull(), lon: doublePrecision().notNull() };

/** With a GiST index, `<->` on this column orders rows by great-circle distance. */
export const UNIT_VECTOR_COLUMN = {
  unitVector: cube("unit_vector").generatedAlwaysAs(
    sql`cube(array[cosd(lat) * cosd(lon), cosd(lat) * sind(lon), sind(lat)])`,
  ),
};

export function formatUnitVector(coordinate: Coordinate): string {
  return `(${getUnitVector(coordinate).join(",")})`;
}

/** `prepareBoxQuery` needs a GiST index on this expression. */
export const MAP_POINT = sql`point(lon, lat)`;

/** Selects the rows inside a box, nearest to its centre first. */
export function prepareBoxQuery<Row extends Coordinate>(
  database: Database,
  tableName: string,
  columns: string,
): (box: BoundingBox, limit: number) => Promise<Row[]> {
  const box = "box(point($1, $2), point($3, $4))";
  // The planner assumes that every box holds 0.1 % of the rows, and with a known limit it would sort them all.
  // The subquery hides the limit, so the index supplies the order.
  const selectRows = prepareQuery<Row>(
    database,
    `select_${tableName}_in_box`,
    `select ${columns} from ${tableName} where point(lon, lat) <@ ${box}
     order by point(lon, lat) <-> center(${box}) limit (select $5::int)`,
  );
  return ({ west, south, east, north }, limit) => selectRows(west, south, east, north, limit);
}
