import type { PoiRepository } from "@leeway/server/pois/repository";

export function createMemoryPoiRepository(): PoiRepository {
  return {};
}
