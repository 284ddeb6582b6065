import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { RequestError } from "@/domain/api/request-error";
import { launchPhone, type TestPhone } from "../../../../dev/testing/test-phone";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** An owner under way, with a pairing secret, an alarm, a draft and a firmware image. */
async function launchOwnerPhone() {
  const phone = await launchPhone({ permissions: { location: "granted" } });
  await phone.signIn();
  await phone.addPairedOutboard();
  phone.simulator.overrideFrame({ thr: 42, kw: 2, sog: 5, alm: ["B12"] });
  phone.stores.contact.edit({ message: "A private question" });
  await phone.ports.files.writeText(
    `${phone.stores.userStorage.getState().namespace}/firmware/image.bin`,
    "",
  );
  await vi.advanceTimersByTimeAsync(40_000);
  return phone;
}

/** Every storage key, keychain key and file path, except those of the public manual. */
async function listUserData({ stores, storage, device }: TestPhone) {
  await stores.writeQueue.flush();
  const names = [...storage.entries.keys(), ...device.fileContents.keys()];
  return names.filter((name) => !/^(phone\/)?content/.test(name));
}

it("leaves nothing in storage, the keychain or the files", async () => {
  const phone = await launchOwnerPhone();

  await phone.stores.accountDeletion.deleteAccount();
  await vi.advanceTimersByTimeAsync(60_000);

  expect(await listUserData(phone)).toEqual([]);
});

it("deletes the account on the server", async () => {
  const { stores, server } = await launchOwnerPhone();

  await stores.accountDeletion.deleteAccount();

  expect(await server.readAsUser("/products")).toEqual([]);
});

it("makes the connected module forget this phone", async () => {
  const { stores, simulator } = await launchOwnerPhone();

  await stores.accountDeletion.deleteAccount();

  expect(simulator.getPairingCount()).toBe(0);
});

it("clears the phone when the module is out of range", async () => {
  const phone = await launchOwnerPhone();
  phone.simulator.setInRange(false);

  await phone.stores.accountDeletion.deleteAccount();

  expect(await listUserData(phone)).toEqual([]);
});

it("keeps another user's data on the same phone", async () => {
  const phone = await launchPhone();
  await phone.signIn("other@example.com");
  phone.stores.contact.edit({ message: "Another draft" });
  await phone.stores.session.signOut();
  await phone.signIn();

  await phone.stores.accountDeletion.deleteAccount();

  await phone.signIn("other@example.com");
  expect(phone.stores.contact.getState().message).toBe("Another draft");
});

it("deletes nothing when the server fails", async () => {
  const phone = await launchOwnerPhone();
  const expectedData = await listUserData(phone);
  phone.server.switches.isFailing = true;

  await expect(phone.stores.accountDeletion.deleteAccount()).rejects.toThrow();

  expect(await listUserData(phone)).toEqual(expectedData);
  expect(phone.simulator.getPairingCount()).toBe(1);
});

it("finishes at the next launch when the app is killed after the server's response", async () => {
  const phone = await launchOwnerPhone();
  vi.spyOn(phone.ports.moduleLink, "revokeThisPhone").mockReturnValue(new Promise(() => {}));
  void phone.stores.accountDeletion.deleteAccount();
  await vi.advanceTimersByTimeAsync(100);

  const restartedPhone = await phone.restart();
  await vi.advanceTimersByTimeAsync(30_000);

  expect(await listUserData(restartedPhone)).toEqual([]);
});

it("deletes the files at the next launch when the first attempt fails", async () => {
  const phone = await launchOwnerPhone();
  vi.spyOn(phone.ports.files, "delete").mockRejectedValue(new Error("directory is busy"));
  await phone.stores.accountDeletion.deleteAccount();

  const restartedPhone = await phone.restart();
  await vi.advanceTimersByTimeAsync(100);

  expect(await listUserData(restartedPhone)).toEqual([]);
});

/** Fails one deletion with a network error, after or before the server has handled it. */
async function failDeletion({ ports, stores }: TestPhone, { isDelivered }: { isDelivered: boolean }) {
  const { send } = ports.apiClient;
  const spy = vi.spyOn(ports.apiClient, "send").mockImplementation(async (request) => {
    if (request.method !== "DELETE") return send(request);
    if (isDelivered) await send(request);
    throw new RequestError({ kind: "offline" });
  });
  await expect(stores.accountDeletion.deleteAccount()).rejects.toThrow();
  spy.mockRestore();
}

async function expireSession({ server, stores }: TestPhone) {
  server.switches.isUnauthorized = true;
  await stores.sync.synchronize();
  await vi.advanceTimersByTimeAsync(1_000);
}

describe("when the response is lost", () => {
  it("clears the phone at the retry", async () => {
    const phone = await launchOwnerPhone();
    await failDeletion(phone, { isDelivered: true });

    await phone.stores.accountDeletion.deleteAccount();

    expect(await listUserData(phone)).toEqual([]);
  });

  it("clears the phone at the first request after a restart", async () => {
    const phone = await launchOwnerPhone();
    await failDeletion(phone, { isDelivered: true });

    const restartedPhone = await phone.restart();
    await vi.advanceTimersByTimeAsync(30_000);

    expect(await listUserData(restartedPhone)).toEqual([]);
  });
});

describe("when the account still exists", () => {
  it("keeps the data if the session had expired before the deletion", async () => {
    const { server, stores } = await launchOwnerPhone();
    server.switches.isUnauthorized = true;

    await expect(stores.accountDeletion.deleteAccount()).rejects.toThrow();

    expect(stores.contact.getState().message).toBe("A private question");
  });

  it("keeps the data at a 401 that follows a successful synchronization", async () => {
    const phone = await launchOwnerPhone();
    await failDeletion(phone, { isDelivered: false });
    await vi.advanceTimersByTimeAsync(60_000);
    await phone.stores.sync.synchronize();

    await expireSession(phone);

    expect(phone.stores.contact.getState().message).toBe("A private question");
  });

  it("keeps the data at an expiry a year after an undelivered request", async () => {
    const phone = await launchOwnerPhone();
    await failDeletion(phone, { isDelivered: false });
    vi.setSystemTime(Date.now() + 366 * 86_400_000);

    await expireSession(phone);

    expect(phone.stores.contact.getState().message).toBe("A private question");
  });
});
