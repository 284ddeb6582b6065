import type { StoredUser } from "@leeway/server/account/repository";

/** The users, and the equivalent of `ON DELETE CASCADE` for the other in-memory tables. */
export interface UserTable {
  users: Map<string, StoredUser>;
  /** Returns an empty table whose rows are deleted with the user that they name. */
  createDependentTable<Row extends DependentRow>(): Map<string, Row>;
  deleteUser(id: string): void;
}

interface DependentRow {
  userId?: string | null;
  email?: string;
}

export function createUserTable(): UserTable {
  const users = new Map<string, StoredUser>();
  const dependentTables: Map<string, DependentRow>[] = [];
  return {
    users,
    createDependentTable<Row extends DependentRow>() {
      const table = new Map<string, Row>();
      dependentTables.push(table);
      return table;
    },
    deleteUser(id) {
      const user = users.get(id);
      if (!user) return;
      users.delete(id);
      for (const table of dependentTables) {
        for (const [key, row] of table) if (row.userId === id || row.email === user.email) table.delete(key);
      }
    },
  };
}
