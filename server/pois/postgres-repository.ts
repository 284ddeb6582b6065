import type { Poi } from "@leeway/contract/pois";
import type { Database } from "../database/connection";
import { prepareBoxQuery } from "../geo/spatial-sql";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { PoiRepository } from "./repository";
import { pois } from "./tables";

const COLUMNS = `id, kind, name, lat, lon, address, phone, website, cuisine,
  opening_hours as "openingHours", has_fee as "hasFee", null as "dealerId"`;

export function createPostgresPoiRepository(database: Database): PoiRepository {
  return {
    ...createPostgresImportTarget(database, [{ table: pois, idColumn: pois.id, buildRows: (poi) => poi }]),
    listInBox: prepareBoxQuery<Poi>(database, "pois", COLUMNS),
  };
}
