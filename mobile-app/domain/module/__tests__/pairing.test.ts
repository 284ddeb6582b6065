import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
  createConnectedFixture,
  createLinkFixture,
  encodeText,
  FAR_MODULE,
  NEAR_MODULE,
  waitForFailureReason,
  waitForResult,
} from "./link-fixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("pairing", () => {
  async function createLockedFixture() {
    const fixture = createLinkFixture();
    for (let attempt = 0; attempt < 5; attempt++) {
      await waitForFailureReason(fixture.link.pair(NEAR_MODULE.bleId, "000000"));
    }
    return fixture;
  }

  it("lists nearby modules with their signal strength", async () => {
    const onModule = vi.fn();

    createLinkFixture().link.scan(onModule, vi.fn());
    await vi.advanceTimersByTimeAsync(200);

    expect(onModule.mock.calls.flat()).toMatchObject([
      { name: "Leeway Link 4F2A", rssiDbm: -52 },
      { name: "Leeway Link 91C7", rssiDbm: -88 },
    ]);
  });

  it.each([23, 185, 247])("returns the module's information at MTU %i", async (mtu) => {
    const { link, simulator } = createLinkFixture();
    simulator.setMtu(mtu);

    const { info } = await waitForResult(link.pair(NEAR_MODULE.bleId, NEAR_MODULE.code));

    expect(info).toEqual({ moduleId: NEAR_MODULE.moduleId, controlFw: "2.3.1", moduleFw: "1.8.2" });
  });

  it("refuses a wrong code and releases the connection", async () => {
    const { link, simulator } = createLinkFixture();

    const reason = await waitForFailureReason(link.pair(NEAR_MODULE.bleId, FAR_MODULE.code));

    expect(reason).toBe("wrongCode");
    expect(simulator.isConnected()).toBe(false);
  });

  it("refuses even the correct code after five wrong codes", async () => {
    const { link } = await createLockedFixture();

    expect(await waitForFailureReason(link.pair(NEAR_MODULE.bleId, NEAR_MODULE.code))).toBe("pairingLocked");
  });

  it("accepts the code again a minute after the lock-out", async () => {
    const { link } = await createLockedFixture();

    await vi.advanceTimersByTimeAsync(60_000);

    expect(await waitForFailureReason(link.pair(NEAR_MODULE.bleId, NEAR_MODULE.code))).toBeNull();
  });

  it("reconnects with the secret after the simulator's state is restored", async () => {
    const original = createLinkFixture();
    const { credentials } = await waitForResult(original.link.pair(NEAR_MODULE.bleId, NEAR_MODULE.code));
    const { link, simulator } = createLinkFixture();

    simulator.restoreState(original.simulator.exportState());

    expect(await waitForFailureReason(link.connect(credentials))).toBeNull();
  });

  it("refuses the secret of another module", async () => {
    const { link, credentials } = await createConnectedFixture();

    expect(await waitForFailureReason(link.connect({ ...credentials, bleId: FAR_MODULE.bleId }))).toBe(
      "notPaired",
    );
  });

  it("revokes only this phone", async () => {
    const { link, simulator, credentials } = await createConnectedFixture();
    const otherCredentials = simulator.addPairing();

    await link.revokeThisPhone();

    expect(await waitForFailureReason(link.connect(credentials))).toBe("notPaired");
    expect(await waitForFailureReason(link.connect(otherCredentials))).toBeNull();
  });

  it("revokes only the other phones", async () => {
    const { link, simulator, credentials } = await createConnectedFixture();
    const otherCredentials = simulator.addPairing();

    await link.revokeOtherPhones();

    expect(await waitForFailureReason(link.connect(otherCredentials))).toBe("notPaired");
    expect(await waitForFailureReason(link.connect(credentials))).toBeNull();
  });

  it.each(["", "[]", '{"error":"overheated"}', '{"secret":7}'])(
    "fails on the response %j",
    async (response) => {
      const { link } = createLinkFixture(() => ({ read: async () => encodeText(response) }));

      expect(await waitForFailureReason(link.pair(NEAR_MODULE.bleId, NEAR_MODULE.code))).toBe("unknown");
    },
  );
});
