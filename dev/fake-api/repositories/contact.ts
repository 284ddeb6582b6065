import type { ContactMessageRepository, StoredContactMessage } from "@leeway/server/contact/repository";
import type { UserTable } from "./user-table";

export function createMemoryContactMessageRepository(userTable: UserTable): ContactMessageRepository {
  const messages = userTable.createDependentTable<StoredContactMessage>();
  return {
    has: async (requestHash) => messages.has(requestHash),
    async insertIfAbsent(message) {
      if (!messages.has(message.requestHash)) messages.set(message.requestHash, message);
    },
  };
}
