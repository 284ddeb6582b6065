import type { DealerRepository } from "@leeway/server/dealers/repository";

export function createMemoryDealerRepository(): DealerRepository {
  return {};
}
