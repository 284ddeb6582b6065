import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/domain/ports/key-value-storage";

/** `multiGet` takes quadratic time in its key count, because it deduplicates them with `indexOf`. */
const READ_BATCH_SIZE = 250;

export function createAsyncKeyValueStorage(): KeyValueStorage {
  return {
    async readEntries(prefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries: [string, string][] = [];
      for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
        for (const [key, value] of await AsyncStorage.multiGet(keys.slice(index, index + READ_BATCH_SIZE))) {
          if (value !== null) entries.push([key, value]);
        }
      }
      return entries;
    },
    writeEntries: (entries) => AsyncStorage.multiSet(entries),
    deleteKeys: (keys) => AsyncStorage.multiRemove(keys),
  };
}
