import type { UnitSystem } from "@leeway/contract/account";
import { format } from "date-fns/format";
import { KM_PER_MILE, KM_PER_NAUTICAL_MILE, MS_PER_MINUTE } from "@/domain/units/conversions";

export const MISSING_VALUE = "—";

/** A value for display. `unit` is empty when the value is missing. */
export interface Quantity {
  value: string;
  unit: string;
  /** The value and the unit in one string. */
  text: string;
}

type Instant = number | string | Date;

export interface Formatter {
  distanceUnit: string;
  speedUnit: string;
  /** Converts kilometres or km/h to the number shown, for a chart axis or a stepper. */
  convertFromKm(valueKm: number): number;
  convertToKm(value: number): number;
  formatDistance(distanceKm: number | null): Quantity;
  /** Without decimals from 10 up, since a range is an estimate. */
  formatRange(rangeKm: number | null): Quantity;
  formatSpeed(speedKmh: number | null, fractionDigitCount?: number): Quantity;
  formatTemperature(temperatureC: number | null): Quantity;
  formatPower(powerKW: number | null): Quantity;
  formatEnergy(energyKWh: number | null): Quantity;
  formatConsumption(whPerKm: number | null): Quantity;
  formatPercent(percent: number | null): Quantity;
  formatEngineHours(durationH: number | null): Quantity;
  /** As h:mm. */
  formatDuration(durationH: number | null): Quantity;
  /** In the largest fitting unit, such as "40 s", "2 min", "3 h" or "5 days". */
  formatInterval(durationMs: number): string;
  formatTime(instant: Instant): string;
  formatDate(instant: Instant): string;
}

const UNITS = {
  metric: { kmPerUnit: 1, distanceUnit: "km", speedUnit: "km/h" },
  imperial: { kmPerUnit: KM_PER_MILE, distanceUnit: "mi", speedUnit: "mph" },
  nautical: { kmPerUnit: KM_PER_NAUTICAL_MILE, distanceUnit: "NM", speedUnit: "kn" },
} as const;

function createQuantity(value: string, unit: string): Quantity {
  return { value, unit, text: unit === "%" ? `${value}%` : `${value} ${unit}`.trim() };
}

function formatNumber(value: number | null, fractionDigitCount: number, unit: string): Quantity {
  if (value === null) return createQuantity(MISSING_VALUE, "");
  // Rounding first turns "-0.0" into "0.0".
  return createQuantity(Number(value.toFixed(fractionDigitCount)).toFixed(fractionDigitCount), unit);
}

function formatDuration(durationH: number | null): Quantity {
  if (durationH === null) return createQuantity(MISSING_VALUE, "");
  const minuteCount = Math.round(durationH * 60);
  return createQuantity(`${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, "0")}`, "h");
}

function formatInterval(durationMs: number): string {
  const minuteCount = Math.floor(durationMs / MS_PER_MINUTE);
  if (minuteCount < 1) return `${Math.max(0, Math.floor(durationMs / 1000))} s`;
  if (minuteCount < 120) return `${minuteCount} min`;
  const hourCount = Math.floor(minuteCount / 60);
  return hourCount < 48 ? `${hourCount} h` : `${Math.floor(hourCount / 24)} days`;
}

export function createFormatter(units: UnitSystem, uses24HourClock: boolean): Formatter {
  const { kmPerUnit, distanceUnit, speedUnit } = UNITS[units];

  function formatLength(valueKm: number | null, maxWithDecimal: number): Quantity {
    const value = valueKm === null ? null : valueKm / kmPerUnit;
    return formatNumber(value, (value ?? 0) < maxWithDecimal - 0.05 ? 1 : 0, distanceUnit);
  }

  return {
    distanceUnit,
    speedUnit,
    convertFromKm: (valueKm) => valueKm / kmPerUnit,
    convertToKm: (value) => value * kmPerUnit,
    formatDistance: (distanceKm) => formatLength(distanceKm, 1_000),
    formatRange: (rangeKm) => formatLength(rangeKm, 10),
    formatSpeed: (speedKmh, fractionDigitCount = 1) =>
      formatNumber(speedKmh === null ? null : speedKmh / kmPerUnit, fractionDigitCount, speedUnit),
    formatTemperature: (temperatureC) =>
      units === "imperial"
        ? formatNumber(temperatureC === null ? null : temperatureC * 1.8 + 32, 0, "°F")
        : formatNumber(temperatureC, 0, "°C"),
    formatPower: (powerKW) => formatNumber(powerKW, 1, "kW"),
    formatEnergy: (energyKWh) => formatNumber(energyKWh, 1, "kWh"),
    formatConsumption: (whPerKm) =>
      formatNumber(whPerKm === null ? null : whPerKm * kmPerUnit, 0, `Wh/${distanceUnit}`),
    formatPercent: (percent) => formatNumber(percent, 0, "%"),
    formatEngineHours: (durationH) => formatNumber(durationH, 1, "h"),
    formatDuration,
    formatInterval,
    formatTime: (instant) => format(instant, uses24HourClock ? "HH:mm" : "h:mm a"),
    formatDate: (instant) => format(instant, "d MMM yyyy"),
  };
}
