import { COURSE_SECTOR_COUNT, type Outing, type SpeedPowerBin } from "@leeway/contract/outings";
import { getWeightedMean, sumBy } from "@/domain/statistics";

const MIN_COURSE_DURATION_S = 45;

/** The steady running of one outing on two opposite courses. */
export interface CoursePair {
  courses: [SpeedPowerBin[], SpeedPowerBin[]];
  /** Twice the time on the shorter course: the time that has a counterpart. */
  durationS: number;
}

const getDurationS = (bin: SpeedPowerBin): number => bin.durationS;

/** A one-way outing has none: down a winding river, the current follows the boat on every course. */
export function findCoursePairs({ isRoundTrip, speedPowerBins }: Outing): CoursePair[] {
  if (!isRoundTrip) return [];
  const halfCount = COURSE_SECTOR_COUNT / 2;
  const getBins = (sector: number): SpeedPowerBin[] => speedPowerBins.filter((bin) => bin.sector === sector);
  return Array.from({ length: halfCount }, (_, sector): CoursePair => {
    const [forward, backward] = [getBins(sector), getBins(sector + halfCount)];
    const shorterS = Math.min(sumBy(forward, getDurationS), sumBy(backward, getDurationS));
    return { courses: [forward, backward], durationS: 2 * shorterS };
  }).filter((pair) => pair.durationS >= 2 * MIN_COURSE_DURATION_S);
}

export function getCourseMean(
  bins: readonly SpeedPowerBin[],
  getValue: (bin: SpeedPowerBin) => number,
): number {
  return getWeightedMean(bins, getValue, getDurationS);
}

/** Weighs the two courses of each pair equally, which cancels current and wind. */
export function getPairedMean(
  pairs: readonly CoursePair[],
  getValue: (bin: SpeedPowerBin) => number,
): number {
  return getWeightedMean(
    pairs,
    (pair) => sumBy(pair.courses, (bins) => getCourseMean(bins, getValue)) / 2,
    (pair) => pair.durationS,
  );
}
