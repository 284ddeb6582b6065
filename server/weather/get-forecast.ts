import type { Coordinate } from "@leeway/contract/fields";
import {
  FORECAST_DAYS,
  FORECAST_EXPIRED_CODE,
  FORECAST_STEP_MS,
  type ForecastStep,
  NO_FORECAST_NEARBY_CODE,
} from "@leeway/contract/weather";
import { ApiError } from "../http/api-error";
import type { ForecastRepository } from "./repository";

export const FORECAST_RADIUS_KM = 50;

const MAX_STEP_COUNT = (FORECAST_DAYS * 86_400_000) / FORECAST_STEP_MS;
const EPOCH = new Date(0).toISOString();

/** The steps that have not ended, from the nearest forecast that has any. Throws a 404 error. */
export async function getForecast(
  forecasts: ForecastRepository,
  origin: Coordinate,
): Promise<ForecastStep[]> {
  const now = new Date();
  const area = { origin, radiusKm: FORECAST_RADIUS_KM };

  const steps = await forecasts.findNearestSteps({ expiresAfter: now.toISOString(), ...area });
  if (steps) {
    const firstIndex = steps.findIndex((step) => Date.parse(step.ts) + FORECAST_STEP_MS > now.getTime());
    return steps.slice(firstIndex, firstIndex + MAX_STEP_COUNT);
  }

  if (await forecasts.findNearestSteps({ expiresAfter: EPOCH, ...area })) {
    throw new ApiError(404, FORECAST_EXPIRED_CODE, "The forecast for this area is out of date.");
  }
  throw new ApiError(404, NO_FORECAST_NEARBY_CODE, "There is no forecast for this area.");
}
