import type { ContactTopic } from "@leeway/contract/contact";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { users } from "../account/tables";
import { isoTimestamp } from "../database/columns";

export const contactMessages = pgTable(
  "contact_messages",
  {
    requestHash: text("request_hash").primaryKey(),
    userId: uuid("user_id")
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    topic: text().$type<ContactTopic>().notNull(),
    productId: uuid("product_id"),
    message: text().notNull(),
    sentAt: isoTimestamp("sent_at").notNull(),
  },
  (table) => [index().on(table.userId)],
);
