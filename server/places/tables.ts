import { sql } from "drizzle-orm";
import { boolean, customType, index, integer, pgTable, text } from "drizzle-orm/pg-core";
import { COORDINATE_COLUMNS } from "../geo/spatial-sql";

/** In byte order, the texts with a common prefix form one index range in every locale. */
const byteOrderedText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });

/** A prefix this short matches too many keys to sort, so each length has an index in population order. */
export const INDEXED_PREFIX_LENGTHS = [1, 2, 3];

export const places = pgTable("places", {
  id: byteOrderedText().primaryKey(),
  name: text().notNull(),
  ...COORDINATE_COLUMNS,
  region: text().notNull(),
  country: text().notNull(),
  countryCode: text("country_code").notNull(),
  population: integer().notNull(),
});

/** Written only together with `places`, by the import. */
export const placeKeys = pgTable(
  "place_keys",
  {
    placeId: byteOrderedText("place_id").notNull(),
    key: byteOrderedText().notNull(),
    isAlternate: boolean("is_alternate").notNull(),
    population: integer().notNull(),
  },
  (table) => [
    index().on(table.placeId),
    // Holds every column, so that a search reads no table rows.
    index("place_keys_key_index").on(table.key, table.isAlternate, table.population, table.placeId),
    ...INDEXED_PREFIX_LENGTHS.map((length) =>
      index(`place_keys_prefix_${length}_index`)
        .on(sql.raw(`left(key, ${length})`), table.population)
        .where(sql`not is_alternate`),
    ),
  ],
);
