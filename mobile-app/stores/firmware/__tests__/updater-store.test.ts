import fc from "fast-check";
import { afterEach, describe, expect, it, vi } from "vitest";
import { ModuleLinkError } from "@/domain/module/link-error";
import { SIMULATED_MODULES } from "../../../../dev/fakes/module-simulator/module-simulator";
import { publishRelease, READY_FOR_UPDATE } from "../../../../dev/testing/firmware";
import {
  getJob,
  getOutboard,
  launchReadyPhone,
  startSlowUpdate,
  startUpdate,
  UPDATE_DURATION_MS,
} from "./firmware-phone";

/** The 48,000-byte image in payloads of 240 bytes. */
const CHUNK_COUNT = 200;

vi.useFakeTimers();
afterEach(() => void vi.clearAllTimers());

it("keeps the old version after a failure at any chunk, and succeeds on retry", async () => {
  await fc.assert(
    fc.asyncProperty(fc.integer({ min: 1, max: CHUNK_COUNT }), async (chunkNumber) => {
      vi.clearAllTimers();
      const phone = await launchReadyPhone();
      phone.simulator.failTransferAt((100 * chunkNumber) / CHUNK_COUNT);

      await startUpdate(phone);
      expect(getJob(phone)).toMatchObject({ state: "failed", error: "connection" });
      expect([phone.simulator.getVersions().controlFw, getOutboard(phone).controlFw]).toEqual([
        "2.3.1",
        "2.3.1",
      ]);

      await startUpdate(phone);
      expect(getJob(phone).state).toBe("done");
      expect([phone.simulator.getVersions().controlFw, getOutboard(phone).controlFw]).toEqual([
        "2.4.0",
        "2.4.0",
      ]);
    }),
    { seed: 5, numRuns: 30, examples: [[1], [16], [17], [CHUNK_COUNT]] },
  );
}, 30_000);

it("deletes a job with its outboard", async () => {
  const phone = await launchReadyPhone();
  await startUpdate(phone);

  phone.stores.products.remove(getOutboard(phone).id);

  expect(phone.stores.firmwareJobs.getState().size).toBe(0);
});

describe("starting", () => {
  it("creates no job while a precondition is unmet", async () => {
    const phone = await launchReadyPhone();
    phone.device.state.phoneBatteryPct = 29;

    const blockers = await startUpdate(phone);

    expect(blockers).toMatchObject([{ name: "phoneBattery", status: "unmet" }]);
    expect(getJob(phone)).toBeUndefined();
  });

  it("does not count another outboard's connection", async () => {
    const phone = await launchReadyPhone();
    const { id } = getOutboard(phone);
    await phone.addPairedOutboard({ serial: "LW11000002", module: SIMULATED_MODULES[1] });
    await vi.advanceTimersByTimeAsync(2_000);

    const blockers = await phone.stores.firmwareUpdater.start(id, "control");

    expect(blockers[0].name).toBe("connection");
  });

  it("checks the preconditions again after the download", async () => {
    const phone = await launchReadyPhone();
    phone.server.switches.delayMs = 3_000;
    await startUpdate(phone, 0);

    phone.simulator.overrideFrame({ ...READY_FOR_UPDATE, soc: 29 });
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(getJob(phone)).toMatchObject({ state: "failed", error: "outboardBattery" });
  });

  it("does not downgrade a module that reports a later version during the download", async () => {
    const phone = await launchReadyPhone();
    phone.server.switches.delayMs = 5_000;
    await startUpdate(phone, 0);

    phone.simulator.setVersions({ controlFw: "2.5.0" });
    phone.simulator.dropConnection();
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(phone.simulator.getVersions().controlFw).toBe("2.5.0");
  });

  it("runs one job at a time", async () => {
    const phone = await launchReadyPhone();
    await publishRelease(phone.server, { target: "module", version: "1.9.0" });
    await phone.stores.firmwareReleases.refresh("Leeway 11");
    await startSlowUpdate(phone);

    await phone.stores.firmwareUpdater.start(getOutboard(phone).id, "module");

    expect(getJob(phone)).toMatchObject({ target: "control", state: "transferring" });
  });
});

describe("during the transfer", () => {
  it.each([
    ["throttle", ({ simulator }) => simulator.overrideFrame({ ...READY_FOR_UPDATE, thr: 5 })],
    ["connection", ({ simulator }) => simulator.setBluetoothState("poweredOff")],
    ["imageRejected", ({ simulator }) => simulator.rejectNextImage()],
    ["timeout", ({ simulator }) => simulator.setTransferRate(1)],
    ["cancelled", ({ stores }) => stores.firmwareUpdater.stop()],
    ["notInstalled", ({ simulator }) => simulator.failNextBoot()],
  ])("fails with %s and keeps the old firmware", async (expectedError, causeFailure) => {
    const phone = await launchReadyPhone();
    await startSlowUpdate(phone);

    causeFailure(phone);
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(getJob(phone)).toMatchObject({ state: "failed", error: expectedError });
    expect(phone.simulator.getVersions().controlFw).toBe("2.3.1");
  });

  it("aborts when the throttle leaves zero for a single frame", async () => {
    const phone = await launchReadyPhone();
    await startSlowUpdate(phone);

    phone.simulator.overrideFrame({ ...READY_FOR_UPDATE, thr: 5 });
    await vi.advanceTimersByTimeAsync(1_000);
    phone.simulator.overrideFrame(READY_FOR_UPDATE);
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(getJob(phone)).toMatchObject({ state: "failed", error: "throttle" });
  });

  it("reports a silent module as a lost connection", async () => {
    const phone = await launchReadyPhone();
    phone.simulator.setTransferRate(2_000);
    await startUpdate(phone, 0);

    phone.simulator.stopFrames();
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(getJob(phone)).toMatchObject({ state: "failed", error: "connection" });
  });

  it("fails the job of a killed app", async () => {
    const phone = await launchReadyPhone();
    await startSlowUpdate(phone);

    const restartedPhone = await phone.restart();

    expect(getJob(restartedPhone)).toMatchObject({ state: "failed", error: "interrupted" });
  });

  it("continues after a 401", async () => {
    const phone = await launchReadyPhone();
    await startSlowUpdate(phone);

    phone.stores.session.api.reportUnauthorized();
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(getJob(phone).state).toBe("done");
  });

  it("stops at sign-out and leaves no job in the guest's data", async () => {
    const phone = await launchReadyPhone();
    await startSlowUpdate(phone);

    await phone.stores.session.signOut();
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(phone.stores.firmwareUpdater.getState().productId).toBeNull();
    expect(phone.stores.firmwareJobs.getState().size).toBe(0);
  });

  it("keeps the screen awake until the job ends", async () => {
    const phone = await launchReadyPhone();
    await startSlowUpdate(phone);
    const lockCountDuringTransfer = phone.device.screenLockTags.size;

    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect([lockCountDuringTransfer, phone.device.screenLockTags.size]).toEqual([1, 0]);
  });
});

describe("after the module has accepted the image", () => {
  it("leaves the product unchanged until the readback", async () => {
    const phone = await launchReadyPhone();

    await startUpdate(phone, 1_000);

    expect([getJob(phone).state, getOutboard(phone).controlFw]).toEqual(["verifying", "2.3.1"]);
  });

  it("stays verifying when the response to the install request is lost", async () => {
    const phone = await launchReadyPhone();
    phone.ports.moduleLink.writeFirmware = async (_target, _image, { onVerified }) => {
      await onVerified();
      throw new ModuleLinkError("timeout");
    };

    await startUpdate(phone);

    expect(getJob(phone).state).toBe("verifying");
  });

  it("completes the job of a killed app at the next connection", async () => {
    const phone = await launchReadyPhone();
    await startUpdate(phone, 100);

    const restartedPhone = await phone.restart();
    await vi.advanceTimersByTimeAsync(UPDATE_DURATION_MS);

    expect(getJob(restartedPhone).state).toBe("done");
  });

  it("stops blocking after 90 s without a readback", async () => {
    const phone = await launchReadyPhone();
    await startUpdate(phone, 100);

    phone.simulator.setInRange(false);
    await vi.advanceTimersByTimeAsync(90_000);

    expect([getJob(phone).state, phone.stores.firmwareUpdater.getState().productId]).toEqual([
      "verifying",
      null,
    ]);
  });
});
