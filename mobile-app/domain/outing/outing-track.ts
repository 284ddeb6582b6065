import { LIMITS } from "@leeway/contract/limits";
import type { Outing } from "@leeway/contract/outings";
import polyline from "@mapbox/polyline";
import { simplifyPath } from "../track/simplify-path";
import type { PathPoint } from "../track/track";

type EncodedTrack = Pick<Outing, "track" | "gapIndexes">;

export function encodeOutingTrack(points: readonly PathPoint[]): EncodedTrack {
  let gapCount = 0;
  // Counting gaps lets a kept point inherit the gap of a dropped one before it.
  const counted = points.map(({ lat, lon, isAfterGap }) => {
    if (isAfterGap) gapCount++;
    return { lat, lon, gapCount };
  });
  const kept = simplifyPath(counted, LIMITS.pointsPerRoute);
  return {
    track: polyline.encode(kept.map(({ lat, lon }) => [lat, lon])),
    gapIndexes: kept.flatMap((point, index) =>
      point.gapCount > (kept[index - 1] ?? point).gapCount ? [index] : [],
    ),
  };
}

export function decodeOutingTrack({ track, gapIndexes }: EncodedTrack): PathPoint[] {
  const gaps = new Set(gapIndexes);
  return polyline.decode(track).map(([lat, lon], index) => ({ lat, lon, isAfterGap: gaps.has(index) }));
}
