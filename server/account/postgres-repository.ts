import { eq } from "drizzle-orm";
import { signInCodes } from "../auth/tables";
import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import type { UserRepository } from "./repository";
import { users } from "./tables";

export function createPostgresUserRepository(database: Database): UserRepository {
  return {
    async find(id) {
      const [user] = await database.select().from(users).where(eq(users.id, id));
      return user;
    },
    async insertIfAbsent(user) {
      // Unlike "do nothing", this no-op update returns the existing row.
      const [stored = user] = await database
        .insert(users)
        .values(user)
        .onConflictDoUpdate({ target: users.email, set: { email: user.email } })
        .returning();
      return stored;
    },
    update: (id, change) =>
      runTransaction(database, async (transaction) => {
        const [user] = await transaction.select().from(users).where(eq(users.id, id)).for("no key update");
        if (!user) return undefined;
        const changedUser = change(user);
        await transaction.update(users).set(changedUser).where(eq(users.id, id));
        return changedUser;
      }),
    delete: (id) =>
      runTransaction(database, async (transaction) => {
        // Every table with a user_id cascades from this row.
        const [user] = await transaction.delete(users).where(eq(users.id, id)).returning();
        if (user) await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
      }),
  };
}
