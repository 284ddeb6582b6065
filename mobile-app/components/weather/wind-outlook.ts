import type { ForecastStep } from "@leeway/contract/weather";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import type { Formatter } from "@/domain/units/formatter";
import { findStrongWind, type StrongWind } from "@/domain/weather/wind";
import { t } from "@/i18n";

export interface WindOutlook {
  level: StrongWind["level"];
  /** The period's highest level and the time at which the wind reaches it. */
  title: string;
  peakSpeed: string;
  /** A caution that starts before the warning of the title. */
  earlierCaution: string | null;
}

function describeOnset(
  level: StrongWind["level"],
  startMs: number,
  formatter: Formatter,
  nowMs: number,
): string {
  const day = (["today", "tomorrow"] as const)[differenceInCalendarDays(startMs, nowMs)] ?? "later";
  return t(`weather.strongWind.${startMs <= nowMs ? "now" : day}`, {
    level: t(`weather.levels.${level}`),
    time: formatter.formatTime(startMs),
    weekday: format(startMs, "EEEE"),
  });
}

/** Null when the wind stays below the caution level from `nowMs` to `endMs`. */
export function buildWindOutlook(
  steps: readonly ForecastStep[],
  formatter: Formatter,
  nowMs: number,
  endMs: number,
): WindOutlook | null {
  const strongWind = findStrongWind(steps, nowMs, endMs);
  if (!strongWind) return null;
  const { level, startMs, earlierCautionMs, peakKmh } = strongWind;
  return {
    level,
    title: describeOnset(level, startMs, formatter, nowMs),
    peakSpeed: formatter.formatSpeed(peakKmh, 0).text,
    earlierCaution:
      earlierCautionMs === null ? null : describeOnset("caution", earlierCautionMs, formatter, nowMs),
  };
}
