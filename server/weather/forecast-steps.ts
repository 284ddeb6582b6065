import { FORECAST_STEP_MS, type ForecastStep } from "@leeway/contract/weather";
import { describeWeatherCode } from "./weather-codes";

export interface ForecastHour {
  startMs: number;
  tempC: number | null;
  windMs: number | null;
  windDeg: number | null;
  gustMs: number | null;
  weatherCode: number | null;
}

/** Undefined if no hour has a temperature, a wind speed or a wind direction: a gap must not read as a calm. */
function buildStep(startMs: number, hours: ForecastHour[]): ForecastStep | undefined {
  function listValues(field: keyof ForecastHour): number[] {
    return hours.flatMap((hour) => hour[field] ?? []);
  }
  function getHighestValue(field: keyof ForecastHour): number | null {
    const values = listValues(field);
    return values.length > 0 ? Math.max(...values) : null;
  }

  const [tempC] = listValues("tempC");
  const [windMs] = listValues("windMs");
  const [windDeg] = listValues("windDeg");
  if (tempC === undefined || windMs === undefined || windDeg === undefined) return undefined;
  return {
    ts: new Date(startMs).toISOString(),
    tempC,
    windMs,
    windDeg,
    gustMs: getHighestValue("gustMs"),
    ...describeWeatherCode(getHighestValue("weatherCode")),
  };
}

/** Groups ascending `hours` into 3-hour steps, counted from the first hour. */
export function buildForecastSteps(hours: ForecastHour[]): ForecastStep[] {
  const firstStartMs = hours[0]?.startMs ?? 0;
  const hoursByStep = new Map<number, ForecastHour[]>();
  for (const hour of hours) {
    const stepStartMs = hour.startMs - ((hour.startMs - firstStartMs) % FORECAST_STEP_MS);
    hoursByStep.set(stepStartMs, [...(hoursByStep.get(stepStartMs) ?? []), hour]);
  }
  return [...hoursByStep].flatMap(([startMs, stepHours]) => buildStep(startMs, stepHours) ?? []);
}
