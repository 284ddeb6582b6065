import { LIMITS } from "@leeway/contract/limits";
import { beforeEach, expect, it, vi } from "vitest";
import {
  addChecklist,
  completeChecklist,
  createHistoryEntries,
} from "../../../../dev/testing/checklist-records";
import { buildTrip } from "../../../../dev/testing/records";
import { launchPhone } from "../../../../dev/testing/test-phone";

/** Two phones of one owner, both up to date with two trips. */
async function launchSyncedPhones() {
  const phone = await launchPhone();
  const otherPhone = await launchPhone({ server: phone.server });
  const trips = [phone.stores.trips.save(buildTrip()), phone.stores.trips.save(buildTrip())];
  await phone.signIn();
  await otherPhone.signIn();
  return { phone, otherPhone, trips };
}

/** Synchronizes, and returns the response to the request for the list of trips. */
async function refreshTrips({ ports, stores }) {
  const send = vi.spyOn(ports.apiClient, "send");
  await stores.sync.synchronize();
  const index = send.mock.calls.findIndex(([{ path }]) => path === "/trips");
  return send.mock.results[index].value;
}

function listTripNames({ stores }) {
  return [...stores.trips.getState().values()].map(({ name }) => name).sort();
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("downloads only the added record after a write of its own", async () => {
  const { phone } = await launchSyncedPhones();

  const trip = phone.stores.trips.save(buildTrip());

  expect((await refreshTrips(phone)).body).toEqual({ records: [trip], deletedIds: [] });
});

it("downloads nothing once it has the changes", async () => {
  const { phone } = await launchSyncedPhones();
  phone.stores.trips.save(buildTrip());
  await phone.stores.sync.synchronize();

  expect((await refreshTrips(phone)).status).toBe(304);
});

it("applies another phone's edit and keeps the unchanged record", async () => {
  const { phone, otherPhone, trips } = await launchSyncedPhones();
  otherPhone.stores.trips.rename(trips[0].id, "Edited");
  await otherPhone.stores.sync.synchronize();

  await phone.stores.sync.synchronize();

  expect(listTripNames(phone)).toEqual(["Edited", "Island loop"]);
});

it("applies another phone's deletion", async () => {
  const { phone, otherPhone, trips } = await launchSyncedPhones();
  otherPhone.stores.trips.remove(trips[0].id);
  await otherPhone.stores.sync.synchronize();

  await phone.stores.sync.synchronize();

  expect([...phone.stores.trips.getState().keys()]).toEqual([trips[1].id]);
});

it("restores the server's version when a refused write is discarded before any refresh", async () => {
  const { phone, trips } = await launchSyncedPhones();
  const { sync } = phone.stores;
  phone.system.setOnline(false);
  phone.stores.trips.rename(trips[0].id, "Refused");

  sync.discardRefused(sync.outbox.listEntries()[0]);
  phone.system.setOnline(true);
  await sync.synchronize();

  expect(listTripNames(phone)).toEqual(["Island loop", "Island loop"]);
});

it("downloads a record again that the changes reveal as unreadable in a lazy collection", async () => {
  const phone = await launchPhone();
  const template = addChecklist(phone);
  const [corruptId, deletedId] = [
    completeChecklist(phone, template).id,
    completeChecklist(phone, template).id,
  ];
  await phone.signIn();
  const otherPhone = await launchPhone({ server: phone.server });
  await otherPhone.signIn();
  otherPhone.stores.checklistHistory.remove(deletedId);
  await otherPhone.stores.sync.synchronize();
  await phone.stores.writeQueue.flush();
  const { namespace } = phone.stores.userStorage.getState();
  phone.storage.entries.set(`${namespace}/checklist-runs/${corruptId}`, "{");

  const { stores } = await phone.restart();
  await vi.advanceTimersByTimeAsync(1);
  await stores.sync.synchronize();

  expect(stores.checklistHistory.getState().has(corruptId)).toBe(true);
});

it("queues a full checklist history again when an outbox entry is unreadable", async () => {
  const storedEntries = createHistoryEntries(LIMITS.checklistRuns).set("guest/outbox/corrupt", "{");

  const { stores } = await launchPhone({ storedEntries });

  expect(stores.sync.outbox.getState().size).toBe(LIMITS.checklistRuns);
});
