import type { Coordinate } from "@leeway/contract/fields";

export const EARTH_RADIUS_KM = 6371.0088;

/** Unit vectors have no seam at the 180° meridian or at the poles. */
export function getUnitVector({ lat, lon }: Coordinate): [x: number, y: number, z: number] {
  const latRad = (lat * Math.PI) / 180;
  const lonRad = (lon * Math.PI) / 180;
  return [Math.cos(latRad) * Math.cos(lonRad), Math.cos(latRad) * Math.sin(lonRad), Math.sin(latRad)];
}

/** The straight distance between two unit vectors that lie `distanceKm` apart on the sphere. */
export function getChordLength(distanceKm: number): number {
  return 2 * Math.sin(distanceKm / EARTH_RADIUS_KM / 2);
}

export function getGreatCircleDistanceKm(from: Coordinate, to: Coordinate): number {
  const [fromX, fromY, fromZ] = getUnitVector(from);
  const [toX, toY, toZ] = getUnitVector(to);
  const chordLength = Math.hypot(toX - fromX, toY - fromY, toZ - fromZ);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, chordLength / 2));
}

export function sortByDistance<T extends Coordinate>(points: readonly T[], origin: Coordinate): T[] {
  return points
    .map((point) => ({ point, distanceKm: getGreatCircleDistanceKm(origin, point) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .map(({ point }) => point);
}
