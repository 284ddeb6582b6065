import { firmwareTargetSchema } from "@leeway/contract/firmware";
import type { Product } from "@leeway/contract/products";
import type { VersionRow } from "@/components/firmware/version-list";
import { type FirmwareUpdate, getInstalledVersion } from "@/domain/firmware/available-updates";
import type { FirmwareJob } from "@/domain/firmware/firmware-job";

/** `updates` is null until the releases have been loaded once. */
export function buildVersionRows(
  outboard: Product,
  updates: readonly FirmwareUpdate[] | null,
  runningJob?: FirmwareJob,
): VersionRow[] {
  return firmwareTargetSchema.options.map((target) => {
    const row = { target, installedVersion: getInstalledVersion(outboard, target) };
    if (runningJob?.target === target) return { ...row, status: "updating", newVersion: runningJob.toVer };
    const update = updates?.find(({ release }) => release.target === target);
    if (update) return { ...row, status: "available", newVersion: update.release.version };
    return { ...row, status: updates && row.installedVersion ? "upToDate" : "unchecked" };
  });
}
