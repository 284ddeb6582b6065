export interface StoredSignInCode {
  email: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: string;
}

export interface SignInCodeRepository {
  /** Replaces the address's earlier code. */
  save(code: StoredSignInCode): Promise<void>;
  /** Increments `attemptCount` atomically and returns the updated code. */
  countAttempt(email: string): Promise<StoredSignInCode | undefined>;
  /** Resolves to true for exactly one of several concurrent callers. */
  delete(email: string, codeHash: string): Promise<boolean>;
  deleteExpired(now: string): Promise<void>;
}

export interface StoredSession {
  tokenHash: string;
  userId: string;
  lastUsedAt: string;
}

export interface SessionRepository {
  insert(session: StoredSession): Promise<void>;
  find(tokenHash: string): Promise<StoredSession | undefined>;
  setLastUsedAt(tokenHash: string, lastUsedAt: string): Promise<void>;
  delete(tokenHash: string): Promise<void>;
  deleteUnusedSince(timestamp: string): Promise<void>;
}
