import { KMH_PER_KNOT } from "../units/conversions";
import type { TelemetrySample } from "./sample";

/** How long an invalid field keeps its last valid value. */
const READING_HOLD_MS = 5_000;

export interface Readings {
  socPct: number | null;
  packKWhRemaining: number | null;
  throttlePct: number | null;
  powerKW: number | null;
  speedKmh: number | null;
  motorTempC: number | null;
  engineHours: number | null;
}

export interface HeldReadings {
  readings: Readings;
  /** When each field was last valid. */
  validAtMs: Partial<Record<keyof Readings, number>>;
}

export const EMPTY_READINGS: Readings = {
  socPct: null,
  packKWhRemaining: null,
  throttlePct: null,
  powerKW: null,
  speedKmh: null,
  motorTempC: null,
  engineHours: null,
};

export function updateReadings(previous: HeldReadings, sample: TelemetrySample, nowMs: number): HeldReadings {
  const validAtMs = { ...previous.validAtMs };
  const resolveReading = (name: keyof Readings, value: number | null | undefined): number | null => {
    if (value !== undefined) {
      validAtMs[name] = nowMs;
      return value;
    }
    const ageMs = nowMs - (validAtMs[name] ?? Number.NEGATIVE_INFINITY);
    return ageMs >= 0 && ageMs <= READING_HOLD_MS ? previous.readings[name] : null;
  };
  const { speedKn } = sample;
  const readings = {
    socPct: resolveReading("socPct", sample.socPct),
    packKWhRemaining: resolveReading("packKWhRemaining", sample.packKWhRemaining),
    throttlePct: resolveReading("throttlePct", sample.throttlePct),
    powerKW: resolveReading("powerKW", sample.powerKW),
    speedKmh: resolveReading("speedKmh", typeof speedKn === "number" ? speedKn * KMH_PER_KNOT : speedKn),
    motorTempC: resolveReading("motorTempC", sample.motorTempC),
    engineHours: resolveReading("engineHours", sample.engineHours),
  };
  return { readings, validAtMs };
}
