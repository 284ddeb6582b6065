import type { Poi } from "@leeway/contract/pois";
import type { PoiRepository } from "@leeway/server/pois/repository";
import { createImportedTable } from "./imported-table";

export function createMemoryPoiRepository(): PoiRepository {
  return createImportedTable<Poi>();
}
