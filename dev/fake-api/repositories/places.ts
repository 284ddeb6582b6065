import type { Place } from "@leeway/contract/places";
import type { PlaceRepository, StoredPlace } from "@leeway/server/places/repository";
import { createImportedTable } from "./imported-table";

export function createMemoryPlaceRepository(): PlaceRepository {
  const { importBatches, listAll } = createImportedTable<StoredPlace>();

  function listMostPopulous(isMatch: (place: StoredPlace) => boolean, limit: number): Place[] {
    return listAll()
      .filter(isMatch)
      .sort((first, second) => second.population - first.population)
      .slice(0, limit)
      .map(({ nameKeys: _, alternateKeys: __, ...place }) => place);
  }

  return {
    importBatches,
    listByKey: async (key, limit) =>
      listMostPopulous((place) => [...place.nameKeys, ...place.alternateKeys].includes(key), limit),
    listByPrefix: async (prefix, limit) =>
      listMostPopulous((place) => place.nameKeys.some((key) => key.startsWith(prefix)), limit),
  };
}
