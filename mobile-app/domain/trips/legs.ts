import type { Coordinate } from "@leeway/contract/fields";
import { getBearingDeg, getDistanceKm } from "../geo/geodesy";

export interface Leg {
  distanceKm: number;
  /** The true bearing at the start of the leg. */
  bearingDeg: number;
}

export function getLeg(from: Coordinate, to: Coordinate): Leg {
  return { distanceKm: getDistanceKm(from, to), bearingDeg: getBearingDeg(from, to) };
}
