import type { Progress } from "./progress";
import type { ReturnLeg } from "./return-path";
import { predictSpeedKmh, type SpeedPowerModel } from "./speed-power-model";
import { getWeightedMean, groupBy, sumBy } from "./statistics";
import type { SteadyRun, TrackNode } from "./track-graph";

/** Legs are grouped by drift, so that an estimate takes the same time on a path of any length. */
const DRIFT_GROUP_WIDTH_KMH = 0.5;
/** The number of legs over which the drift near the boat is averaged. */
const LOCAL_LEG_COUNT = 10;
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

function getDriftKmh(run: SteadyRun, model: SpeedPowerModel): number {
  return run.speedKmh - predictSpeedKmh(model, run.powerKW);
}

function measureInboundDriftKmh(
  nodes: readonly TrackNode[],
  legCount: number,
  model: SpeedPowerModel,
): number | null {
  const legs = nodes
    .slice(nodes.length - Math.min(legCount, LOCAL_LEG_COUNT))
    .flatMap(({ legRun, legKm }) =>
      legRun ? [{ distanceKm: legKm, driftKmh: getDriftKmh(legRun, model) }] : [],
    );
  return legs.length > 0 ? getMeanDriftKmh(legs) : null;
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
  const loadEffectKmh = LOAD_SPEED_RATIO * predictSpeedKmh(model, model.referencePowerKW);
  const doubtfulKmh = meanKmh * Math.exp(-0.5 * (meanKmh / loadEffectKmh) ** 2);
  const sections = groupDrifts(predicted).map(({ share, driftKmh }) => ({
    share,
    expectedKmh: driftKmh - doubtfulKmh,
    adverseKmh: -Math.abs(driftKmh),
  }));
  return { sections, source: "way-out" };
}

export function estimateReturnDrift(
  nodes: readonly TrackNode[],
  legs: readonly ReturnLeg[],
  progress: Progress,
  model: SpeedPowerModel,
): ReturnDrift {
  const predicted = predictLegDrifts(legs, model);
  const inboundKmh = measureInboundDriftKmh(nodes, progress.inboundLegCount, model);
  if (inboundKmh === null) return predictFromWayOut(predicted, model);
  if (progress.heading === "closing" || predicted.length === 0) {
    return { sections: [createMeasuredSection(1, inboundKmh)], source: "way-back" };
  }
  // The measurement shifts the prediction rather than replacing it: a river may still lie ahead.
  const correctionKmh = inboundKmh - getMeanDriftKmh(predicted.slice(0, LOCAL_LEG_COUNT));
  const sections = groupDrifts(predicted).map(({ share, driftKmh }) =>
    createMeasuredSection(share, driftKmh + correctionKmh),
  );
  return { sections, source: "way-back" };
}
