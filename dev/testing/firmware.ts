import { publishFirmware } from "@leeway/server/firmware/publish-firmware";
import type { TestServer } from "./test-server";

export const READY_FOR_UPDATE = { soc: 50, thr: 0, kw: 0 };

/** Publishes a release for the Leeway 11, whose simulated module runs control 2.3.1 and module 1.8.2. */
export function publishRelease(
  server: TestServer,
  { target = "control", version = "2.4.0", sizeBytes = 48_000 } = {},
) {
  return publishFirmware(server.repositories.firmware, {
    target,
    version,
    models: ["Leeway 11"],
    releaseNotes: `Notes for ${version}.`,
    image: Uint8Array.from({ length: sizeBytes }, (_, index) => index % 251),
  });
}
