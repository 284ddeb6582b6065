import type { Coordinate } from "@leeway/contract/fields";
import { getBearingDeg, getDestination, getPathLengthKm } from "@/domain/geo/geodesy";
import { HOME_HARBOUR } from "./lake";

/** Runs east-south-east from the home harbour to Lindau, clear of the shore. */
const ROUTE: readonly Coordinate[] = [
  HOME_HARBOUR,
  { lat: 47.681, lon: 9.274 },
  { lat: 47.675, lon: 9.294 },
  { lat: 47.663, lon: 9.31 },
  { lat: 47.657, lon: 9.338 },
  { lat: 47.648, lon: 9.362 },
  { lat: 47.645, lon: 9.42 },
  { lat: 47.628, lon: 9.46 },
  { lat: 47.598, lon: 9.5 },
  { lat: 47.57, lon: 9.55 },
  { lat: 47.552, lon: 9.62 },
  { lat: 47.535, lon: 9.68 },
];

const LEGS = ROUTE.slice(1).map((end, index) => {
  const start = ROUTE[index] ?? end;
  return {
    start,
    startKm: getPathLengthKm(ROUTE.slice(0, index + 1)),
    courseDeg: getBearingDeg(start, end),
  };
});

export const ROUTE_LENGTH_KM = getPathLengthKm(ROUTE);
/** The route's mean outbound course. A current towards it runs downstream on the way out. */
export const OUTBOUND_COURSE_DEG = 120;

/** The point `distanceKm` from the harbour along the route, and the outbound course there. */
export function locateOnRoute(distanceKm: number): Coordinate & { courseDeg: number } {
  const leg = LEGS.reduce((found, candidate) => (candidate.startKm <= distanceKm ? candidate : found));
  return { ...getDestination(leg.start, distanceKm - leg.startKm, leg.courseDeg), courseDeg: leg.courseDeg };
}
