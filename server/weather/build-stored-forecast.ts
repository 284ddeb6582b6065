import type { Coordinate } from "@leeway/contract/fields";
import { FORECAST_STEP_MS, type ForecastStep } from "@leeway/contract/weather";
import type { StoredForecast } from "./repository";

/** Locations within about 100 m share an id, so the later import overwrites the earlier one. */
const ID_DECIMAL_COUNT = 3;

/** `steps` must not be empty. */
export function buildStoredForecast({ lat, lon }: Coordinate, steps: ForecastStep[]): StoredForecast {
  const lastStartMs = Math.max(...steps.map((step) => Date.parse(step.ts)));
  return {
    id: `${lat.toFixed(ID_DECIMAL_COUNT)},${lon.toFixed(ID_DECIMAL_COUNT)}`,
    lat,
    lon,
    steps,
    expiresAt: new Date(lastStartMs + FORECAST_STEP_MS).toISOString(),
  };
}
