import { normalizeAngleDeg } from "@/domain/geo/geodesy";

// biome-ignore format: one quadrant a line
const COMPASS_POINTS = [
  "N", "NNE", "NE", "ENE",
  "E", "ESE", "SE", "SSE",
  "S", "SSW", "SW", "WSW",
  "W", "WNW", "NW", "NNW",
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(directionDeg: number): CompassPoint {
  const index = Math.round((normalizeAngleDeg(directionDeg) / 360) * COMPASS_POINTS.length);
  // From 348.75° on, the index is one past the end.
  return COMPASS_POINTS[index] ?? "N";
}
