import { type FirmwareRelease, isNewerVersion } from "@leeway/contract/firmware";
import type { FirmwareTarget } from "@/domain/ports/module-link";

export const VERSION_FIELDS = { control: "controlFw", module: "moduleFw" } as const satisfies Record<
  FirmwareTarget,
  string
>;

interface Outboard {
  model: string;
  controlFw: string | null;
  moduleFw: string | null;
}

export interface FirmwareUpdate {
  release: FirmwareRelease;
  installedVersion: string;
}

/** Leaves out another model's image and any downgrade, which an unknown installed version cannot rule out. */
export function listAvailableUpdates(
  outboard: Outboard,
  releases: readonly FirmwareRelease[],
): FirmwareUpdate[] {
  return releases.flatMap((release) => {
    const installedVersion = outboard[VERSION_FIELDS[release.target]];
    if (installedVersion === null || !release.models.includes(outboard.model)) return [];
    return isNewerVersion(release.version, installedVersion) ? { release, installedVersion } : [];
  });
}
