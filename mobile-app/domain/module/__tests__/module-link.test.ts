import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import {
  createConnectedFixture,
  createLinkFixture,
  FAR_MODULE,
  NEAR_MODULE,
  waitForFailureReason,
  waitForResult,
} from "./link-fixture";

const encodeText = (text: string) => new TextEncoder().encode(text);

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

describe("frames", () => {
  async function notifyFrames(frames: object[]) {
    const { simulator, samples } = await createConnectedFixture();
    for (const frame of frames) simulator.notifyPacket(encodeText(JSON.stringify(frame)));
    return samples;
  }

  it("delivers one frame a second at MTU 23", async () => {
    const { link, simulator, samples } = createLinkFixture();
    simulator.setMtu(23);
    simulator.raiseAlarm("B12");

    await waitForResult(link.connect(simulator.addPairing()), 3_200);

    expect(samples).toMatchObject(Array(3).fill({ socPct: 78, alarmCodes: ["B12"] }));
  });

  it("delivers each frame once after the fifth reconnection", async () => {
    const { link, simulator, samples, credentials } = await createConnectedFixture();
    // Without `t`, the repeat filter cannot hide a duplicate subscription.
    simulator.overrideFrame({ t: undefined });
    for (let reconnection = 0; reconnection < 5; reconnection++) {
      simulator.dropConnection();
      await waitForResult(link.connect(credentials));
    }

    await vi.advanceTimersByTimeAsync(3_000);

    expect(samples).toHaveLength(3);
  });

  it("drops a repeated frame", async () => {
    expect(
      await notifyFrames([
        { t: 7, soc: 50 },
        { t: 7, soc: 50 },
      ]),
    ).toHaveLength(1);
  });

  it("delivers a different frame of the same second", async () => {
    expect(
      await notifyFrames([
        { t: 7, alm: [] },
        { t: 7, alm: ["B12"] },
      ]),
    ).toHaveLength(2);
  });

  it("delivers frames after the module's clock resets", async () => {
    const samples = await notifyFrames([900, 901, 0, 1].map((t) => ({ t, soc: 50 })));

    expect(samples.map((sample) => sample.moduleTimeS)).toEqual([900, 901, 0, 1]);
  });

  it("does not complete a frame with bytes of the next connection", async () => {
    const { link, simulator, samples, credentials } = await createConnectedFixture();
    simulator.notifyPacket(encodeText('{"t":1,"soc":7'));
    await waitForResult(link.connect(credentials));

    simulator.notifyPacket(encodeText("8}"));

    expect(samples).toEqual([]);
  });
});
