import * as SecureStore from "expo-secure-store";
import { createAsyncKeyValueStorage } from "@/infrastructure/storage/async-key-value-storage";
import { createSecureSecretStorage } from "@/infrastructure/storage/secure-secret-storage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-secure-store", () => ({ AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1, setItemAsync: jest.fn() }));

it("reads only the entries under a prefix", async () => {
  const storage = createAsyncKeyValueStorage();
  await storage.writeEntries([
    ["guest/a", "1"],
    ["user-1/a", "2"],
  ]);

  expect(await storage.readEntries("guest/")).toEqual([["guest/a", "1"]]);
});

it("reads more entries than one batch holds", async () => {
  const storage = createAsyncKeyValueStorage();
  const entries = Array.from({ length: 600 }, (_, index): [string, string] => [
    `user-2/${index}`,
    `${index}`,
  ]);
  await storage.writeEntries(entries);

  expect(await storage.readEntries("user-2/")).toEqual(entries);
});

it("stores a secret so that it is readable while the phone is locked", async () => {
  await createSecureSecretStorage().write("session.token", "secret");

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session.token", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
