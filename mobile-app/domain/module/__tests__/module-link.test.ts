import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
  createConnectedFixture,
  createLinkFixture,
  FAR_MODULE,
  NEAR_MODULE,
  waitForFailureReason,
  waitForResult,
} from "./link-fixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("connection", () => {
  it("times out when the module is out of range", async () => {
    const { link, simulator } = createLinkFixture();
    simulator.setInRange(false);

    expect(await waitForFailureReason(link.connect(simulator.addPairing()), 10_000)).toBe("timeout");
  });

  it("times out and disconnects when the module does not answer", async () => {
    const { link, simulator } = createLinkFixture(() => ({ read: () => new Promise(() => {}) }));

    expect(await waitForFailureReason(link.connect(simulator.addPairing()), 11_000)).toBe("timeout");
    expect(simulator.isConnected()).toBe(false);
  });

  it("fails with the adapter's state when Bluetooth is off", async () => {
    const { link, simulator } = createLinkFixture();
    simulator.setBluetoothState("poweredOff");

    expect(await waitForFailureReason(link.connect(simulator.addPairing()))).toBe("poweredOff");
  });

  it("cancels a pending attempt on disconnect", async () => {
    const { link, simulator } = createLinkFixture();
    const attempt = link.connect(simulator.addPairing());

    void link.disconnect();

    expect(await waitForFailureReason(attempt)).toBe("cancelled");
    expect(simulator.isConnected()).toBe(false);
  });

  it("lets a later attempt replace a pending one", async () => {
    const { link, simulator } = createLinkFixture();

    const firstAttempt = link.connect(simulator.addPairing(NEAR_MODULE));
    const secondAttempt = link.connect(simulator.addPairing(FAR_MODULE));

    expect(await waitForFailureReason(firstAttempt)).toBe("cancelled");
    expect((await secondAttempt).moduleId).toBe(FAR_MODULE.moduleId);
    expect(simulator.isConnected()).toBe(true);
  });

  it("reports a lost connection once", async () => {
    const { simulator, onConnectionLost } = await createConnectedFixture();

    simulator.setInRange(false);

    expect(onConnectionLost).toHaveBeenCalledOnce();
  });

  it("does not report a deliberate disconnection", async () => {
    const { link, onConnectionLost } = await createConnectedFixture();

    await link.disconnect();

    expect(onConnectionLost).not.toHaveBeenCalled();
  });

  it("does not interleave concurrent requests", async () => {
    const { link, simulator } = createLinkFixture();
    simulator.setMtu(23);
    await waitForResult(link.connect(simulator.addPairing()));

    await Promise.all([link.revokeOtherPhones(), link.revokeThisPhone()]);

    expect(simulator.getPairingCount()).toBe(0);
  });
});
