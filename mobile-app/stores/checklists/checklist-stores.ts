import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";

export type ChecklistStores = object;

export function createChecklistStores(_ports: Ports, _stores: CoreStores): ChecklistStores {
  return {};
}
