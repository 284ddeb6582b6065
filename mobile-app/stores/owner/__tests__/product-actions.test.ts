import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { launchConnectedPhone } from "../../../../dev/testing/connected-phone";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it("deletes a product and its secret out of Bluetooth range", async () => {
  const { stores, simulator, ports, outboard } = await launchConnectedPhone();
  simulator.setInRange(false);

  await stores.productActions.deleteProduct(outboard.id);

  expect(stores.products.getState().size).toBe(0);
  expect(await ports.secrets.read(`pairing.${outboard.id}`)).toBeNull();
});

it("does not remove phones from the connected module for another outboard", async () => {
  const { stores, simulator } = await launchConnectedPhone();
  simulator.addPairing();
  const otherOutboard = stores.products.add("Leeway 3", "AB12CD34");

  await expect(stores.productActions.removeOtherPhones(otherOutboard.id)).rejects.toThrow("is not connected");

  expect(simulator.getPairingCount()).toBe(2);
});
