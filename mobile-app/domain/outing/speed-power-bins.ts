import { COURSE_SECTOR_COUNT, MAX_SPEED_POWER_BIN_COUNT, type SpeedPowerBin } from "@leeway/contract/outings";
import { getAngleDifferenceDeg, getBearingDeg } from "../geo/geodesy";
import { getCourseMean } from "../return/course-pairs";
import type { TrackNode } from "../return/track-graph";
import { groupBy, roundTo, sumBy } from "../statistics";

/** Each power level is 25 % above the one below it. */
const POWER_LEVEL_RATIO = 1.25;
/** A leg after a sharper turn holds frames from two courses. */
const MAX_TURN_DEG = 60;

function listLegs(nodes: readonly TrackNode[]): SpeedPowerBin[] {
  const coursesDeg = nodes.map(({ point }, index) => {
    const previous = nodes[index - 1];
    return previous && !point.isAfterGap ? getBearingDeg(previous.point, point) : null;
  });
  return nodes.flatMap(({ legRun }, index) => {
    const courseDeg = coursesDeg[index] ?? null;
    if (!legRun?.powerKW || courseDeg === null) return [];
    if (Math.abs(getAngleDifferenceDeg(coursesDeg[index - 1] ?? courseDeg, courseDeg)) > MAX_TURN_DEG)
      return [];
    const sector = Math.round((courseDeg / 360) * COURSE_SECTOR_COUNT) % COURSE_SECTOR_COUNT;
    return [{ sector, durationS: legRun.durationS, powerKW: legRun.powerKW, speedKmh: legRun.speedKmh }];
  });
}

/** Aggregates an outing's steady running by course and power level, keeping the longest bins. */
export function buildSpeedPowerBins(nodes: readonly TrackNode[]): SpeedPowerBin[] {
  const getPowerLevel = (leg: SpeedPowerBin): number =>
    Math.round(Math.log(leg.powerKW) / Math.log(POWER_LEVEL_RATIO));
  return [...groupBy(listLegs(nodes), (leg) => leg.sector)]
    .flatMap(([sector, sectorLegs]) =>
      [...groupBy(sectorLegs, getPowerLevel).values()].map((legs) => ({
        sector,
        durationS: Math.round(sumBy(legs, (leg) => leg.durationS)),
        powerKW: roundTo(
          getCourseMean(legs, (leg) => leg.powerKW),
          3,
        ),
        speedKmh: roundTo(
          getCourseMean(legs, (leg) => leg.speedKmh),
          2,
        ),
      })),
    )
    .filter((bin) => bin.durationS > 0 && bin.powerKW > 0)
    .sort((first, second) => second.durationS - first.durationS)
    .slice(0, MAX_SPEED_POWER_BIN_COUNT);
}
