import type { Coordinate } from "@leeway/contract/fields";
import { getBearingDeg, getDistanceKm } from "../geo/geodesy";

export interface Leg {
  distanceKm: number;
  /** The true bearing at the start of the leg. */
  bearingDeg: number;
}

/** The leg at index i leads from waypoint i to waypoint i + 1. */
export function getLegs(waypoints: readonly Coordinate[]): Leg[] {
  return waypoints.flatMap((from, index) => {
    const to = waypoints[index + 1];
    return to ? [{ distanceKm: getDistanceKm(from, to), bearingDeg: getBearingDeg(from, to) }] : [];
  });
}
