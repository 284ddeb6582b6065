import type { Coordinate } from "@leeway/contract/fields";
import { KM_PER_DEGREE } from "@/domain/units/conversions";
import { getAngleDifferenceDeg } from "../geo/geodesy";

/** A planar distance from `origin`: accurate nearby, and cheap enough to scan a whole track. */
export function createLocalDistanceKm(origin: Coordinate): (point: Coordinate) => number {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return (point) => {
    const northDeg = point.lat - origin.lat;
    const eastDeg = getAngleDifferenceDeg(origin.lon, point.lon) * lonScale;
    return KM_PER_DEGREE * Math.sqrt(northDeg * northDeg + eastDeg * eastDeg);
  };
}
