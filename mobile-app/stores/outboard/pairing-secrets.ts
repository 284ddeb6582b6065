import * as z from "zod";
import type { SecretStorage } from "@/domain/ports/secret-storage";
import type { StorageScope } from "@/stores/storage/storage-scope";

const INDEX_NAME = "pairing-secret-ids";

function getSecretKey(productId: string): string {
  return `pairing.${productId}`;
}

/**
 * The pairing secrets, by product id. The iOS keychain outlives a reinstallation and cannot be listed, so the ids are
 * indexed both there and in `phoneStorage`. A secret that only the keychain's index has is deleted at launch.
 */
export function createPairingSecrets(secrets: SecretStorage, phoneStorage: StorageScope): SecretStorage {
  const index = phoneStorage.createValue<string[]>(INDEX_NAME, z.string().array(), []);
  const listOtherIds = (productId: string): string[] => index.getState().filter((id) => id !== productId);

  function writeIndex(productIds: string[]): Promise<void> {
    if (productIds.length === 0) {
      index.reset();
      return secrets.delete(INDEX_NAME);
    }
    index.set(productIds);
    return secrets.write(INDEX_NAME, productIds.join(" "));
  }

  async function deleteOrphanedSecrets(): Promise<void> {
    const keychainIds = (await secrets.read(INDEX_NAME))?.split(" ") ?? [];
    if (phoneStorage.getState().unreadableKeys.includes(INDEX_NAME)) return index.set(keychainIds);
    const orphanedIds = keychainIds.filter((id) => !index.getState().includes(id));
    for (const id of orphanedIds) await secrets.delete(getSecretKey(id));
    if (orphanedIds.length > 0) await writeIndex(index.getState());
  }

  // After a failure the keychain's index is unchanged, so the next launch tries again.
  phoneStorage.subscribe(() => void deleteOrphanedSecrets().catch(() => {}));

  return {
    read: (productId) => secrets.read(getSecretKey(productId)),
    async write(productId, secret) {
      await writeIndex([...listOtherIds(productId), productId]);
      await secrets.write(getSecretKey(productId), secret);
    },
    async delete(productId) {
      await secrets.delete(getSecretKey(productId));
      await writeIndex(listOtherIds(productId));
    },
  };
}
