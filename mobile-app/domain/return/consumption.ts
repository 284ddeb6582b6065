import type { ModelTableRow } from "@leeway/contract/catalog";
import { roundTo, sumBy } from "@/domain/statistics";
import { interpolateRow } from "../catalog/model-table";
import type { WindowMeans } from "../telemetry/smoothing-window";
import type { ReturnRoute } from "./return-route";
import { getTableSpeedKmh, predictSpeedKmh } from "./speed-power-model";

/** The allowance for current and wind while the boat has no fit. */
export const LEARNING_FACTOR = 1.3;
/** Keeps the energy finite, and very large, where the boat cannot stem the current. */
const MIN_GROUND_SPEED_KMH = 0.1;
const MIN_HEADWAY_KMH = 1;
const THROTTLE_STEP_PCT = 2;

/** The return at one constant power. */
export interface SpeedOption {
  throttlePct: number;
  powerKW: number;
  /** Over ground, with the adverse drift. */
  speedKmh: number;
  expectedKWhPerKm: number;
  requiredKWhPerKm: number;
}

export interface ConsumptionBasis {
  route: ReturnRoute;
  table: readonly ModelTableRow[];
  /** Without a fit, the table supplies only the shape of a curve through the measured speed and power. */
  tableScale: number;
}

export function createConsumptionBasis(
  route: ReturnRoute,
  table: readonly ModelTableRow[],
  { powerKW, speedKmh }: WindowMeans,
): ConsumptionBasis {
  const tableScale = route.model || speedKmh === null ? 1 : speedKmh / getTableSpeedKmh(table, powerKW);
  return { route, table, tableScale };
}

export function getWaterSpeedKmh({ route, table, tableScale }: ConsumptionBasis, powerKW: number): number {
  return route.model ? predictSpeedKmh(route.model, powerKW) : tableScale * getTableSpeedKmh(table, powerKW);
}

export function evaluatePower(basis: ConsumptionBasis, powerKW: number): SpeedOption {
  const waterSpeedKmh = getWaterSpeedKmh(basis, powerKW);
  const getHoursPerKm = (drift: "expectedKmh" | "adverseKmh"): number =>
    sumBy(
      basis.route.drift.sections,
      (section) => section.share / Math.max(MIN_GROUND_SPEED_KMH, waterSpeedKmh + section[drift]),
    );
  const adverseHoursPerKm = getHoursPerKm("adverseKmh");
  return {
    throttlePct: interpolateRow(basis.table, "powerKW", powerKW).throttlePct,
    powerKW,
    speedKmh: 1 / adverseHoursPerKm,
    expectedKWhPerKm: powerKW * getHoursPerKm("expectedKmh"),
    requiredKWhPerKm: powerKW * adverseHoursPerKm * (basis.route.model ? 1 : LEARNING_FACTOR),
  };
}

/** From the table's lowest throttle, below which a boat barely steers, to full throttle. */
function listSpeedOptions(basis: ConsumptionBasis): SpeedOption[] {
  const options = [];
  const minThrottlePct = basis.table.find((row) => row.powerKW > 0)?.throttlePct ?? 100;
  for (let throttlePct = minThrottlePct; throttlePct <= 100; throttlePct += THROTTLE_STEP_PCT) {
    options.push(evaluatePower(basis, interpolateRow(basis.table, "throttlePct", throttlePct).powerKW));
  }
  return options;
}

/** Against a current the slowest speed is not the cheapest. An option must also make real headway. */
function findCheapestOption(options: readonly SpeedOption[]): SpeedOption {
  const usable = options.filter((option) => option.speedKmh >= MIN_HEADWAY_KMH);
  return (usable.length > 0 ? usable : options.slice(-1)).reduce((best, option) =>
    option.requiredKWhPerKm < best.requiredKWhPerKm ? option : best,
  );
}

export interface SpeedSearch {
  options: readonly SpeedOption[];
  cheapest: SpeedOption;
}

/** A search costs several times the rest of a frame, and a route lasts for many frames. */
const searchCache = new WeakMap<ReturnRoute, SpeedSearch & { tableScale: number }>();

export function searchSpeeds(basis: ConsumptionBasis): SpeedSearch {
  const tableScale = roundTo(basis.tableScale, 2);
  const cached = searchCache.get(basis.route);
  if (cached?.tableScale === tableScale) return cached;
  const options = listSpeedOptions({ ...basis, tableScale });
  const search = { options, cheapest: findCheapestOption(options), tableScale };
  searchCache.set(basis.route, search);
  return search;
}

/** True when the boat barely stems the current, so that more power would take less energy. */
export function isTooSlow(basis: ConsumptionBasis, option: SpeedOption): boolean {
  return (
    option.speedKmh < MIN_HEADWAY_KMH ||
    evaluatePower(basis, 1.1 * option.powerKW).requiredKWhPerKm < option.requiredKWhPerKm
  );
}
