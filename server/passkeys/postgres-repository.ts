import { and, eq, lt } from "drizzle-orm";
import { lockUser } from "../account/lock-user";
import type { Database } from "../database/connection";
import { runTransaction } from "../database/transaction";
import type { PasskeyRepository } from "./repository";
import { passkeyChallenges, passkeys } from "./tables";

export function createPostgresPasskeyRepository(database: Database): PasskeyRepository {
  return {
    list: (userId) =>
      database.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt),
    async findByCredentialId(credentialId) {
      const [passkey] = await database.select().from(passkeys).where(eq(passkeys.credentialId, credentialId));
      return passkey;
    },
    insert: (passkey, maxCount) =>
      runTransaction(database, async (transaction) => {
        await lockUser(transaction, passkey.userId);
        if ((await transaction.$count(passkeys, eq(passkeys.userId, passkey.userId))) >= maxCount)
          return false;
        const { rowCount } = await transaction.insert(passkeys).values(passkey).onConflictDoNothing();
        return rowCount === 1;
      }),
    async recordUse(id, use) {
      await database.update(passkeys).set(use).where(eq(passkeys.id, id));
    },
    async delete(userId, id) {
      const { rowCount } = await database
        .delete(passkeys)
        .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)));
      return rowCount === 1;
    },
    async insertChallenge(challenge) {
      await database.insert(passkeyChallenges).values(challenge);
    },
    async deleteChallenge(challengeHash) {
      const [challenge] = await database
        .delete(passkeyChallenges)
        .where(eq(passkeyChallenges.challengeHash, challengeHash))
        .returning();
      return challenge;
    },
    async deleteExpiredChallenges(now) {
      await database.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, now));
    },
  };
}
