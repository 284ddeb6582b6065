import { beforeEach, expect, it, vi } from "vitest";
import { buildTrip } from "../../../../dev/testing/records";
import { launchPhone } from "../../../../dev/testing/test-phone";

const CORRUPT_TEXT = '{"version":1,"da';

const listTripNames = ({ stores }) => [...stores.trips.getState().values()].map(({ name }) => name).sort();

async function launchWithTrips({ isOnline }) {
  const phone = await launchPhone();
  await phone.signIn();
  phone.system.setOnline(isOnline);
  for (const name of ["First", "Second"]) phone.stores.trips.save(buildTrip({ name }));
  await phone.stores.sync.synchronize();
  await phone.stores.writeQueue.flush();
  return phone;
}

function replaceEntry({ storage }, keyPattern, text) {
  storage.entries.set(
    [...storage.entries.keys()].find((key) => keyPattern.test(key)),
    text,
  );
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it.each([
  ["is not JSON", CORRUPT_TEXT],
  ["has another format version", '{"version":2,"data":{}}'],
  ["fails validation", '{"version":1,"data":{"id":1}}'],
])("keeps the other records when one %s", async (_, text) => {
  const phone = await launchWithTrips({ isOnline: true });
  replaceEntry(phone, /\/trips\//, text);

  expect(listTripNames(await phone.restart({ isOnline: false }))).toEqual(["Second"]);
});

it("copies an unreadable value to a backup key", async () => {
  const phone = await launchWithTrips({ isOnline: true });
  replaceEntry(phone, /\/trips\//, CORRUPT_TEXT);

  const { stores, storage } = await phone.restart();
  await stores.writeQueue.flush();

  expect([...storage.entries].filter(([key]) => key.includes("/backup/"))).toEqual([
    [expect.any(String), CORRUPT_TEXT],
  ]);
});

it("restores an unreadable record from the server", async () => {
  const phone = await launchWithTrips({ isOnline: true });
  replaceEntry(phone, /\/trips\//, CORRUPT_TEXT);

  const restartedPhone = await phone.restart();
  await restartedPhone.stores.sync.synchronize();

  expect(listTripNames(restartedPhone)).toEqual(["First", "Second"]);
});

it("sends a record whose outbox entry is unreadable", async () => {
  const phone = await launchWithTrips({ isOnline: false });
  replaceEntry(phone, /\/outbox\//, CORRUPT_TEXT);

  await (await phone.restart({ isOnline: true })).stores.sync.synchronize();

  expect(await phone.server.readAsUser("/trips")).toHaveLength(2);
});

it("finds the user's data again after the stored session was corrupt", async () => {
  const phone = await launchWithTrips({ isOnline: false });
  replaceEntry(phone, /^phone\/session$/, CORRUPT_TEXT);

  const restartedPhone = await phone.restart();
  await restartedPhone.signIn();

  expect(listTripNames(restartedPhone)).toEqual(["First", "Second"]);
});

it("stores a write that failed once storage has room again", async () => {
  const phone = await launchWithTrips({ isOnline: false });
  phone.storage.isFull = true;
  phone.stores.trips.save(buildTrip({ name: "Third" }));
  await phone.stores.writeQueue.flush();
  expect(phone.stores.writeQueue.getState().hasUnsavedChanges).toBe(true);

  phone.storage.isFull = false;

  expect(listTripNames(await phone.restart())).toEqual(["First", "Second", "Third"]);
});

it("sends a write to the server while storage is full", async () => {
  const { storage, stores, server } = await launchWithTrips({ isOnline: true });
  storage.isFull = true;

  stores.trips.save(buildTrip({ name: "Third" }));
  await stores.sync.synchronize();

  expect(await server.readAsUser("/trips")).toHaveLength(3);
});

it("stores a record and its outbox entry in one write", async () => {
  const { storage, stores } = await launchWithTrips({ isOnline: false });
  const writeEntries = vi.spyOn(storage, "writeEntries");

  stores.trips.save(buildTrip());
  await stores.writeQueue.flush();

  expect(writeEntries.mock.calls[0][0].map(([key]) => key.split("/")[1])).toEqual([
    "trips",
    "list-versions",
    "outbox",
  ]);
});
