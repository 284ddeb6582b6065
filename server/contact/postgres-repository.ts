import { eq } from "drizzle-orm";
import type { Database } from "../database/connection";
import type { ContactMessageRepository } from "./repository";
import { contactMessages } from "./tables";

export function createPostgresContactMessageRepository(database: Database): ContactMessageRepository {
  return {
    has: async (requestHash) =>
      (await database.$count(contactMessages, eq(contactMessages.requestHash, requestHash))) > 0,
    async insertIfAbsent(message) {
      await database.insert(contactMessages).values(message).onConflictDoNothing();
    },
  };
}
