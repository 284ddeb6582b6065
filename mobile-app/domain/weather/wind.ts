import type { ForecastStep } from "@leeway/contract/weather";
import { KMH_PER_KNOT, KMH_PER_METER_PER_SECOND } from "@/domain/units/conversions";
import { listStepsBetween } from "@/domain/weather/forecast";

const CAUTION_WIND_KN = 15;
const WARNING_WIND_KN = 20;

export type WindLevel = "normal" | "caution" | "warning";

export interface StrongWind {
  level: Exclude<WindLevel, "normal">;
  /** The first step at `level`. It can have started before the period. */
  startMs: number;
  /** The start of a caution that precedes a warning. */
  earlierCautionMs: number | null;
  /** The highest wind or gust of the period. */
  peakKmh: number;
}

/** The higher of the wind and the gust. */
function getPeakWindKmh({ windMs, gustMs }: ForecastStep): number {
  return Math.max(windMs, gustMs ?? 0) * KMH_PER_METER_PER_SECOND;
}

export function getWindLevel(step: ForecastStep): WindLevel {
  // Rounded as it is displayed, so that "15 kn" always carries a caution.
  const peakKn = Math.round(getPeakWindKmh(step) / KMH_PER_KNOT);
  if (peakKn >= WARNING_WIND_KN) return "warning";
  return peakKn >= CAUTION_WIND_KN ? "caution" : "normal";
}

export function getHighestWindLevel(steps: readonly ForecastStep[]): WindLevel {
  const levels = steps.map(getWindLevel);
  if (levels.includes("warning")) return "warning";
  return levels.includes("caution") ? "caution" : "normal";
}

/** Null when no step from `startMs` to `endMs` reaches the caution level. */
export function findStrongWind(
  steps: readonly ForecastStep[],
  startMs: number,
  endMs: number,
): StrongWind | null {
  const strongSteps = listStepsBetween(steps, startMs, endMs).filter(
    (step) => getWindLevel(step) !== "normal",
  );
  const level = getHighestWindLevel(strongSteps);
  const [firstStep] = strongSteps;
  const onsetStep = strongSteps.find((step) => getWindLevel(step) === level);
  if (!firstStep || !onsetStep || level === "normal") return null;
  return {
    level,
    startMs: Date.parse(onsetStep.ts),
    earlierCautionMs: firstStep === onsetStep ? null : Date.parse(firstStep.ts),
    peakKmh: Math.max(...strongSteps.map(getPeakWindKmh)),
  };
}
