import type { Coordinate } from "@leeway/contract/fields";
import type { ForecastStep, WeatherCondition } from "@leeway/contract/weather";
import { format } from "date-fns/format";
import { isSameDay } from "date-fns/isSameDay";
import { buildWindOutlook } from "@/components/weather/wind-outlook";
import type { GlyphName, Tone } from "@/design-system";
import { getCompassPoint } from "@/domain/compass/compass-point";
import { KMH_PER_METER_PER_SECOND, MS_PER_HOUR } from "@/domain/units/conversions";
import type { Formatter, Quantity } from "@/domain/units/formatter";
import { type ForecastDay, isNightStep } from "@/domain/weather/forecast-days";
import { getHighestWindLevel, getWindLevel, type WindLevel } from "@/domain/weather/wind";
import { t } from "@/i18n";

const WIND_NOTICE_PERIOD_MS = 24 * MS_PER_HOUR;

export const WIND_APPEARANCE = {
  normal: { tone: "neutral", icon: null },
  caution: { tone: "warning", icon: "warning" },
  warning: { tone: "danger", icon: "report" },
} as const;

export interface StepViewModel {
  time: string;
  temperature: string;
  description: string;
  condition: WeatherCondition;
  isNight: boolean;
  wind: Quantity;
  gust: Quantity | null;
  windDeg: number;
  windLevel: WindLevel;
  spokenText: string;
}

export interface DayViewModel {
  startMs: number;
  name: string;
  maxTemperature: string;
  windLevel: WindLevel;
  spokenText: string;
}

interface WindNotice {
  tone: Tone;
  icon: GlyphName;
  title: string;
  detail: string;
}

function formatDegrees(formatter: Formatter, temperatureC: number): string {
  return `${formatter.formatTemperature(temperatureC).value}°`;
}

function joinSpokenText(parts: (string | null)[], windLevel: WindLevel): string {
  return [...parts, windLevel !== "normal" && t(`weather.levels.${windLevel}`)].filter(Boolean).join(", ");
}

export function buildStepViewModel(
  step: ForecastStep,
  coordinate: Coordinate,
  formatter: Formatter,
  nowMs: number,
): StepViewModel {
  const formatWind = (speedMs: number): Quantity =>
    formatter.formatSpeed(speedMs * KMH_PER_METER_PER_SECOND, 0);
  const { description, condition, windDeg } = step;
  const time = Date.parse(step.ts) <= nowMs ? t("weather.now") : formatter.formatTime(step.ts);
  const wind = formatWind(step.windMs);
  const gust = step.gustMs === null ? null : formatWind(step.gustMs);
  const windLevel = getWindLevel(step);
  const spokenParts = [
    time,
    formatter.formatTemperature(step.tempC).text,
    description,
    t("weather.windFrom", { direction: t(`compass.points.${getCompassPoint(windDeg)}.long`) }),
    wind.text,
    gust && t("weather.gusts", { speed: gust.text }),
  ];
  return {
    time,
    description,
    condition,
    wind,
    gust,
    windDeg,
    windLevel,
    temperature: formatDegrees(formatter, step.tempC),
    isNight: isNightStep(coordinate, step),
    spokenText: joinSpokenText(spokenParts, windLevel),
  };
}

export function buildDayViewModel(
  { startMs, steps }: ForecastDay,
  formatter: Formatter,
  nowMs: number,
): DayViewModel {
  const formatDay = (pattern: string): string =>
    isSameDay(startMs, nowMs) ? t("common.today") : format(startMs, pattern);
  const maxTemperature = formatDegrees(formatter, Math.max(...steps.map((step) => step.tempC)));
  const windLevel = getHighestWindLevel(steps);
  const dayLabel = t("weather.dayLabel", { day: formatDay("EEEE"), temperature: maxTemperature });
  return {
    startMs,
    maxTemperature,
    windLevel,
    name: formatDay("EEE"),
    spokenText: joinSpokenText([dayLabel], windLevel),
  };
}

/** Null when the wind stays below the caution level for the next 24 hours. */
export function buildWindNotice(
  steps: readonly ForecastStep[],
  formatter: Formatter,
  nowMs: number,
): WindNotice | null {
  const outlook = buildWindOutlook(steps, formatter, nowMs, nowMs + WIND_NOTICE_PERIOD_MS);
  if (!outlook) return null;
  const { level, title, peakSpeed, earlierCaution } = outlook;
  const advice = t(`weather.strongWind.${level}`, { speed: peakSpeed });
  return {
    ...WIND_APPEARANCE[level],
    title,
    detail: earlierCaution ? `${advice} ${earlierCaution}.` : advice,
  };
}
