import { buildStoredPlace } from "@leeway/server/places/build-stored-place";
import type { StoredPlace } from "@leeway/server/places/repository";
import { TOWNS } from "../../simulation/lake";

const REGIONS_BY_COUNTRY: Record<string, string> = {
  DE: "Baden-Württemberg",
  CH: "Thurgau",
  AT: "Vorarlberg",
};
const REGIONS_BY_TOWN: Record<string, string> = { Lindau: "Bavaria", Rorschach: "St. Gallen" };

/** Shares its name with the town on the lake, so that the search offers a choice. */
const SWISS_LINDAU = {
  name: "Lindau",
  region: "Zurich",
  countryCode: "CH",
  lat: 47.443,
  lon: 8.673,
  population: 5600,
};

const LAKE_TOWNS = TOWNS.map((town) => ({
  ...town,
  region: REGIONS_BY_TOWN[town.name] ?? REGIONS_BY_COUNTRY[town.countryCode] ?? "",
}));

export const LAKE_PLACES: StoredPlace[] = [...LAKE_TOWNS, SWISS_LINDAU].map((town) =>
  buildStoredPlace({ ...town, id: `${town.countryCode}/${town.name}` }),
);
