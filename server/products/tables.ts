import type { Product } from "@leeway/contract/products";
import { sql } from "drizzle-orm";
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "../account/tables";
import { isoTimestamp } from "../database/columns";

export const products = pgTable(
  "products",
  {
    id: uuid().primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    model: text().notNull(),
    serial: text().notNull(),
    kind: text().$type<Product["kind"]>().notNull(),
    batteryCapacityKWh: doublePrecision("battery_capacity_kwh").notNull(),
    nominalKW: doublePrecision("nominal_kw").notNull(),
    moduleId: text("module_id"),
    controlFw: text("control_fw"),
    moduleFw: text("module_fw"),
    curveResetAt: isoTimestamp("curve_reset_at"),
    addedAt: isoTimestamp("added_at").notNull(),
    updatedAt: isoTimestamp("updated_at").notNull(),
    fieldUpdatedAt: jsonb("field_updated_at").$type<Record<string, string>>().notNull(),
    isDeleted: boolean("is_deleted").notNull(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex().on(table.userId, table.serial).where(sql`not ${table.isDeleted}`),
  ],
);
