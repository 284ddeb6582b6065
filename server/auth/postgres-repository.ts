import { and, eq, lt, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { prepareQuery } from "../database/prepared-query";
import type { SessionRepository, SignInCodeRepository, StoredSession } from "./repository";
import { sessions, signInCodes } from "./tables";

/** `to_json` returns the timestamp in ISO 8601. */
export const SELECT_SESSION = `
  select token_hash as "tokenHash", user_id as "userId", to_json(last_used_at) as "lastUsedAt"
  from sessions where token_hash = $1`;

export function createPostgresSignInCodeRepository(database: Database): SignInCodeRepository {
  return {
    async save(code) {
      await database
        .insert(signInCodes)
        .values(code)
        .onConflictDoUpdate({ target: signInCodes.email, set: code });
    },
    async countAttempt(email) {
      const [code] = await database
        .update(signInCodes)
        .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
        .where(eq(signInCodes.email, email))
        .returning();
      return code;
    },
    async delete(email, codeHash) {
      const { rowCount } = await database
        .delete(signInCodes)
        .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
      return rowCount === 1;
    },
    async deleteExpired(now) {
      await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
    },
  };
}

export function createPostgresSessionRepository(database: Database): SessionRepository {
  const selectSession = prepareQuery<StoredSession>(database, "select_session", SELECT_SESSION);

  return {
    async insert(session) {
      await database.insert(sessions).values(session);
    },
    async find(tokenHash) {
      const [session] = await selectSession(tokenHash);
      return session;
    },
    async setLastUsedAt(tokenHash, lastUsedAt) {
      await database.update(sessions).set({ lastUsedAt }).where(eq(sessions.tokenHash, tokenHash));
    },
    async delete(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteUnusedSince(timestamp) {
      await database.delete(sessions).where(lt(sessions.lastUsedAt, timestamp));
    },
  };
}
