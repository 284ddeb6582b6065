import type { ForecastStep } from "@leeway/contract/weather";
import { index, json, pgTable, text } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../database/columns";
import { COORDINATE_COLUMNS, UNIT_VECTOR_COLUMN } from "../geo/spatial-sql";

export const forecasts = pgTable(
  "forecasts",
  {
    id: text().primaryKey(),
    ...COORDINATE_COLUMNS,
    steps: json().$type<ForecastStep[]>().notNull(),
    expiresAt: isoTimestamp("expires_at").notNull(),
    ...UNIT_VECTOR_COLUMN,
  },
  (table) => [index().using("gist", table.unitVector)],
);
