import type { FirmwareRepository } from "@leeway/server/firmware/repository";

export function createMemoryFirmwareRepository(): FirmwareRepository {
  return {};
}
