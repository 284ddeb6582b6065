import type { Passkey } from "@leeway/contract/passkeys";

export interface StoredPasskey extends Passkey {
  userId: string;
  /** In base64url. */
  credentialId: string;
  /** A COSE key. */
  publicKey: Uint8Array<ArrayBuffer>;
  signatureCount: number;
}

export interface StoredChallenge {
  challengeHash: string;
  /** The registering user, or null for a sign-in. */
  userId: string | null;
  expiresAt: string;
}

export interface PasskeyRepository {
  /** Oldest first. */
  list(userId: string): Promise<StoredPasskey[]>;
  findByCredentialId(credentialId: string): Promise<StoredPasskey | undefined>;
  /** Resolves to false if any user has registered the credential, or if this user has `maxCount` passkeys. */
  insert(passkey: StoredPasskey, maxCount: number): Promise<boolean>;
  recordUse(id: string, use: Pick<StoredPasskey, "signatureCount" | "lastUsedAt">): Promise<void>;
  /** Resolves to false unless the user has this id. */
  delete(userId: string, id: string): Promise<boolean>;
  insertChallenge(challenge: StoredChallenge): Promise<void>;
  /** Returns the deleted challenge to exactly one of several concurrent callers. */
  deleteChallenge(challengeHash: string): Promise<StoredChallenge | undefined>;
  deleteExpiredChallenges(now: string): Promise<void>;
}
