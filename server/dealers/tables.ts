import { index, pgTable, text } from "drizzle-orm/pg-core";
import { COORDINATE_COLUMNS, MAP_POINT, UNIT_VECTOR_COLUMN } from "../geo/spatial-sql";

export const dealers = pgTable(
  "dealers",
  {
    id: text().primaryKey(),
    name: text().notNull(),
    ...COORDINATE_COLUMNS,
    phone: text().notNull(),
    email: text().notNull(),
    address: text().notNull(),
    ...UNIT_VECTOR_COLUMN,
  },
  (table) => [
    index().using("gist", table.unitVector),
    index("dealers_map_point_index").using("gist", MAP_POINT),
  ],
);
