import type { Coordinate } from "@leeway/contract/fields";
import type { ForecastStep } from "@leeway/contract/weather";
import type { ImportTarget } from "../imports/import-target";

/** The forecast for one location. */
export interface StoredForecast extends Coordinate {
  id: string;
  /** Earliest first. */
  steps: ForecastStep[];
  /** The end of the last step. */
  expiresAt: string;
}

export interface ForecastSearch {
  origin: Coordinate;
  radiusKm: number;
  expiresAfter: string;
}

export interface ForecastRepository extends ImportTarget<StoredForecast> {
  /** The steps of the nearest forecast that meets `search`. */
  findNearestSteps(search: ForecastSearch): Promise<ForecastStep[] | undefined>;
}
