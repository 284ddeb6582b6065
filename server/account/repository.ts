import type { User } from "@leeway/contract/account";
import type { PatchableRecord } from "../field-patch";

export type StoredUser = Omit<User, "preferredDealerId"> & PatchableRecord;

export interface UserRepository {
  find(id: string): Promise<StoredUser | undefined>;
  /** Returns the user with the same e-mail address if there is one. */
  insertIfAbsent(user: StoredUser): Promise<StoredUser>;
  /** Reads, changes and writes atomically. */
  update(id: string, change: (user: StoredUser) => StoredUser): Promise<StoredUser | undefined>;
  /** Deletes the user and every row that belongs to the user or the address, in one transaction. */
  delete(id: string): Promise<void>;
}
