import { beforeEach, expect, it, vi } from "vitest";
import { launchConnectedPhone } from "../../../../dev/testing/connected-phone";
import { launchPhone } from "../../../../dev/testing/test-phone";

const OUTBOARD_KEY_PATTERN = /\/(alarm-events|last-readings|pairings)\/|^keychain\/pairing/;

async function listOutboardKeys({ stores, storage }) {
  await vi.advanceTimersByTimeAsync(1);
  await stores.writeQueue.flush();
  return [...storage.entries.keys()].filter((key) => OUTBOARD_KEY_PATTERN.test(key));
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("deletes a product's alarms, last reading and pairing with it", async () => {
  const phone = await launchConnectedPhone({ alm: ["B12"] });
  phone.system.setOnline(false);

  phone.stores.products.remove(phone.outboard.id);

  expect(await listOutboardKeys(phone)).toEqual([]);
});

it("deletes the data of a product that another phone has deleted", async () => {
  const phone = await launchConnectedPhone({ alm: ["B12"] });
  const otherPhone = await launchPhone({ server: phone.server });
  await otherPhone.signIn();
  otherPhone.stores.products.remove(phone.outboard.id);
  await otherPhone.stores.sync.synchronize();

  await phone.stores.sync.synchronize();

  expect(await listOutboardKeys(phone)).toEqual([]);
});

it("keeps a product's data across sign-out and sign-in", async () => {
  const phone = await launchConnectedPhone({ alm: ["B12"] });
  const keysBefore = await listOutboardKeys(phone);

  await phone.stores.session.signOut();
  await phone.signIn();

  expect(await listOutboardKeys(phone)).toEqual(keysBefore);
});

it("deletes pairing secrets that the keychain kept from an earlier installation", async () => {
  const { storage } = await launchConnectedPhone();
  const keychainEntries = [...storage.entries].filter(([key]) => key.startsWith("keychain/"));

  const reinstalledPhone = await launchPhone({ storedEntries: new Map(keychainEntries) });

  expect(await listOutboardKeys(reinstalledPhone)).toEqual([]);
});

it("keeps pairing secrets when the phone's index of them is corrupt", async () => {
  const phone = await launchConnectedPhone();
  phone.storage.entries.set("phone/pairing-secret-ids", "{");

  const { stores } = await (await phone.restart()).restart();

  expect(await stores.pairings.readCredentials(phone.outboard.id)).not.toBeNull();
});
