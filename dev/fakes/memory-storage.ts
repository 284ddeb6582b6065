import type { KeyValueStorage } from "@/domain/ports/key-value-storage";
import type { SecretStorage } from "@/domain/ports/secret-storage";

export interface MemoryStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Makes writes fail. */
  isFull: boolean;
}

export function createMemoryStorage(entries: Map<string, string> = new Map()): MemoryStorage {
  const storage: MemoryStorage = {
    entries,
    isFull: false,
    readEntries: async (prefix) => [...entries].filter(([key]) => key.startsWith(prefix)),
    async writeEntries(newEntries) {
      if (storage.isFull) throw new Error("storage.isFull is true");
      for (const [key, value] of newEntries) entries.set(key, value);
    },
    async deleteKeys(keys) {
      for (const key of keys) entries.delete(key);
    },
  };
  return storage;
}

/** Keeps secrets unprotected in `storage`, in place of the keychain. */
export function createFakeSecretStorage(storage: KeyValueStorage): SecretStorage {
  const getKey = (key: string): string => `keychain/${key}`;
  return {
    read: async (key) => new Map(await storage.readEntries(getKey(key))).get(getKey(key)) ?? null,
    write: (key, value) => storage.writeEntries([[getKey(key), value]]),
    delete: (key) => storage.deleteKeys([getKey(key)]),
  };
}
