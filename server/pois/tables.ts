import type { PoiKind } from "@leeway/contract/pois";
import { boolean, index, pgTable, text } from "drizzle-orm/pg-core";
import { COORDINATE_COLUMNS, MAP_POINT } from "../geo/spatial-sql";

export const pois = pgTable(
  "pois",
  {
    id: text().primaryKey(),
    kind: text().$type<PoiKind>().notNull(),
    name: text().notNull(),
    ...COORDINATE_COLUMNS,
    address: text().notNull(),
    phone: text().notNull(),
    website: text().notNull(),
    openingHours: text("opening_hours").notNull(),
    cuisine: text().notNull(),
    hasFee: boolean("has_fee"),
  },
  () => [index("pois_map_point_index").using("gist", MAP_POINT)],
);
