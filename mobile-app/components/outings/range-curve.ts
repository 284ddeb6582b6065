import type { ModelTableRow } from "@leeway/contract/catalog";
import { interpolateRow } from "@/domain/catalog/model-table";

/** Below this throttle the range is many times that at cruising speed, and would flatten the chart. */
const MIN_THROTTLE_PCT = 20;

export interface RangePoint {
  speedKmh: number;
  rangeKm: number;
}

function convertToRangePoint({ speedKmh, powerKW }: ModelTableRow, capacityKWh: number): RangePoint {
  return { speedKmh, rangeKm: (capacityKWh / powerKW) * speedKmh };
}

/** The range on a full battery at each row's speed. */
export function buildRangeCurve(table: readonly ModelTableRow[], capacityKWh: number): RangePoint[] {
  return table
    .filter((row) => row.throttlePct >= MIN_THROTTLE_PCT)
    .map((row) => convertToRangePoint(row, capacityKWh));
}

export function getRangeAtSpeedKm(
  table: readonly ModelTableRow[],
  capacityKWh: number,
  speedKmh: number,
): number {
  return convertToRangePoint(interpolateRow(table, "speedKmh", speedKmh), capacityKWh).rangeKm;
}
