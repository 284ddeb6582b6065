import { beforeEach, expect, it, vi } from "vitest";
import { listRefusedEntries } from "@/stores/sync/outbox";
import { buildTrip } from "../../../../dev/testing/records";
import { launchPhone, launchSignedInPhone } from "../../../../dev/testing/test-phone";

/** The phone's product is refused, because another phone has added the same serial. */
async function launchWithRefusedProduct() {
  const phone = await launchSignedInPhone();
  const otherPhone = await launchSignedInPhone({ server: phone.server });
  const acceptedProduct = otherPhone.stores.products.add("Leeway 6", "AB12CD34");
  await otherPhone.stores.sync.synchronize();
  const refusedProduct = phone.stores.products.add("Leeway 6", "AB12CD34");
  await phone.stores.sync.synchronize();
  return { ...phone, acceptedProduct, refusedProduct };
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("retries by itself after a server failure", async () => {
  const { server, stores } = await launchSignedInPhone();
  server.switches.isFailing = true;
  stores.trips.save(buildTrip());
  await vi.advanceTimersByTimeAsync(1_000);
  server.switches.isFailing = false;

  await vi.advanceTimersByTimeAsync(5_000);

  expect(await server.readAsUser("/trips")).toHaveLength(1);
});

it("sends only the last of several offline edits", async () => {
  const { server, stores, system } = await launchSignedInPhone();
  const trip = buildTrip();
  system.setOnline(false);
  for (const name of ["One", "Two", "Three"]) stores.trips.save({ ...trip, name });

  system.setOnline(true);
  await stores.sync.synchronize();

  expect(server.requests.filter((request) => request.startsWith("PUT"))).toHaveLength(1);
  expect(await server.readAsUser("/trips")).toMatchObject([{ name: "Three" }]);
});

it("keeps an edit that is made during a refresh", async () => {
  const { server, stores } = await launchSignedInPhone();
  const trip = stores.trips.save(buildTrip());
  await vi.advanceTimersByTimeAsync(1);
  server.switches.delayMs = 2_000;
  void stores.sync.synchronize();
  await vi.advanceTimersByTimeAsync(1_000);

  stores.trips.save({ ...trip, name: "Edited" });
  await vi.advanceTimersByTimeAsync(1_500);

  expect(stores.trips.getState().get(trip.id).name).toBe("Edited");
});

it("lets an edit win after the phone's clock moved backwards", async () => {
  const { server, stores } = await launchSignedInPhone();
  const trip = stores.trips.save(buildTrip());
  await stores.sync.synchronize();
  vi.setSystemTime(Date.now() - 3_600_000);

  stores.trips.save({ ...trip, name: "Edited" });
  await stores.sync.synchronize();

  expect(await server.readAsUser("/trips")).toMatchObject([{ name: "Edited" }]);
});

it("keeps a refused record on the phone with the server's message", async () => {
  const { stores, refusedProduct } = await launchWithRefusedProduct();

  expect(stores.products.getState().has(refusedProduct.id)).toBe(true);
  expect(listRefusedEntries(stores.sync.outbox.getState())).toMatchObject([
    { refusalMessage: "Already added" },
  ]);
});

it("sends other writes past a refused one", async () => {
  const { stores, server } = await launchWithRefusedProduct();

  stores.trips.save(buildTrip());
  await stores.sync.synchronize();

  expect(await server.readAsUser("/trips")).toHaveLength(1);
});

it("returns to the server's list when a refused write is discarded", async () => {
  const { stores, acceptedProduct } = await launchWithRefusedProduct();

  stores.sync.discardRefused(stores.sync.outbox.listEntries()[0]);
  await stores.sync.synchronize();

  expect([...stores.products.getState().keys()]).toEqual([acceptedProduct.id]);
});

it("moves a guest's records into the account", async () => {
  const phone = await launchPhone();
  phone.stores.session.continueAsGuest();
  phone.stores.trips.save(buildTrip({ name: "As a guest" }));

  await phone.signIn();

  expect(await phone.server.readAsUser("/trips")).toMatchObject([{ name: "As a guest" }]);
});

it("drops a pending change to a product that another phone has deleted", async () => {
  const phone = await launchSignedInPhone();
  const { id } = phone.stores.products.add("Leeway 6", "AB12CD34");
  await phone.stores.sync.synchronize();
  const otherPhone = await launchSignedInPhone({ server: phone.server });
  otherPhone.stores.products.remove(id);
  await otherPhone.stores.sync.synchronize();

  phone.stores.products.update(id, { controlFw: "2.0.0" });
  await phone.stores.sync.synchronize();

  expect(phone.stores.sync.outbox.listEntries()).toEqual([]);
  expect(phone.stores.products.getState().size).toBe(0);
});

function replaceTripList({ ports: { apiClient } }, body) {
  const { send } = apiClient;
  vi.spyOn(apiClient, "send").mockImplementation(async (request) =>
    request.path === "/trips" ? { status: 200, body, etag: '"1"' } : send(request),
  );
}

it("loads the other records of a list that has an invalid one", async () => {
  const phone = await launchSignedInPhone();
  const validTrip = buildTrip();
  replaceTripList(phone, [null, { ...buildTrip(), waypoints: "invalid" }, validTrip]);

  await phone.stores.sync.synchronize();

  expect([...phone.stores.trips.getState().values()]).toEqual([validTrip]);
});

it("keeps the phone's copy of a record that is invalid on the server", async () => {
  const phone = await launchSignedInPhone();
  const trip = phone.stores.trips.save(buildTrip());
  replaceTripList(phone, [{ ...trip, waypoints: "invalid" }]);

  await phone.stores.sync.synchronize();

  expect(phone.stores.trips.getState().get(trip.id)).toEqual(trip);
});
