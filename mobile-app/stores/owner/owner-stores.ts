import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";

export type OwnerStores = object;

export function createOwnerStores(_ports: Ports, _stores: CoreStores): OwnerStores {
  return {};
}
