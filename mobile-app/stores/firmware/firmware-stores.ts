import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";

export type FirmwareStores = object;

export function createFirmwareStores(_ports: Ports, _stores: CoreStores): FirmwareStores {
  return {};
}
