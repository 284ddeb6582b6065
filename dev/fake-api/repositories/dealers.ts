import type { Dealer } from "@leeway/contract/dealers";
import type { DealerRepository } from "@leeway/server/dealers/repository";
import { getGreatCircleDistanceKm, sortByDistance } from "@leeway/server/geo/sphere";
import { roundTo } from "@/domain/statistics";
import { createImportedTable } from "./imported-table";

export function createMemoryDealerRepository(): DealerRepository {
  const { importBatches, listAll, listInBox } = createImportedTable<Dealer>();
  return {
    importBatches,
    listInBox,
    listNearest: async (origin, limit) =>
      sortByDistance(listAll(), origin)
        .slice(0, limit)
        .map((dealer) => ({
          ...dealer,
          distanceKm: roundTo(getGreatCircleDistanceKm(origin, dealer), 3),
        })),
  };
}
