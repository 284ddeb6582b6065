import type { Place } from "@leeway/contract/places";
import { and, between, desc, eq, getTableColumns, not, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { createPostgresImportTarget } from "../imports/postgres-import-target";
import type { PlaceRepository, StoredPlace } from "./repository";
import { INDEXED_PREFIX_LENGTHS, placeKeys, places } from "./tables";

const LAST_CODE_POINT = "\u{10ffff}";

function buildKeyRows(place: StoredPlace): (typeof placeKeys.$inferInsert)[] {
  const { id: placeId, population, nameKeys, alternateKeys } = place;
  return [
    ...nameKeys.map((key) => ({ placeId, key, population, isAlternate: false })),
    ...alternateKeys.map((key) => ({ placeId, key, population, isAlternate: true })),
  ];
}

function buildPrefixCondition(prefix: string): SQL {
  const { length } = [...prefix];
  return INDEXED_PREFIX_LENGTHS.includes(length)
    ? sql`left(${placeKeys.key}, ${sql.raw(String(length))}) = ${prefix}`
    : between(placeKeys.key, prefix, prefix + LAST_CODE_POINT);
}

export function createPostgresPlaceRepository(database: Database): PlaceRepository {
  function listMostPopulous(condition: SQL | undefined, limit: number): Promise<Place[]> {
    const matches = database
      .select({ placeId: placeKeys.placeId })
      .from(placeKeys)
      .where(condition)
      .orderBy(desc(placeKeys.population))
      .limit(limit)
      .as("matches");
    return database
      .select(getTableColumns(places))
      .from(matches)
      .innerJoin(places, eq(places.id, matches.placeId))
      .orderBy(desc(places.population));
  }

  return {
    ...createPostgresImportTarget<StoredPlace>(database, [
      { table: places, idColumn: places.id, buildRows: (place) => place },
      { table: placeKeys, idColumn: placeKeys.placeId, buildRows: buildKeyRows },
    ]),
    listByKey: (key, limit) => listMostPopulous(eq(placeKeys.key, key), limit),
    listByPrefix: (prefix, limit) =>
      listMostPopulous(and(buildPrefixCondition(prefix), not(placeKeys.isAlternate)), limit),
  };
}
