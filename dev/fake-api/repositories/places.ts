import type { PlaceRepository } from "@leeway/server/places/repository";

export function createMemoryPlaceRepository(): PlaceRepository {
  return {};
}
