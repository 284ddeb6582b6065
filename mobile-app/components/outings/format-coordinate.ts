import type { Coordinate } from "@leeway/contract/fields";

const THOUSANDTHS_PER_DEGREE = 60_000;

function formatAngle(angleDeg: number, hemisphere: string): string {
  // Rounding first keeps 59.9996′ from being shown as 60.000′.
  const thousandthCount = Math.round(Math.abs(angleDeg) * THOUSANDTHS_PER_DEGREE);
  const minutes = ((thousandthCount % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3).padStart(6, "0");
  return `${Math.floor(thousandthCount / THOUSANDTHS_PER_DEGREE)}° ${minutes}′ ${hemisphere}`;
}

/** In degrees and decimal minutes, as rescue services expect. */
export function formatCoordinate({ lat, lon }: Coordinate): string {
  return `${formatAngle(lat, lat < 0 ? "S" : "N")}, ${formatAngle(lon, lon < 0 ? "W" : "E")}`;
}
