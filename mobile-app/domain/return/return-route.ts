import type { Coordinate } from "@leeway/contract/fields";
import { getDistanceKm } from "../geo/geodesy";
import type { PathPoint } from "../track/track";
import {
  estimateReturnDrift,
  estimateTrackDrift,
  NO_DRIFT,
  type ReturnDrift,
  type TrackDrift,
} from "./drift";
import { type Progress, updateProgress } from "./progress";
import { findReturnPath } from "./return-path";
import type { SpeedPowerModel } from "./speed-power-model";
import type { SteadyRun, TrackNode } from "./track-graph";

/** The part of the estimate that depends on the whole track. It changes per track point, not per frame. */
export interface ReturnRoute {
  /** `direct` while the boat is closing on the return point by a new route, or no part of the track leads there. */
  basis: "track" | "direct";
  /** Along the track whatever the basis, from the last track point to the return point. */
  path: readonly PathPoint[];
  pathKm: number;
  hasGaps: boolean;
  returnPoint: Coordinate;
  drift: ReturnDrift;
  /** The alternative to the direct line while the boat is closing by a new route; otherwise null. */
  alongTrack: TrackDrift | null;
  /** How much running since the last track point `drift` includes. */
  legRunDurationS: number;
  progress: Progress;
  model: SpeedPowerModel | null;
}

interface RouteInput {
  nodes: readonly TrackNode[];
  legRun: SteadyRun | null;
  returnPoint: Coordinate;
  model: SpeedPowerModel | null;
  progress: Progress;
  hasNewNode: boolean;
}

export function planReturnRoute({
  nodes,
  legRun,
  returnPoint,
  model,
  ...input
}: RouteInput): ReturnRoute | null {
  const path = findReturnPath(nodes, returnPoint);
  const last = nodes.at(-1);
  if (!path || !last) return null;
  const distances = {
    legKm: last.legKm,
    pathKm: path.distanceKm,
    directKm: getDistanceKm(last.point, returnPoint),
  };
  const progress = input.hasNewNode ? updateProgress(input.progress, distances) : input.progress;
  const hasGaps = path.points.some((point) => point.isAfterGap);
  const isSingleBridge = hasGaps && path.legs.length === 1;
  const driftInput = { nodes, legRun, progress, returnLegs: path.legs };
  const estimateAlongTrack = (): TrackDrift =>
    model ? estimateTrackDrift(driftInput, model) : { drift: NO_DRIFT, isDownstream: false };
  return {
    hasGaps,
    basis: progress.heading === "closing" || isSingleBridge ? "direct" : "track",
    path: path.points,
    pathKm: path.distanceKm,
    returnPoint,
    drift: model ? estimateReturnDrift(driftInput, model) : NO_DRIFT,
    alongTrack: progress.heading === "closing" && !isSingleBridge ? estimateAlongTrack() : null,
    legRunDurationS: legRun?.durationS ?? 0,
    progress,
    model,
  };
}

export function getReturnDistanceKm(route: ReturnRoute, position: Coordinate): number {
  if (route.basis === "direct") return getDistanceKm(position, route.returnPoint);
  return route.pathKm + getDistanceKm(position, route.path[0] ?? position);
}
