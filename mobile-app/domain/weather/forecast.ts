import { type Coordinate, coordinateSchema } from "@leeway/contract/fields";
import { FORECAST_STEP_MS, type ForecastStep, forecastStepSchema } from "@leeway/contract/weather";
import * as z from "zod";
import { getDistanceKm } from "@/domain/geo/geodesy";

/** About the grid spacing of a regional weather model. */
const NEARBY_RADIUS_KM = 5;

export const forecastSchema = coordinateSchema.extend({
  /** The place or trip that it was fetched for; null for the phone's position. */
  name: z.string().nullable(),
  fetchedAtMs: z.number(),
  /** A pinned forecast stays in the cache until its last step ends. */
  isPinned: z.boolean(),
  /** In time order, possibly with gaps. */
  steps: z.array(forecastStepSchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

export type ForecastLocation = Pick<Forecast, "lat" | "lon" | "name">;

function isForecastNear(forecast: Forecast, coordinate: Coordinate): boolean {
  return getDistanceKm(forecast, coordinate) <= NEARBY_RADIUS_KM;
}

export function sortNewestFirst(forecasts: Iterable<Forecast>): Forecast[] {
  return [...forecasts].sort((a, b) => b.fetchedAtMs - a.fetchedAtMs);
}

/** The most recently fetched forecast that applies to `coordinate`. Its steps can all be in the past. */
export function findForecastNear(
  forecasts: ReadonlyMap<string, Forecast>,
  coordinate: Coordinate,
): Forecast | undefined {
  return sortNewestFirst(forecasts.values()).find((forecast) => isForecastNear(forecast, coordinate));
}

/** The steps that have not ended at `nowMs`. */
export function listRemainingSteps(steps: readonly ForecastStep[], nowMs: number): ForecastStep[] {
  return steps.filter((step) => Date.parse(step.ts) + FORECAST_STEP_MS > nowMs);
}

/** The steps that overlap the period from `startMs` to `endMs`. */
export function listStepsBetween(
  steps: readonly ForecastStep[],
  startMs: number,
  endMs: number,
): ForecastStep[] {
  return listRemainingSteps(steps, startMs).filter((step) => Date.parse(step.ts) <= endMs);
}

/** Undefined when `nowMs` falls in a gap or outside the forecast. */
export function findCurrentStep(steps: readonly ForecastStep[], nowMs: number): ForecastStep | undefined {
  return listStepsBetween(steps, nowMs, nowMs)[0];
}
