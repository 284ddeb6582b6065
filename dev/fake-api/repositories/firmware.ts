import type { FirmwareRelease } from "@leeway/contract/firmware";
import type { FirmwareRepository } from "@leeway/server/firmware/repository";

export function createMemoryFirmwareRepository(): FirmwareRepository {
  const rows = new Map<string, { release: FirmwareRelease; image: Uint8Array<ArrayBuffer> }>();
  return {
    list: async () => [...rows.values()].map(({ release }) => release),
    findImage: async (id) => rows.get(id)?.image,
    insert: async (release, image) => void rows.set(release.id, { release, image }),
  };
}
