import { bigint, index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/tables";
import { bytea, isoTimestamp } from "../database/columns";

export const passkeys = pgTable(
  "passkeys",
  {
    id: uuid().primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    name: text().notNull(),
    credentialId: text("credential_id").notNull().unique(),
    publicKey: bytea("public_key").notNull(),
    signatureCount: bigint("signature_count", { mode: "number" }).notNull(),
    createdAt: isoTimestamp("created_at").notNull(),
    lastUsedAt: isoTimestamp("last_used_at"),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable("passkey_challenges", {
  challengeHash: text("challenge_hash").primaryKey(),
  userId: uuid("user_id").references(() => users.id, { onDelete: "cascade" }),
  expiresAt: isoTimestamp("expires_at").notNull(),
});
