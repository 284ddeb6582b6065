import type { Place } from "@leeway/contract/places";
import type { ImportTarget } from "../imports/import-target";

export interface StoredPlace extends Place {
  /** Search keys of the name. */
  nameKeys: string[];
  /** Search keys of names in other languages. They match only in full. */
  alternateKeys: string[];
}

/** Both lists have the most populous place first. */
export interface PlaceRepository extends ImportTarget<StoredPlace> {
  /** Places with `key` among their name keys or alternate keys. */
  listByKey(key: string, limit: number): Promise<Place[]>;
  /** Places with a name key that starts with `prefix`, once for each such key. */
  listByPrefix(prefix: string, limit: number): Promise<Place[]>;
}
