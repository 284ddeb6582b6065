import type { Coordinate } from "@leeway/contract/fields";
import { FORECAST_STEP_MS, type ForecastStep } from "@leeway/contract/weather";
import { startOfDay } from "date-fns/startOfDay";
import { getPosition, getTimes } from "suncalc";
import { MS_PER_HOUR } from "@/domain/units/conversions";
import { listRemainingSteps } from "@/domain/weather/forecast";

export interface ForecastDay {
  /** Midnight in the phone's time zone. */
  startMs: number;
  steps: ForecastStep[];
}

export type Daylight = { kind: "normal"; sunrise: Date; sunset: Date } | { kind: "polarDay" | "polarNight" };

/** Groups the steps that have not ended by calendar day. The current step counts as today's. */
export function groupStepsByDay(steps: readonly ForecastStep[], nowMs: number): ForecastDay[] {
  const days: ForecastDay[] = [];
  for (const step of listRemainingSteps(steps, nowMs)) {
    const startMs = startOfDay(Math.max(Date.parse(step.ts), nowMs)).getTime();
    const lastDay = days.at(-1);
    if (lastDay?.startMs === startMs) lastDay.steps.push(step);
    else days.push({ startMs, steps: [step] });
  }
  return days;
}

export function getDaylight({ lat, lon }: Coordinate, dayStartMs: number): Daylight {
  const { sunrise, sunset, alwaysUp } = getTimes(new Date(dayStartMs + 12 * MS_PER_HOUR), lat, lon);
  if (sunrise && sunset) return { kind: "normal", sunrise, sunset };
  return { kind: alwaysUp ? "polarDay" : "polarNight" };
}

/** Whether the sun is below the horizon in the middle of the step. */
export function isNightStep({ lat, lon }: Coordinate, step: ForecastStep): boolean {
  return getPosition(new Date(Date.parse(step.ts) + FORECAST_STEP_MS / 2), lat, lon).altitude < 0;
}
