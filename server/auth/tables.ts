import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/tables";
import { isoTimestamp } from "../database/columns";

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text("code_hash").notNull(),
  attemptCount: integer("attempt_count").notNull(),
  expiresAt: isoTimestamp("expires_at").notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    lastUsedAt: isoTimestamp("last_used_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);
