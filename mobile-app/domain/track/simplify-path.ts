import type { Coordinate } from "@leeway/contract/fields";
import simplify from "simplify-js";
import { KM_PER_DEGREE } from "@/domain/units/conversions";
import { getAngleDifferenceDeg } from "../geo/geodesy";

const METERS_PER_DEGREE = KM_PER_DEGREE * 1000;
const INITIAL_TOLERANCE_M = 1;
/** Douglas-Peucker is recursive and quadratic on a zigzag; chunks bound its depth and time. */
const CHUNK_POINT_COUNT = 128;

interface ProjectedPoint<T> {
  x: number;
  y: number;
  source: T;
}

/** Projects to metres with longitudes unwrapped, so that the 180° meridian is no discontinuity. */
function projectPath<T extends Coordinate>(points: readonly T[]): ProjectedPoint<T>[] {
  const meanLat = points.reduce((sum, point) => sum + point.lat, 0) / points.length;
  const metersPerDegreeLon = METERS_PER_DEGREE * Math.cos((meanLat * Math.PI) / 180);
  let unwrappedLon = 0;
  return points.map((source) => {
    unwrappedLon += getAngleDifferenceDeg(unwrappedLon, source.lon);
    return { x: unwrappedLon * metersPerDegreeLon, y: source.lat * METERS_PER_DEGREE, source };
  });
}

function simplifyInChunks<T>(points: ProjectedPoint<T>[], toleranceM: number): ProjectedPoint<T>[] {
  const result = points.slice(0, 1);
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += CHUNK_POINT_COUNT) {
    const chunk = points.slice(startIndex, startIndex + CHUNK_POINT_COUNT + 1);
    // simplify-js returns a subset of the objects that it is given, which its types do not express.
    result.push(...(simplify(chunk, toleranceM, true).slice(1) as ProjectedPoint<T>[]));
  }
  return result;
}

/** Returns at most `maxPointCount` of `points`, in order, with both ends and the sharpest corners. */
export function simplifyPath<T extends Coordinate>(points: readonly T[], maxPointCount: number): T[] {
  if (points.length <= maxPointCount) return [...points];
  if (maxPointCount < 2) throw new RangeError(`maxPointCount must be at least 2, got ${maxPointCount}`);
  let projected = projectPath(points);
  let toleranceM = INITIAL_TOLERANCE_M;
  while (projected.length > maxPointCount) {
    projected = simplifyInChunks(projected, toleranceM);
    // Small steps near the limit keep as much detail as it allows.
    toleranceM *= projected.length > 4 * maxPointCount ? 2 : 1.2;
  }
  return projected.map((point) => point.source);
}
