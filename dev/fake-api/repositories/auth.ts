import type {
  SessionRepository,
  SignInCodeRepository,
  StoredSession,
  StoredSignInCode,
} from "@leeway/server/auth/repository";
import type { UserTable } from "./user-table";

export function createMemorySignInCodeRepository(userTable: UserTable): SignInCodeRepository {
  const codes = userTable.createDependentTable<StoredSignInCode>();
  return {
    save: async (code) => void codes.set(code.email, code),
    async countAttempt(email) {
      const code = codes.get(email);
      if (code) codes.set(email, { ...code, attemptCount: code.attemptCount + 1 });
      return codes.get(email);
    },
    delete: async (email, codeHash) => codes.get(email)?.codeHash === codeHash && codes.delete(email),
    async deleteExpired(now) {
      for (const code of codes.values()) if (code.expiresAt < now) codes.delete(code.email);
    },
  };
}

export function createMemorySessionRepository(userTable: UserTable): SessionRepository {
  const sessions = userTable.createDependentTable<StoredSession>();
  return {
    insert: async (session) => void sessions.set(session.tokenHash, session),
    find: async (tokenHash) => sessions.get(tokenHash),
    async setLastUsedAt(tokenHash, lastUsedAt) {
      const session = sessions.get(tokenHash);
      if (session) sessions.set(tokenHash, { ...session, lastUsedAt });
    },
    delete: async (tokenHash) => void sessions.delete(tokenHash),
    async deleteUnusedSince(timestamp) {
      for (const [tokenHash, { lastUsedAt }] of sessions)
        if (lastUsedAt < timestamp) sessions.delete(tokenHash);
    },
  };
}
