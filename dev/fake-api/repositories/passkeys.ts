import type { PasskeyRepository } from "@leeway/server/passkeys/repository";
import type { UserTable } from "./user-table";

export function createMemoryPasskeyRepository(_userTable: UserTable): PasskeyRepository {
  return {};
}
