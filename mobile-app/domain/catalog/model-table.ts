import type { ModelTableRow } from "@leeway/contract/catalog";

const STANDSTILL: ModelTableRow = { throttlePct: 0, powerKW: 0, speedKmh: 0 };

/** Interpolates the row of `table` in which `column` equals `value`, clamped to the table's range. */
export function interpolateRow(
  table: readonly ModelTableRow[],
  column: keyof ModelTableRow,
  value: number,
): ModelTableRow {
  if (value <= 0) return STANDSTILL;
  const upperIndex = table.findIndex((row) => row[column] >= value);
  const upper = table[upperIndex];
  if (!upper) return table.at(-1) ?? STANDSTILL;
  const lower = table[upperIndex - 1] ?? STANDSTILL;
  const ratio = (value - lower[column]) / (upper[column] - lower[column]);
  const interpolateColumn = (name: keyof ModelTableRow): number =>
    lower[name] + ratio * (upper[name] - lower[name]);
  return {
    throttlePct: interpolateColumn("throttlePct"),
    powerKW: interpolateColumn("powerKW"),
    speedKmh: interpolateColumn("speedKmh"),
  };
}
