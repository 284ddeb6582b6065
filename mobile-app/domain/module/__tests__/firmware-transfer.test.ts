import { createHash } from "node:crypto";
import fc from "fast-check";
import { afterEach, beforeEach, describe, expect, it, vi } from "vitest";
import { CHARACTERISTICS, encodeOffsetPacket } from "@/domain/module/protocol";
import type { FirmwareTransferOptions } from "@/domain/ports/module-link";
import { createConnectedFixture, waitForFailureReason, waitForResult } from "./link-fixture";

const OLD_VERSIONS = { controlFw: "2.3.1", moduleFw: "1.8.2" };
const CHUNK_COUNT = 50;
const IMAGE = createImage(CHUNK_COUNT * 240 - 7);

function createImage(byteCount: number) {
  return new Uint8Array(byteCount).map((_, index) => index % 251);
}

function createOptions(
  overrides: Partial<FirmwareTransferOptions> = {},
  image = IMAGE,
): FirmwareTransferOptions {
  return {
    version: "2.4.0",
    sha256: createHash("sha256").update(image).digest("hex"),
    signal: new AbortController().signal,
    onProgress: () => {},
    onVerified: async () => {},
    ...overrides,
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe("successful transfer", () => {
  it.each([
    ["control", { controlFw: "2.4.0" }],
    ["module", { moduleFw: "2.4.0" }],
  ] as const)("reads the new %s version back after the restart", async (target, changedVersion) => {
    const { link, credentials, onConnectionLost } = await createConnectedFixture();

    await waitForResult(link.writeFirmware(target, IMAGE, createOptions()), 3_000);

    expect(onConnectionLost).toHaveBeenCalledOnce();
    expect(await waitForResult(link.connect(credentials))).toMatchObject({
      ...OLD_VERSIONS,
      ...changedVersion,
    });
  });

  it.each([23, 185, 517])("fits its chunks to MTU %i", async (mtu) => {
    const { link, simulator, credentials } = await createConnectedFixture();
    simulator.setMtu(mtu);
    await waitForResult(link.connect(credentials));

    await link.writeFirmware("control", IMAGE, createOptions());

    expect(simulator.getVersions().controlFw).toBe("2.4.0");
  });

  it("writes at least 95 % payload for 2 MB at MTU 247", async () => {
    const { link, simulator } = await createConnectedFixture();
    const image = createImage(2 * 1024 * 1024);

    await link.writeFirmware("control", image, createOptions({}, image));

    expect(image.length / simulator.getTraffic().writtenByteCount).toBeGreaterThanOrEqual(0.95);
  });

  it("reports progress for each acknowledged window", async () => {
    const { link } = await createConnectedFixture();
    const onProgress = vi.fn();

    await link.writeFirmware("control", IMAGE, createOptions({ onProgress }));

    expect(onProgress.mock.calls.flat()).toEqual([3_840, 7_680, 11_520, IMAGE.length]);
  });

  it("keeps delivering frames", async () => {
    const { link, simulator, samples } = await createConnectedFixture();
    simulator.setTransferRate(1_000);

    void link.writeFirmware("control", IMAGE, createOptions());
    await vi.advanceTimersByTimeAsync(5_000);

    expect(samples).toHaveLength(5);
  });

  it("repeats chunks that the phone dropped", async () => {
    let writeCount = 0;
    const { link, simulator } = await createConnectedFixture((connection) => ({
      async writeWithoutResponse(characteristic, packet) {
        if (++writeCount % 7 !== 0) await connection.writeWithoutResponse(characteristic, packet);
      },
    }));

    await link.writeFirmware("control", IMAGE, createOptions());

    expect(simulator.getVersions().controlFw).toBe("2.4.0");
  });
});

describe("failed transfer", () => {
  it("keeps the old version after a failure at any chunk, and a retry succeeds", async () => {
    const property = fc.asyncProperty(fc.integer({ min: 0, max: CHUNK_COUNT }), async (chunkIndex) => {
      const { link, simulator, credentials } = await createConnectedFixture();
      simulator.failTransferAt((100 * chunkIndex) / CHUNK_COUNT);

      expect(await waitForFailureReason(link.writeFirmware("control", IMAGE, createOptions()))).toBe(
        "connectionLost",
      );
      expect(await waitForResult(link.connect(credentials))).toMatchObject(OLD_VERSIONS);

      await waitForResult(link.writeFirmware("control", IMAGE, createOptions()), 3_000);
      expect(simulator.getVersions().controlFw).toBe("2.4.0");
    });
    await fc.assert(property, { seed: 20_240_610, numRuns: 200 });
  });

  it("is rejected when the checksum differs", async () => {
    const { link, simulator } = await createConnectedFixture();
    const onVerified = vi.fn();

    const transfer = link.writeFirmware(
      "control",
      IMAGE.map((byte) => byte ^ 1),
      createOptions({ onVerified }),
    );

    expect(await waitForFailureReason(transfer)).toBe("imageRejected");
    expect(onVerified).not.toHaveBeenCalled();
    expect(simulator.getVersions()).toEqual(OLD_VERSIONS);
  });

  it("is refused while the throttle is not at zero", async () => {
    const { link, simulator } = await createConnectedFixture();
    simulator.overrideFrame({ thr: 10 });

    expect(await waitForFailureReason(link.writeFirmware("control", IMAGE, createOptions()))).toBe(
      "throttleActive",
    );
  });

  it.each(["onProgress", "onVerified"])("installs nothing when aborted in %s", async (callbackName) => {
    const { link, simulator } = await createConnectedFixture();
    const controller = new AbortController();
    const options = createOptions({
      signal: controller.signal,
      [callbackName]: async () => controller.abort(),
    });

    expect(await waitForFailureReason(link.writeFirmware("control", IMAGE, options))).toBe("cancelled");
    expect(simulator.getVersions()).toEqual(OLD_VERSIONS);
  });

  it("can be retried on the same connection after a rejection", async () => {
    const { link, simulator } = await createConnectedFixture();
    simulator.rejectNextImage();
    await waitForFailureReason(link.writeFirmware("control", IMAGE, createOptions()));

    await link.writeFirmware("control", IMAGE, createOptions());

    expect(simulator.getVersions().controlFw).toBe("2.4.0");
  });

  it("installs nothing when onVerified rejects", async () => {
    const { link, simulator } = await createConnectedFixture();
    const options = createOptions({ onVerified: () => Promise.reject(new Error("storage is full")) });

    await expect(link.writeFirmware("control", IMAGE, options)).rejects.toThrow("storage is full");
    expect(simulator.getVersions()).toEqual(OLD_VERSIONS);
  });

  it("reads the old version back when the image does not boot", async () => {
    const { link, simulator, credentials } = await createConnectedFixture();
    simulator.failNextBoot();

    await waitForResult(link.writeFirmware("control", IMAGE, createOptions()), 3_000);

    expect(await waitForResult(link.connect(credentials))).toMatchObject(OLD_VERSIONS);
  });

  it.each([
    ["no chunk arrives", async () => {}],
    ["a write never completes", () => new Promise<void>(() => {})],
  ])("times out when %s", async (_description, writeWithoutResponse) => {
    const { link } = await createConnectedFixture(() => ({ writeWithoutResponse }));

    expect(await waitForFailureReason(link.writeFirmware("control", IMAGE, createOptions()), 10_000)).toBe(
      "timeout",
    );
  });

  it("fails when the module acknowledges bytes that were not sent", async () => {
    const { link } = await createConnectedFixture((connection) => ({
      read: async (characteristic) =>
        characteristic === CHARACTERISTICS.firmware
          ? encodeOffsetPacket(IMAGE.length)
          : connection.read(characteristic),
    }));

    await expect(link.writeFirmware("control", IMAGE, createOptions())).rejects.toThrow("outside 0..3840");
  });

  it("refuses a second transfer without disturbing the first", async () => {
    const { link, simulator } = await createConnectedFixture();

    const firstTransfer = link.writeFirmware("control", IMAGE, createOptions());
    await expect(link.writeFirmware("module", IMAGE, createOptions())).rejects.toThrow("already running");
    await firstTransfer;

    expect(simulator.getVersions()).toEqual({ ...OLD_VERSIONS, controlFw: "2.4.0" });
  });
});
