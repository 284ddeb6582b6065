import type { ModelTableRow } from "@leeway/contract/catalog";

/** A displacement hull's speed rises with about the cube root of power. */
const DISPLACEMENT_EXPONENT = 1 / 3;

/** The boat's speed in still water: `scale × table speed × (power / referencePowerKW) ^ exponentOffset`. */
export interface SpeedPowerModel {
  table: readonly ModelTableRow[];
  scale: number;
  exponentOffset: number;
  /** The mean power of the fitted data. */
  referencePowerKW: number;
  outingCount: number;
}

/** Joins the rows with power laws; straight lines would put errors of several percent between them. */
export function getTableSpeedKmh(table: readonly ModelTableRow[], powerKW: number): number {
  const upperIndex = table.findIndex((row) => row.powerKW >= powerKW);
  const upper = table.at(upperIndex);
  if (!upper || upper.powerKW <= 0) return 0;
  const lower = table[upperIndex - 1];
  const exponent =
    lower && lower.powerKW > 0 && lower.speedKmh > 0
      ? Math.log(upper.speedKmh / lower.speedKmh) / Math.log(upper.powerKW / lower.powerKW)
      : DISPLACEMENT_EXPONENT;
  return upper.speedKmh * (powerKW / upper.powerKW) ** exponent;
}

export function predictSpeedKmh(model: SpeedPowerModel, powerKW: number): number {
  if (powerKW <= 0) return 0;
  const shapeFactor = (powerKW / model.referencePowerKW) ** model.exponentOffset;
  return model.scale * shapeFactor * getTableSpeedKmh(model.table, powerKW);
}

/** The model table with the boat's own speeds. */
export function convertToModelTable(model: SpeedPowerModel): ModelTableRow[] {
  return model.table.map((row) => ({ ...row, speedKmh: predictSpeedKmh(model, row.powerKW) }));
}
