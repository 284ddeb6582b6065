import type { Progress } from "./progress";
import type { ReturnLeg } from "./return-path";
import { predictSpeedKmh, type SpeedPowerModel } from "./speed-power-model";
import { getWeightedMean, groupBy, sumBy } from "./statistics";
import type { SteadyRun, TrackNode } from "./track-graph";

/** Legs are grouped by drift, so that an estimate takes the same time on a path of any length. */
const DRIFT_GROUP_WIDTH_KMH = 0.5;
/** The number of legs over which the drift near the boat is averaged. */
const LOCAL_LEG_COUNT = 10;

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

export function estimateReturnDrift(
  nodes: readonly TrackNode[],
  legs: readonly ReturnLeg[],
  progress: Progress,
  model: SpeedPowerModel,
): ReturnDrift {
  const predicted = predictLegDrifts(legs, model);
  const inboundKmh = measureInboundDriftKmh(nodes, progress.inboundLegCount, model);
  if (inboundKmh === null) {
    const sections = groupDrifts(predicted).map(({ share, driftKmh }) => ({
      share,
      expectedKmh: driftKmh,
      adverseKmh: -Math.abs(driftKmh),
    }));
    return sections.length > 0 ? { sections, source: "way-out" } : NO_DRIFT;
  }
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
