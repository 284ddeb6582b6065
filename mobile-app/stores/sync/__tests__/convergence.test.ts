import fc from "fast-check";
import { beforeEach, expect, it, vi } from "vitest";
import { buildTrip } from "../../../../dev/testing/records";
import { launchPhone } from "../../../../dev/testing/test-phone";
import { createTestServer } from "../../../../dev/testing/test-server";

const TRIPS = [buildTrip(), buildTrip(), buildTrip()];

/** Each step acts on one phone. `model` holds what the latest edit of each value left. */
const STEPS = {
  saveTrip({ phone, trip, text, model }) {
    phone.stores.trips.save({ ...trip, name: text });
    model.tripNames.set(trip.id, text);
  },
  deleteTrip({ phone, trip, model }) {
    if (!phone.stores.trips.getState().has(trip.id)) return;
    phone.stores.trips.remove(trip.id);
    model.tripNames.delete(trip.id);
  },
  renameAccount({ phone, text, model }) {
    phone.stores.account.update({ displayName: text });
    model.displayName = text;
  },
  addProduct({ phone, text, model }) {
    model.serials.add(phone.stores.products.add("Leeway 6", text).serial);
  },
  toggleNetwork: ({ phone }) => phone.system.setOnline(!phone.system.isOnline()),
  toggleLostResponses: ({ phone: { server } }) =>
    void Object.assign(server, { dropsResponses: !server.dropsResponses }),
  toggleDelay: ({ phone: { server } }) =>
    void Object.assign(server.switches, { delayMs: server.switches.delayMs ? 0 : 1_700 }),
  synchronize: ({ phone }) => void phone.stores.sync.synchronize(),
  restart: ({ phone }) => phone.restart(),
  async receiveUnauthorized({ phone }) {
    phone.server.switches.isUnauthorized = true;
    void phone.stores.sync.synchronize();
    await vi.advanceTimersByTimeAsync(2_000);
    phone.server.switches.isUnauthorized = false;
  },
  signInAgain: async ({ phone }) => phone.stores.session.start(await phone.server.createSession()),
  async signOutAndIn({ phone }) {
    await phone.stores.session.signOut();
    await phone.stores.session.start(await phone.server.createSession());
  },
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), "saveTrip", "saveTrip", "deleteTrip"),
  phoneIndex: fc.nat(1),
  trip: fc.constantFrom(...TRIPS),
});

function summarizeData(trips, products, { displayName }) {
  return {
    tripNames: new Map([...trips].map(({ id, name }) => [id, name])),
    serials: new Set([...products].map(({ serial }) => serial)),
    displayName,
  };
}

async function synchronizeAll(server, phones) {
  server.dropsResponses = false;
  server.switches.delayMs = 0;
  await vi.advanceTimersByTimeAsync(20_000);
  // The second round brings the second phone's writes to the first.
  for (const phone of [...phones, ...phones]) {
    phone.system.setOnline(true);
    await phone.signIn();
  }
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it("converges on the latest edits on two phones and the server, whatever faults occur", async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 50 }),
    async (steps) => {
      const server = createTestServer();
      const phones = [await launchPhone({ server }), await launchPhone({ server })];
      for (const phone of phones) await phone.signIn();
      const model = { tripNames: new Map(), serials: new Set(), displayName: "" };

      for (const [index, { name, phoneIndex, trip }] of steps.entries()) {
        const phone = phones[phoneIndex];
        phones[phoneIndex] = (await STEPS[name]({ phone, trip, model, text: `STEP0000${index}` })) ?? phone;
        await vi.advanceTimersByTimeAsync(1_000);
      }
      await synchronizeAll(server, phones);

      const [trips, products, account] = await Promise.all(
        ["/trips", "/products", "/account"].map((path) => server.readAsUser(path)),
      );
      expect(summarizeData(trips, products, account)).toEqual(model);
      for (const { stores } of phones) {
        expect(
          summarizeData(
            stores.trips.getState().values(),
            stores.products.getState().values(),
            stores.account.getState(),
          ),
        ).toEqual(model);
      }
      vi.clearAllTimers();
    },
  );

  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
