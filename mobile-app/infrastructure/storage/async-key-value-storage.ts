import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/domain/ports/key-value-storage";

export function createAsyncKeyValueStorage(): KeyValueStorage {
  return {
    async readEntries(prefix) {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const entries = await AsyncStorage.multiGet(keys);
      return entries.flatMap(([key, value]) => (value === null ? [] : [[key, value]]));
    },
    writeEntries: (entries) => AsyncStorage.multiSet(entries),
    deleteKeys: (keys) => AsyncStorage.multiRemove(keys),
  };
}
