import { FORECAST_STEP_MS, type ForecastStep } from "@leeway/contract/weather";
import { buildStoredForecast } from "@leeway/server/weather/build-stored-forecast";
import type { StoredForecast } from "@leeway/server/weather/repository";
import { describeWeatherCode } from "@leeway/server/weather/weather-codes";
import { TOWNS } from "../../simulation/lake";

type Spell = [stepCount: number, windMs: number, windDeg: number, meanTempC: number, weatherCode: number];

/** Six days. Gusts reach the caution level (7.7 m/s) on the second day, and the warning level (10.3 m/s) on the fourth. */
const SPELLS: Spell[] = [
  [3, 2.2, 240, 19, 0],
  [3, 2.9, 250, 19, 1],
  [3, 3.8, 260, 18, 2],
  [3, 5.8, 270, 17, 3],
  [2, 4.2, 290, 16, 61],
  [4, 2.6, 40, 18, 2],
  [4, 3.3, 170, 21, 1],
  [2, 6, 220, 20, 3],
  [2, 10.4, 250, 16, 95],
  [2, 8.2, 270, 14, 81],
  [2, 4.4, 300, 14, 53],
  [2, 1.2, 20, 14, 45],
  [5, 2.4, 60, 17, 2],
  [11, 3, 70, 19, 0],
];

const GUST_FACTOR = 1.5;
const DAILY_TEMPERATURE_AMPLITUDE_C = 4;
const WARMEST_HOUR_UTC = 14;

function buildStep(
  [, meanWindMs, windDeg, meanTempC, weatherCode]: Spell,
  startMs: number,
  index: number,
): ForecastStep {
  const start = new Date(startMs);
  const dayAngleRad = ((start.getUTCHours() - WARMEST_HOUR_UTC) / 24) * 2 * Math.PI;
  const variation = Math.sin(index * 1.7);
  const windMs = meanWindMs + 0.4 * variation;
  return {
    ts: start.toISOString(),
    tempC: Number((meanTempC + DAILY_TEMPERATURE_AMPLITUDE_C * Math.cos(dayAngleRad)).toFixed(1)),
    windMs: Number(windMs.toFixed(1)),
    windDeg: Math.round(windDeg + 10 * variation),
    gustMs: Number((windMs * GUST_FACTOR).toFixed(1)),
    ...describeWeatherCode(weatherCode),
  };
}

/** The same weather for every town, from the step that contains `nowMs`. */
export function buildLakeForecasts(nowMs: number): StoredForecast[] {
  const firstStartMs = nowMs - (nowMs % FORECAST_STEP_MS);
  const steps = SPELLS.flatMap((spell) => Array.from({ length: spell[0] }, () => spell)).map((spell, index) =>
    buildStep(spell, firstStartMs + index * FORECAST_STEP_MS, index),
  );
  return TOWNS.map((town) => buildStoredForecast(town, steps));
}
