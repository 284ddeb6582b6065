import type { Coordinate } from "@leeway/contract/fields";
import { type Placeholder, sql } from "drizzle-orm";
import { customType, doublePrecision } from "drizzle-orm/pg-core";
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

/** With a GiST index on this expression, `IS_IN_BOX` and `DISTANCE_TO_BOX_CENTER` use it. */
export const MAP_POINT = sql`point(lon, lat)`;

const BOX = sql`box(point(${sql.placeholder("west")}, ${sql.placeholder("south")}), point(${sql.placeholder("east")}, ${sql.placeholder("north")}))`;

/** Both take the fields of a `BoundingBox` as placeholders. */
export const IS_IN_BOX = sql`${MAP_POINT} <@ ${BOX}`;
export const DISTANCE_TO_BOX_CENTER = sql`${MAP_POINT} <-> center(${BOX})`;

/**
 * The placeholder `limit` for a box query. The planner assumes that every box holds 0.1 % of the rows, and with
 * a known limit it would sort them all. The subquery hides the limit, so the index supplies the order.
 * Drizzle accepts SQL as a limit, although its types do not say so.
 */
export const BOX_QUERY_LIMIT = sql`(select ${sql.placeholder("limit")}::int)` as unknown as Placeholder;
