import type { MapLine } from "@/domain/ports/map-view";
import { splitAtGaps } from "@/domain/track/split-at-gaps";
import type { PathPoint } from "@/domain/track/track";

/** Solid where the way was recorded, and dashed across gaps. */
export function buildTrackLines(idPrefix: string, path: readonly PathPoint[], color: string): MapLine[] {
  return splitAtGaps(path).map(({ points, isGap }, index) => ({
    id: `${idPrefix}-${index}`,
    path: points,
    color,
    pattern: isGap ? "dashed" : "solid",
  }));
}
