import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";

export type LearnStores = object;

export function createLearnStores(_ports: Ports, _stores: CoreStores): LearnStores {
  return {};
}
