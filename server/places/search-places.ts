import { createTextSchema } from "@leeway/contract/fields";
import { MAX_PLACE_QUERY_LENGTH, PLACE_NOT_FOUND_CODE, type Place } from "@leeway/contract/places";
import { ApiError } from "../http/api-error";
import type { PlaceRepository } from "./repository";
import { buildSearchKey, buildSearchKeys } from "./search-keys";

export const placeQuerySchema = createTextSchema(MAX_PLACE_QUERY_LENGTH, "Enter a place.");

const MAX_PREFIX_MATCHES = 20;
const MAX_EXACT_MATCHES = 50;

/** Splits "Lindau, Switzerland" into the keys of the name and of the areas that contain the place. */
function parseQuery(query: string): { nameKey: string; areaKeys: string[] } {
  const [nameKey = "", ...areaKeys] = query.split(",").map(buildSearchKey);
  return { nameKey, areaKeys };
}

function isInArea({ region, country, countryCode }: Place, areaKey: string): boolean {
  return [region, country, countryCode].flatMap(buildSearchKeys).some((key) => key.startsWith(areaKey));
}

/** The places whose name starts with `query`, most populous first. */
export async function searchPlaces(places: PlaceRepository, query: string): Promise<Place[]> {
  const { nameKey, areaKeys } = parseQuery(query);
  if (!nameKey) return [];
  // Exact matches have their own limit, so that Augsburg and Auckland cannot displace the village of Au.
  const matches = await Promise.all([
    places.listByKey(nameKey, MAX_EXACT_MATCHES),
    places.listByPrefix(nameKey, MAX_PREFIX_MATCHES),
  ]);
  const placesById = new Map(matches.flat().map((place) => [place.id, place]));
  return [...placesById.values()]
    .filter((place) => areaKeys.every((areaKey) => isInArea(place, areaKey)))
    .sort((first, second) => second.population - first.population);
}

/** The most populous place with exactly this name, else the most populous match. Throws a 404 error. */
export async function resolvePlace(places: PlaceRepository, query: string): Promise<Place> {
  const { nameKey } = parseQuery(query);
  const matches = await searchPlaces(places, query);
  const place = matches.find(({ name }) => buildSearchKeys(name).includes(nameKey)) ?? matches[0];
  if (place) return place;
  throw new ApiError(404, PLACE_NOT_FOUND_CODE, "No place has that name. Try a town nearby.");
}
