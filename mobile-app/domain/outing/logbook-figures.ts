import type { ModelTableRow } from "@leeway/contract/catalog";
import type { Outing } from "@leeway/contract/outings";
import { findCoursePairs, getPairedMean } from "../return/course-pairs";
import { fitSpeedPowerModel } from "../return/fit-speed-power-model";
import { predictSpeedKmh } from "../return/speed-power-model";
import { groupBy, sumBy } from "../statistics";

/** A season is a calendar year in the phone's time zone. */
export interface SeasonTotals {
  year: number;
  outingCount: number;
  distanceKm: number;
  energyKWh: number;
  durationMs: number;
}

export function getOutingDurationMs({ startedAt, endedAt }: Outing): number {
  return Date.parse(endedAt) - Date.parse(startedAt);
}

export function getConsumptionKWhPerKm({
  energyKWh,
  distanceKm,
}: Pick<Outing, "energyKWh" | "distanceKm">): number | null {
  return distanceKm > 0 ? energyKWh / distanceKm : null;
}

/** The newest season first. */
export function getSeasonTotals(outings: readonly Outing[]): SeasonTotals[] {
  return [...groupBy(outings, (outing) => new Date(outing.startedAt).getFullYear())]
    .map(([year, season]) => ({
      year,
      outingCount: season.length,
      distanceKm: sumBy(season, (outing) => outing.distanceKm),
      energyKWh: sumBy(season, (outing) => outing.energyKWh),
      durationMs: sumBy(season, getOutingDurationMs),
    }))
    .sort((first, second) => second.year - first.year);
}

/**
 * How much more energy `outing` took than the same outboard's earlier outings need for the same speed
 * through the water; negative means less. Null for a one-way outing or without an earlier fit.
 */
export function getEnergyDifferencePct(
  outing: Outing,
  outings: readonly Outing[],
  table: readonly ModelTableRow[],
): number | null {
  const pairs = findCoursePairs(outing);
  if (pairs.length === 0) return null;
  const earlier = outings.filter(
    (other) => other.productId === outing.productId && other.startedAt < outing.startedAt,
  );
  const usual = fitSpeedPowerModel(earlier, table);
  if (!usual) return null;
  const getUsualSpeedKmh = (powerRatio: number): number =>
    getPairedMean(pairs, (bin) => predictSpeedKmh(usual, bin.powerKW * powerRatio));
  const speedRatio = getPairedMean(pairs, (bin) => bin.speedKmh) / getUsualSpeedKmh(1);
  if (speedRatio <= 0) return null;
  // Around the outing's power, speed is proportional to power raised to this exponent.
  const exponent = Math.log(getUsualSpeedKmh(1.1) / getUsualSpeedKmh(1 / 1.1)) / Math.log(1.1 ** 2);
  return 100 * (speedRatio ** (-1 / exponent) - 1);
}
