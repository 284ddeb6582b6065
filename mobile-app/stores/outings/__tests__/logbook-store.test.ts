import { outingCollection } from "@leeway/contract/outings";
import { afterEach, describe, expect, it } from "vitest";
import { addPastOutings } from "../../../../dev/testing/outings";
import { launchSignedInPhone } from "../../../../dev/testing/test-phone";
import { installFakeTimers, launchAtBerth, launchUnderWay, listLogbook } from "./outing-fixture";

installFakeTimers();

async function launchWithPastOutings() {
  const phone = await launchAtBerth();
  const outings = addPastOutings(phone, phone.outboard.id);
  await phone.stores.sync.synchronize();
  return { ...phone, outings };
}

describe("the logbook", () => {
  it("reaches a second phone", async () => {
    const phone = await launchUnderWay();
    phone.stores.recording.endOuting();
    await phone.stores.sync.synchronize();

    const secondPhone = await launchSignedInPhone({ server: phone.server });

    expect(listLogbook(secondPhone)).toHaveLength(1);
    expect(listLogbook(secondPhone)).toEqual(listLogbook(phone));
  });

  it("outlives its product", async () => {
    const phone = await launchWithPastOutings();

    phone.stores.products.remove(phone.outboard.id);
    await phone.stores.sync.synchronize();

    expect(listLogbook(phone)).toHaveLength(phone.outings.length);
  });
});

describe("a full logbook", () => {
  const { maxCount } = outingCollection;
  afterEach(() => {
    outingCollection.maxCount = maxCount;
  });

  it("holds an outing back until another is deleted", async () => {
    outingCollection.maxCount = 3;
    const { stores, outings } = await launchWithPastOutings();
    expect([...stores.logbook.overflow.getState().keys()]).toEqual([outings[3].id]);

    stores.logbook.remove(outings[0].id);

    expect(stores.logbook.getState().has(outings[3].id)).toBe(true);
    expect(stores.logbook.overflow.getState().size).toBe(0);
  });
});

describe("the boat's curve", () => {
  it("is the same on a second phone", async () => {
    const phone = await launchWithPastOutings();

    const { stores } = await launchSignedInPhone({ server: phone.server });

    expect(stores.boatCurves.getState().get(phone.outboard.id).fit.model.scale).toBeCloseTo(0.95, 1);
  });

  it("keeps its identity when something else about the product changes", async () => {
    const { stores, outboard } = await launchWithPastOutings();
    const curve = stores.boatCurves.getState().get(outboard.id);

    stores.products.update(outboard.id, { moduleFw: "9.0.0" });

    expect(stores.boatCurves.getState().get(outboard.id)).toBe(curve);
  });

  it("is reset on a second phone too", async () => {
    const phone = await launchWithPastOutings();
    phone.stores.boatCurves.reset(phone.outboard.id);
    await phone.stores.sync.synchronize();

    const { stores } = await launchSignedInPhone({ server: phone.server });

    expect(stores.boatCurves.getState().get(phone.outboard.id).fit).toBeNull();
  });
});
