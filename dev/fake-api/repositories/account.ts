import type { UserRepository } from "@leeway/server/account/repository";
import type { UserTable } from "./user-table";

export function createMemoryUserRepository({ users, deleteUser }: UserTable): UserRepository {
  return {
    find: async (id) => users.get(id),
    async insertIfAbsent(user) {
      const storedUser = [...users.values()].find(({ email }) => email === user.email) ?? user;
      users.set(storedUser.id, storedUser);
      return storedUser;
    },
    async update(id, change) {
      const user = users.get(id);
      if (user) users.set(id, change(user));
      return users.get(id);
    },
    delete: async (id) => deleteUser(id),
  };
}
