import type { Coordinate } from "@leeway/contract/fields";
import { computeDestinationPoint, getDistance, getGreatCircleBearing } from "geolib";

/** geolib rounds to whole metres by default, which shortens a slow 1 Hz track by up to 30 %. */
const DISTANCE_ACCURACY_M = 0.01;

export function getDistanceKm(from: Coordinate, to: Coordinate): number {
  return getDistance(from, to, DISTANCE_ACCURACY_M) / 1000;
}

export function getPathLengthKm(path: readonly Coordinate[]): number {
  return path.reduce((totalKm, point, index) => totalKm + getDistanceKm(path[index - 1] ?? point, point), 0);
}

/** The initial true bearing, from 0 to 360. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return getGreatCircleBearing(from, to);
}

export function getDestination(from: Coordinate, distanceKm: number, bearingDeg: number): Coordinate {
  const { latitude, longitude } = computeDestinationPoint(from, distanceKm * 1000, bearingDeg);
  return { lat: latitude, lon: longitude };
}

export function normalizeAngleDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** The shortest rotation from `fromDeg` to `toDeg`, from -180 to 180. Also applies to longitudes. */
export function getAngleDifferenceDeg(fromDeg: number, toDeg: number): number {
  return normalizeAngleDeg(toDeg - fromDeg + 180) - 180;
}
