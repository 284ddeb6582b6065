import type { ModelTableRow } from "@leeway/contract/catalog";
import type { Coordinate } from "@leeway/contract/fields";
import { sumBy } from "@/domain/statistics";
import type { WindowMeans } from "../telemetry/smoothing-window";
import { type Advice, type AdviceMemory, decideAdvice } from "./advice";
import {
  createConsumptionBasis,
  evaluatePower,
  getWaterSpeedKmh,
  isTooSlow,
  searchSpeeds,
} from "./consumption";
import type { ReturnDrift } from "./drift";
import { findLongTrack, type LongTrack } from "./long-track";
import { getReturnDistanceKm, type ReturnRoute } from "./return-route";

/** The share of the battery's capacity that the advice keeps for arrival. */
const RESERVE_RATIO = 0.1;
/** Within this distance a low battery is no reason to turn, slow down or call for help. */
export const ARRIVAL_DISTANCE_KM = 0.1;

/** The figures behind the advice. */
export interface ReturnFigures {
  distanceKm: number;
  basis: ReturnRoute["basis"];
  /** Part of the way along the track is a straight bridge. */
  hasGaps: boolean;
  longTrack: LongTrack | null;
  isHeadingBack: boolean;
  /** The best estimate. */
  returnKWh: number;
  /** The cautious estimate, which decides the advice. */
  requiredKWh: number;
  remainingKWh: number;
  reserveKWh: number;
  /** The present power, or the last cruising power while idle. */
  powerKW: number;
  /** The still-water speed at `powerKW`; while `isLearning`, the measured speed. */
  waterSpeedKmh: number;
  /** True without a fit: `requiredKWh` is then the recent consumption times `LEARNING_FACTOR`. */
  isLearning: boolean;
  /** Mean drift on the way back, as used for `returnKWh` and for `requiredKWh`. Positive helps. */
  expectedDriftKmh: number;
  adverseDriftKmh: number;
  driftSource: ReturnDrift["source"];
}

export type ReturnEstimate =
  | { status: "ready"; advice: Advice; figures: ReturnFigures }
  /** At the return point with too little energy to go out. */
  | { status: "low-at-return-point"; figures: ReturnFigures }
  | { status: "one-way" }
  /** `distanceKm` is known while only live data is missing. */
  | { status: "unavailable"; missing: "position" | "live-data" | "both"; distanceKm: number | null };

interface EstimateInput {
  route: ReturnRoute;
  table: readonly ModelTableRow[];
  cruise: WindowMeans;
  position: Coordinate;
  remainingKWh: number;
  capacityKWh: number;
  previousLongTrack: LongTrack | null;
}

export function estimateReturn(
  input: EstimateInput,
  memory: AdviceMemory,
  nowMs: number,
): { estimate: ReturnEstimate; memory: AdviceMemory } {
  const { route, cruise, remainingKWh, capacityKWh } = input;
  const distanceKm = getReturnDistanceKm(route, input.position);
  const consumption = createConsumptionBasis(route, input.table, cruise);
  const present = evaluatePower(consumption, cruise.powerKW);
  const waterSpeedKmh = getWaterSpeedKmh(consumption, cruise.powerKW);
  const budget = {
    distanceKm,
    remainingKWh,
    reserveKWh: RESERVE_RATIO * capacityKWh,
    capacityKWh,
    isHeadingBack: route.progress.heading !== "away",
    speedKmh: cruise.speedKmh ?? waterSpeedKmh,
    present,
    isTooSlow: isTooSlow(consumption, present),
    searchSpeeds: () => searchSpeeds(consumption),
  };
  const figures = {
    distanceKm,
    basis: route.basis,
    hasGaps: route.hasGaps,
    longTrack:
      distanceKm < ARRIVAL_DISTANCE_KM ? null : findLongTrack(consumption, budget, input.previousLongTrack),
    isHeadingBack: budget.isHeadingBack,
    returnKWh: distanceKm * present.expectedKWhPerKm,
    requiredKWh: distanceKm * present.requiredKWhPerKm,
    remainingKWh,
    reserveKWh: budget.reserveKWh,
    powerKW: cruise.powerKW,
    waterSpeedKmh,
    isLearning: route.model === null,
    expectedDriftKmh: sumBy(route.drift.sections, (section) => section.share * section.expectedKmh),
    adverseDriftKmh: sumBy(route.drift.sections, (section) => section.share * section.adverseKmh),
    driftSource: route.drift.source,
  };
  const decision = decideAdvice(budget, memory, nowMs);
  if (distanceKm < ARRIVAL_DISTANCE_KM && decision.advice.kind !== "enough") {
    return { estimate: { status: "low-at-return-point", figures }, memory };
  }
  return { estimate: { status: "ready", advice: decision.advice, figures }, memory: decision.memory };
}
