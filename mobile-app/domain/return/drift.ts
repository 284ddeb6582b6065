import { getWeightedMean, groupBy, sumBy } from "@/domain/statistics";
import type { Progress } from "./progress";
import type { ReturnLeg } from "./return-path";
import { predictSpeedKmh, type SpeedPowerModel } from "./speed-power-model";
import type { SteadyRun, TrackNode } from "./track-graph";

/** Legs are grouped by drift, so that an estimate takes the same time on a path of any length. */
const DRIFT_GROUP_WIDTH_KMH = 0.5;
/** The drift near the boat is averaged over at most this many legs and this much running. */
const LOCAL_LEG_COUNT = 10;
const LOCAL_DURATION_S = 150;
/** Crew and gear change the speed by up to about this share from one outing to the next. */
const LOAD_SPEED_RATIO = 0.04;

/** The part of the return that has one drift. A positive drift helps. */
export interface DriftSection {
  share: number;
  expectedKmh: number;
  /** Never positive. */
  adverseKmh: number;
}

export interface ReturnDrift {
  sections: DriftSection[];
  source: "way-out" | "way-back" | "none";
}

export interface TrackDrift {
  drift: ReturnDrift;
  /** Wind and tide change sign with the course; only a river helps both away from and towards the start. */
  isDownstream: boolean;
}

export interface DriftInput {
  nodes: readonly TrackNode[];
  /** The running since the last node. */
  legRun: SteadyRun | null;
  progress: Progress;
  returnLegs: readonly ReturnLeg[];
}

interface LegDrift {
  distanceKm: number;
  driftKmh: number;
}

export const NO_DRIFT: ReturnDrift = {
  sections: [{ share: 1, expectedKmh: 0, adverseKmh: 0 }],
  source: "none",
};

const getLengthKm = (leg: LegDrift): number => leg.distanceKm;
const getMeanDriftKmh = (legs: readonly LegDrift[]): number =>
  getWeightedMean(legs, (leg) => leg.driftKmh, getLengthKm);

function getLoadEffectKmh(model: SpeedPowerModel): number {
  return LOAD_SPEED_RATIO * predictSpeedKmh(model, model.referencePowerKW);
}

function getDriftKmh(run: SteadyRun, model: SpeedPowerModel): number {
  return run.speedKmh - predictSpeedKmh(model, run.powerKW);
}

/** Weighted by time, because a boat that barely stems a current covers no distance. */
function measureInboundDriftKmh(
  { nodes, legRun, progress }: DriftInput,
  model: SpeedPowerModel,
): number | null {
  if (progress.inboundLegCount === 0) return null;
  const inboundNodes = nodes.slice(-Math.min(progress.inboundLegCount, LOCAL_LEG_COUNT));
  const runs: SteadyRun[] = [];
  let remainingS = LOCAL_DURATION_S;
  for (const run of [...inboundNodes.map((node) => node.legRun), legRun].reverse()) {
    // Movement at throttle 0 may be under sail, which says nothing about the return under power.
    if (!run || run.powerKW === 0 || remainingS <= 0) continue;
    runs.push({ ...run, durationS: Math.min(run.durationS, remainingS) });
    remainingS -= run.durationS;
  }
  if (runs.length === 0) return null;
  return getWeightedMean(
    runs,
    (run) => getDriftKmh(run, model),
    (run) => run.durationS,
  );
}

/** Unmeasured legs are left out, so the measured ones stand for the whole path. */
function predictLegDrifts(legs: readonly ReturnLeg[], model: SpeedPowerModel): LegDrift[] {
  const drifts: LegDrift[] = [];
  for (const { run, distanceKm, isReversed } of legs) {
    if (run) drifts.push({ distanceKm, driftKmh: (isReversed ? -1 : 1) * getDriftKmh(run, model) });
  }
  return drifts;
}

function groupDrifts(legs: readonly LegDrift[]): { share: number; driftKmh: number }[] {
  const totalKm = sumBy(legs, getLengthKm);
  const groups = groupBy(legs, (leg) => Math.floor(leg.driftKmh / DRIFT_GROUP_WIDTH_KMH));
  return [...groups.values()].map((group) => ({
    share: sumBy(group, getLengthKm) / totalKm,
    driftKmh: getMeanDriftKmh(group),
  }));
}

function createMeasuredSection(share: number, driftKmh: number): DriftSection {
  return { share, expectedKmh: driftKmh, adverseKmh: Math.min(0, driftKmh) };
}

/**
 * A mean drift within the usual effect of load is as likely to keep its sign as to change it, so the
 * best estimate fades it out. A larger one counts in full, and the adverse drift always does.
 */
function predictFromWayOut(predicted: readonly LegDrift[], model: SpeedPowerModel): ReturnDrift {
  if (predicted.length === 0) return NO_DRIFT;
  const meanKmh = getMeanDriftKmh(predicted);
  const uncertainKmh = meanKmh * Math.exp(-0.5 * (meanKmh / getLoadEffectKmh(model)) ** 2);
  const sections = groupDrifts(predicted).map(({ share, driftKmh }) => ({
    share,
    expectedKmh: driftKmh - uncertainKmh,
    adverseKmh: -Math.abs(driftKmh),
  }));
  return { sections, source: "way-out" };
}

/** The drift of a return along the track, for a boat that is closing on the return point by a new route. */
export function estimateTrackDrift(input: DriftInput, model: SpeedPowerModel): TrackDrift {
  const predicted = predictLegDrifts(input.returnLegs, model);
  const inboundKmh = measureInboundDriftKmh(input, model) ?? 0;
  const outboundKmh = predicted.length > 0 ? -getMeanDriftKmh(predicted) : 0;
  return {
    drift: predictFromWayOut(predicted, model),
    isDownstream: Math.min(outboundKmh, inboundKmh) > 2 * getLoadEffectKmh(model),
  };
}

export function estimateReturnDrift(input: DriftInput, model: SpeedPowerModel): ReturnDrift {
  const predicted = predictLegDrifts(input.returnLegs, model);
  const inboundKmh = measureInboundDriftKmh(input, model);
  if (inboundKmh === null) return predictFromWayOut(predicted, model);
  if (input.progress.heading === "closing" || predicted.length === 0) {
    return { sections: [createMeasuredSection(1, inboundKmh)], source: "way-back" };
  }
  // The measurement shifts the prediction rather than replacing it: a river may still lie ahead.
  const correctionKmh = inboundKmh - getMeanDriftKmh(predicted.slice(0, LOCAL_LEG_COUNT));
  const sections = groupDrifts(predicted).map(({ share, driftKmh }) =>
    createMeasuredSection(share, driftKmh + correctionKmh),
  );
  return { sections, source: "way-back" };
}
