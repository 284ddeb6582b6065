import type { Coordinate } from "@leeway/contract/fields";
import { getPathLengthKm } from "../geo/geodesy";
import { sumBy } from "../statistics";
import type { PathPoint } from "./track";

export interface PathSegment {
  points: Coordinate[];
  /** A straight bridge over a stretch that was not recorded. */
  isGap: boolean;
}

/** Splits a path into the polylines that a map draws. Consecutive segments share an end point. */
export function splitAtGaps(path: readonly PathPoint[]): PathSegment[] {
  const segments: PathSegment[] = [];
  path.forEach(({ lat, lon, isAfterGap }, index) => {
    const previous = path[index - 1];
    if (!previous) return;
    const segment = segments.at(-1);
    if (segment?.isGap === isAfterGap) segment.points.push({ lat, lon });
    else
      segments.push({
        points: [
          { lat: previous.lat, lon: previous.lon },
          { lat, lon },
        ],
        isGap: isAfterGap,
      });
  });
  return segments;
}

export function getRecordedLengthKm(path: readonly PathPoint[]): number {
  return sumBy(splitAtGaps(path), ({ points, isGap }) => (isGap ? 0 : getPathLengthKm(points)));
}
