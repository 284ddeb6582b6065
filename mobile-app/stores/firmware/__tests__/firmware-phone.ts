import { vi } from "vitest";
import { publishRelease, READY_FOR_UPDATE } from "../../../../dev/testing/firmware";
import { launchPhone, type TestPhone } from "../../../../dev/testing/test-phone";

/** Long enough for a transfer, the module's restart and the reconnection. */
export const UPDATE_DURATION_MS = 15_000;

/** A connected outboard that meets the preconditions, with control firmware 2.4.0 available. */
export async function launchReadyPhone(options = {}) {
  const phone = await launchPhone(options);
  phone.simulator.overrideFrame(READY_FOR_UPDATE);
  await publishRelease(phone.server);
  await phone.signIn();
  await phone.addPairedOutboard();
  await phone.stores.firmwareReleases.refresh("Leeway 11");
  await vi.advanceTimersByTimeAsync(1_100);
  return phone;
}

export function getOutboard({ stores }: TestPhone) {
  return stores.pairings.getState().activeOutboard;
}

export function getJob(phone: TestPhone) {
  return phone.stores.firmwareJobs.getState().get(getOutboard(phone).id);
}

export async function startUpdate(phone: TestPhone, durationMs = UPDATE_DURATION_MS) {
  const blockers = await phone.stores.firmwareUpdater.start(getOutboard(phone).id, "control");
  await vi.advanceTimersByTimeAsync(durationMs);
  return blockers;
}

/** Leaves the job a third of the way through a 6 s transfer. */
export async function startSlowUpdate(phone: TestPhone) {
  phone.simulator.setTransferRate(8_000);
  await startUpdate(phone, 2_000);
}

export function downloadImage(phone: TestPhone) {
  const [{ release }] = phone.stores.firmwareReleases.listUpdates(getOutboard(phone).id);
  return phone.stores.firmwareImages.load(release);
}

export function listImagePaths({ device }: TestPhone) {
  return [...device.fileContents.keys()].filter((path) => path.includes("/firmware/"));
}
