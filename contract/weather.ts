import * as z from "zod";
import { timestampSchema } from "./fields";

export const FORECAST_STEP_MS = 3 * 3_600_000;
export const FORECAST_DAYS = 5;

/** The error codes of `GET /weather`, both with status 404. */
export const NO_FORECAST_NEARBY_CODE = "no_forecast_nearby";
export const FORECAST_EXPIRED_CODE = "forecast_expired";

export const WEATHER_CONDITIONS = [
  "clear",
  "partlyCloudy",
  "cloudy",
  "fog",
  "drizzle",
  "rain",
  "snow",
  "thunderstorm",
  "unknown",
] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

/** The weather from `ts` for `FORECAST_STEP_MS`. */
export const forecastStepSchema = z.object({
  ts: timestampSchema,
  tempC: z.number(),
  windMs: z.number(),
  /** The true direction that the wind comes from. */
  windDeg: z.number(),
  /** The highest gust of the step; null where the forecast has none. */
  gustMs: z.number().nullable(),
  description: z.string(),
  condition: z.enum(WEATHER_CONDITIONS),
});
export type ForecastStep = z.infer<typeof forecastStepSchema>;
