import type { PasskeyRepository, StoredChallenge, StoredPasskey } from "@leeway/server/passkeys/repository";
import type { UserTable } from "./user-table";

export function createMemoryPasskeyRepository(userTable: UserTable): PasskeyRepository {
  const passkeys = userTable.createDependentTable<StoredPasskey>();
  const challenges = userTable.createDependentTable<StoredChallenge>();

  function findPasskey(credentialId: string): StoredPasskey | undefined {
    return [...passkeys.values()].find((passkey) => passkey.credentialId === credentialId);
  }

  function listPasskeys(userId: string): StoredPasskey[] {
    return [...passkeys.values()].filter((passkey) => passkey.userId === userId);
  }

  return {
    list: async (userId) => listPasskeys(userId),
    findByCredentialId: async (credentialId) => findPasskey(credentialId),
    async insert(passkey, maxCount) {
      if (findPasskey(passkey.credentialId) || listPasskeys(passkey.userId).length >= maxCount) return false;
      passkeys.set(passkey.id, passkey);
      return true;
    },
    async recordUse(id, use) {
      const passkey = passkeys.get(id);
      if (passkey) passkeys.set(id, { ...passkey, ...use });
    },
    delete: async (userId, id) => passkeys.get(id)?.userId === userId && passkeys.delete(id),
    insertChallenge: async (challenge) => void challenges.set(challenge.challengeHash, challenge),
    async deleteChallenge(challengeHash) {
      const challenge = challenges.get(challengeHash);
      challenges.delete(challengeHash);
      return challenge;
    },
    async deleteExpiredChallenges(now) {
      for (const [challengeHash, { expiresAt }] of challenges)
        if (expiresAt < now) challenges.delete(challengeHash);
    },
  };
}
