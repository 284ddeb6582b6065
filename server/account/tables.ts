import type { UnitSystem } from "@leeway/contract/account";
import type { Dealer } from "@leeway/contract/dealers";
import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { isoTimestamp } from "../database/columns";

export const users = pgTable("users", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text("display_name").notNull(),
  units: text().$type<UnitSystem>().notNull(),
  preferredDealer: jsonb("preferred_dealer").$type<Dealer>(),
  createdAt: isoTimestamp("created_at").notNull(),
  updatedAt: isoTimestamp("updated_at").notNull(),
  fieldUpdatedAt: jsonb("field_updated_at").$type<Record<string, string>>().notNull(),
});
