import type { Coordinate } from "@leeway/contract/fields";
import type { Quantity } from "@/domain/units/formatter";
import { t } from "@/i18n";

/** In degrees and decimal minutes, as on a chart. */
function formatAngle(angleDeg: number, hemisphere: "N" | "S" | "E" | "W"): Quantity {
  // Rounding first keeps 59.96′ from showing as 60.0′.
  const tenthMinuteCount = Math.round(Math.abs(angleDeg) * 600);
  const minutes = ((tenthMinuteCount % 600) / 10).toFixed(1).padStart(4, "0");
  const value = `${Math.floor(tenthMinuteCount / 600)}°${minutes}′`;
  const unit = t(`compass.points.${hemisphere}.short`);
  return { value, unit, text: `${value} ${unit}` };
}

export function formatLatitude(lat: number): Quantity {
  return formatAngle(lat, lat < 0 ? "S" : "N");
}

export function formatLongitude(lon: number): Quantity {
  return formatAngle(lon, lon < 0 ? "W" : "E");
}

export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${formatLatitude(lat).text}, ${formatLongitude(lon).text}`;
}
