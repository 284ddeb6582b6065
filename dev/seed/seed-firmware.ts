import { OUTBOARD_MODELS } from "@leeway/contract/catalog";
import { publishFirmware } from "@leeway/server/firmware/publish-firmware";
import type { Repositories } from "@leeway/server/repositories";

const DEMO_RELEASES = [
  {
    target: "control",
    version: "2.4.0",
    sizeBytes: 48 * 1024,
    changes: [
      "Smoother throttle response at docking speeds.",
      "A more accurate battery level in cold water.",
      "Fixes a false propeller alarm after shifting into reverse.",
    ],
  },
  {
    target: "module",
    version: "1.9.0",
    sizeBytes: 24 * 1024,
    changes: [
      "Reconnects faster when your phone comes back in range.",
      "Uses less power while the outboard is off.",
    ],
  },
];

/** Publishes one release per target for every outboard. The images are filler for the module simulator. */
export async function seedFirmware({ firmware }: Repositories): Promise<void> {
  const models = OUTBOARD_MODELS.map(({ model }) => model);
  for (const { target, version, sizeBytes, changes } of DEMO_RELEASES) {
    const image = Buffer.alloc(sizeBytes, `Leeway ${target} ${version}\n`);
    await publishFirmware(firmware, { target, version, models, releaseNotes: changes.join("\n"), image });
  }
}
