import type { Coordinate } from "@leeway/contract/fields";
import { getDistanceKm } from "../geo/geodesy";

/** Covers a brief loss of the GPS signal, as under a bridge. A longer straight leg could cross land. */
const MAX_JOINED_GAP_KM = 0.1;

/** Joins each segment to the one before it, unless they lie far apart. Empty segments are dropped. */
export function joinNearSegments(segments: readonly Coordinate[][]): Coordinate[][] {
  const groups: Coordinate[][][] = [];
  for (const segment of segments) {
    const [start] = segment;
    if (!start) continue;
    const group = groups.at(-1);
    const previousEnd = group?.at(-1)?.at(-1);
    if (group && previousEnd && getDistanceKm(previousEnd, start) <= MAX_JOINED_GAP_KM) group.push(segment);
    else groups.push([segment]);
  }
  return groups.map((group) => group.flat());
}
