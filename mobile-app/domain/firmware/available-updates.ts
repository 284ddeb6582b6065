import { versionSchema } from "@leeway/contract/fields";
import { type FirmwareRelease, isNewerVersion } from "@leeway/contract/firmware";
import type { FirmwareTarget } from "@/domain/ports/module-link";

interface InstalledVersions {
  controlFw: string | null;
  moduleFw: string | null;
}

export interface FirmwareUpdate {
  release: FirmwareRelease;
  installedVersion: string;
}

/** Null if the version is unknown, or in a format that cannot be compared. */
export function getInstalledVersion(
  { controlFw, moduleFw }: InstalledVersions,
  target: FirmwareTarget,
): string | null {
  return versionSchema.safeParse(target === "control" ? controlFw : moduleFw).data ?? null;
}

/** Leaves out another model's image and any downgrade, which an unknown installed version cannot rule out. */
export function listAvailableUpdates(
  outboard: InstalledVersions & { model: string },
  releases: readonly FirmwareRelease[],
): FirmwareUpdate[] {
  return releases.flatMap((release) => {
    const installedVersion = getInstalledVersion(outboard, release.target);
    if (installedVersion === null || !release.models.includes(outboard.model)) return [];
    return isNewerVersion(release.version, installedVersion) ? { release, installedVersion } : [];
  });
}
