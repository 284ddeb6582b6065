import * as SecureStore from "expo-secure-store";
import type { SecretStorage } from "@/domain/ports/secret-storage";

// With the default accessibility, reads fail while the phone is locked in a pocket.
const OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export function createSecureSecretStorage(): SecretStorage {
  return {
    read: (key) => SecureStore.getItemAsync(key, OPTIONS),
    write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
    delete: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
  };
}
