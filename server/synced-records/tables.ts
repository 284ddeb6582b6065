import { bigint, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/tables";
import { isoTimestamp } from "../database/columns";

export const syncedRecords = pgTable(
  "synced_records",
  {
    collection: text().notNull(),
    id: uuid().notNull(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    updatedAt: isoTimestamp("updated_at").notNull(),
    // Text rather than jsonb, because lists return it without parsing.
    json: text(),
    revision: bigint({ mode: "number" }).notNull().default(1),
  },
  (table) => [
    primaryKey({ columns: [table.collection, table.id] }),
    index().on(table.userId, table.collection, table.revision),
  ],
);
