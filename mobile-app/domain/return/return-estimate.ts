import type { ModelTableRow } from "@leeway/contract/catalog";
import type { Coordinate } from "@leeway/contract/fields";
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
import { getReturnDistanceKm, type ReturnRoute } from "./return-route";
import { sumBy } from "./statistics";

/** The share of the battery's capacity that the advice keeps for arrival. */
const RESERVE_RATIO = 0.1;
/** Within this distance a low battery is no reason to turn, slow down or call for help. */
const ARRIVAL_DISTANCE_KM = 0.1;

/** The figures behind the advice. */
export interface ReturnFigures {
  distanceKm: number;
  basis: ReturnRoute["basis"];
  /** Part of the way along the track is a straight bridge. */
  hasGaps: boolean;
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
  const figures = {
    distanceKm,
    basis: route.basis,
    hasGaps: route.hasGaps,
    isHeadingBack: route.progress.heading !== "away",
    returnKWh: distanceKm * present.expectedKWhPerKm,
    requiredKWh: distanceKm * present.requiredKWhPerKm,
    remainingKWh,
    reserveKWh: RESERVE_RATIO * capacityKWh,
    powerKW: cruise.powerKW,
    waterSpeedKmh: getWaterSpeedKmh(consumption, cruise.powerKW),
    isLearning: route.model === null,
    expectedDriftKmh: sumBy(route.drift.sections, (section) => section.share * section.expectedKmh),
    adverseDriftKmh: sumBy(route.drift.sections, (section) => section.share * section.adverseKmh),
    driftSource: route.drift.source,
  };
  const budget = {
    distanceKm,
    remainingKWh,
    reserveKWh: figures.reserveKWh,
    capacityKWh,
    isHeadingBack: figures.isHeadingBack,
    speedKmh: cruise.speedKmh ?? figures.waterSpeedKmh,
    present,
    isTooSlow: isTooSlow(consumption, present),
    searchSpeeds: () => searchSpeeds(consumption),
  };
  const decision = decideAdvice(budget, memory, nowMs);
  if (distanceKm < ARRIVAL_DISTANCE_KM && decision.advice.kind !== "enough") {
    return { estimate: { status: "low-at-return-point", figures }, memory };
  }
  return { estimate: { status: "ready", advice: decision.advice, figures }, memory: decision.memory };
}
