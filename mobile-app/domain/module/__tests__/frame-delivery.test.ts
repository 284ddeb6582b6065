import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { createConnectedFixture, createLinkFixture, encodeText, waitForResult } from "./link-fixture";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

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
