import type { ContactMessageRepository } from "@leeway/server/contact/repository";
import type { UserTable } from "./user-table";

export function createMemoryContactMessageRepository(_userTable: UserTable): ContactMessageRepository {
  return {};
}
