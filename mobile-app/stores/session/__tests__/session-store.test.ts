import { beforeEach, expect, it, vi } from "vitest";
import { launchPhone } from "../../../../dev/testing/test-phone";

const listSerials = ({ stores }) => [...stores.products.getState().values()].map(({ serial }) => serial);

async function launchWithProduct() {
  const phone = await launchPhone();
  await phone.signIn();
  phone.stores.products.add("Leeway 6", "AB12CD34");
  await phone.stores.sync.synchronize();
  return phone;
}

async function requestAccount({ server }, token) {
  return server.fetch("http://localhost/account", { headers: { authorization: `Bearer ${token}` } });
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("revokes the session on the server at sign-out", async () => {
  const phone = await launchWithProduct();
  const token = await phone.ports.secrets.read("session.token");

  await phone.stores.session.signOut();
  await vi.advanceTimersByTimeAsync(1);

  expect((await requestAccount(phone, token)).status).toBe(401);
});

it("revokes the session later after signing out offline", async () => {
  const phone = await launchWithProduct();
  const token = await phone.ports.secrets.read("session.token");
  phone.system.setOnline(false);
  await phone.stores.session.signOut();

  await phone.restart({ isOnline: true });
  await vi.advanceTimersByTimeAsync(1);

  expect((await requestAccount(phone, token)).status).toBe(401);
});

it("removes synced data from the phone at sign-out", async () => {
  const { stores, storage } = await launchWithProduct();

  await stores.session.signOut();
  await stores.writeQueue.flush();

  expect([...storage.entries.values()].join()).not.toMatch(/AB12CD34|owner@example/);
});

it("stays signed out after a sign-out on a full disk and a restart", async () => {
  const phone = await launchWithProduct();
  phone.storage.isFull = true;
  phone.stores.account.update({ units: "nautical" });
  await phone.stores.session.signOut();

  const restartedPhone = await phone.restart();

  expect(restartedPhone.stores.session.getState().status).toBe("signedOut");
  expect(listSerials(restartedPhone)).toEqual([]);
});

it("sends a write that was pending at sign-out after the next sign-in", async () => {
  const phone = await launchWithProduct();
  phone.system.setOnline(false);
  phone.stores.products.add("Leeway 3", "PENDING1");
  await phone.stores.session.signOut();
  phone.system.setOnline(true);

  await phone.signIn();

  expect(await phone.server.readAsUser("/products")).toMatchObject([
    { serial: "AB12CD34" },
    { serial: "PENDING1" },
  ]);
});

it("keeps one user's pending write from the next user", async () => {
  const phone = await launchWithProduct();
  phone.system.setOnline(false);
  phone.stores.products.add("Leeway 3", "PENDING1");
  await phone.stores.session.signOut();
  phone.system.setOnline(true);

  await phone.signIn("other@example.com");

  expect(listSerials(phone)).toEqual([]);
  expect(await phone.server.readAsUser("/products", "other@example.com")).toEqual([]);
});

it("discards a response that arrives after its session has ended", async () => {
  const phone = await launchWithProduct();
  const { send } = phone.ports.apiClient;
  vi.spyOn(phone.ports.apiClient, "send").mockImplementation(async (request) => {
    const response = await send(request);
    await new Promise((resolve) => setTimeout(resolve, 5_000));
    return response;
  });
  void phone.stores.sync.synchronize();
  await vi.advanceTimersByTimeAsync(1_000);

  await phone.stores.session.signOut();
  await vi.advanceTimersByTimeAsync(10_000);

  expect(listSerials(phone)).toEqual([]);
});

it("clears the token and keeps pending writes after a 401", async () => {
  const { server, stores, ports } = await launchWithProduct();
  server.switches.isUnauthorized = true;

  stores.products.add("Leeway 3", "PENDING1");
  await stores.sync.synchronize();

  expect(await ports.secrets.read("session.token")).toBeNull();
  expect(stores.sync.outbox.listEntries()).toHaveLength(1);
});

it("deletes a token that the keychain kept from an earlier installation", async () => {
  const { ports } = await launchPhone({ storedEntries: new Map([["keychain/session.token", "old-token"]]) });

  expect(await ports.secrets.read("session.token")).toBeNull();
});

it("gives a new account the units of the phone's region", async () => {
  const phone = await launchPhone({ ports: { region: { units: "imperial", uses24HourClock: false } } });

  await phone.signIn();

  expect(await phone.server.readAsUser("/account")).toMatchObject({ units: "imperial" });
});

it("moves a guest's settings into an existing account and keeps the account's other settings", async () => {
  const firstPhone = await launchPhone();
  await firstPhone.signIn();
  firstPhone.stores.account.update({ displayName: "Skipper" });
  await firstPhone.stores.sync.synchronize();
  const phone = await launchPhone({ server: firstPhone.server });
  phone.stores.account.update({ units: "nautical" });

  await phone.signIn();

  expect(phone.stores.account.getState()).toMatchObject({ displayName: "Skipper", units: "nautical" });
});

it.each(["read", "write", "delete"])("signs out when the keychain rejects each %s", async (operation) => {
  const phone = await launchWithProduct();
  const token = await phone.ports.secrets.read("session.token");
  vi.spyOn(phone.ports.secrets, operation).mockRejectedValue(new Error("keychain unavailable"));

  await phone.stores.session.signOut();
  await vi.advanceTimersByTimeAsync(1);

  expect(phone.stores.session.getState().status).toBe("signedOut");
  expect((await requestAccount(phone, token)).status).toBe(401);
});

it("launches without an unhandled rejection when the keychain is unavailable", async () => {
  const rejectAccess = () => Promise.reject(new Error("keychain unavailable"));

  const { stores } = await launchPhone({
    ports: { secrets: { read: rejectAccess, write: rejectAccess, delete: rejectAccess } },
  });
  await vi.advanceTimersByTimeAsync(1);

  expect(stores.session.getState().status).toBe("signedOut");
});

it("does not send a write that is made during sign-out", async () => {
  const { stores, server } = await launchWithProduct();
  stores.session.onSignOut(() => stores.products.add("Leeway 3", "PENDING1"));
  server.requests.length = 0;

  await stores.session.signOut();
  await vi.advanceTimersByTimeAsync(1);

  expect(server.requests).not.toContain("POST /products");
});

it("removes an expired user's synced data when another user signs in", async () => {
  const phone = await launchWithProduct();
  phone.stores.session.api.reportUnauthorized();

  await phone.signIn("other@example.com");
  await phone.stores.writeQueue.flush();

  expect([...phone.storage.entries.values()].join()).not.toContain("AB12CD34");
});

it("restarts with the guest's data when the app is killed before the session is stored", async () => {
  const phone = await launchPhone();
  phone.stores.session.continueAsGuest();
  phone.stores.products.add("Leeway 6", "AB12CD34");
  let storedEntries: Map<string, string>;
  phone.stores.userStorage.subscribe(() => {
    storedEntries = new Map(phone.storage.entries);
  });

  await phone.signIn();

  expect(listSerials(await launchPhone({ storedEntries }))).toEqual(["AB12CD34"]);
});
