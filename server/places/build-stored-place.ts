import type { Place } from "@leeway/contract/places";
import type { StoredPlace } from "./repository";
import { buildSearchKey, buildSearchKeys } from "./search-keys";

const countryNames = new Intl.DisplayNames("en", { type: "region" });

interface PlaceSource extends Omit<Place, "country"> {
  /** A transliteration of `name`. */
  asciiName?: string;
  alternateNames?: string[];
}

export function buildStoredPlace({ asciiName, alternateNames = [], ...place }: PlaceSource): StoredPlace {
  const nameKeys = new Set([...buildSearchKeys(place.name), buildSearchKey(asciiName || place.name)]);
  const alternateKeys = new Set(alternateNames.flatMap(buildSearchKeys));
  return {
    country: place.countryCode && (countryNames.of(place.countryCode) ?? place.countryCode),
    nameKeys: [...nameKeys],
    alternateKeys: [...alternateKeys].filter((key) => !nameKeys.has(key)),
    ...place,
  };
}
