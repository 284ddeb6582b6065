import type { Coordinate } from "@leeway/contract/fields";
import { getDistanceKm } from "../geo/geodesy";
import type { PathPoint } from "../track/track";
import { estimateReturnDrift, NO_DRIFT, type ReturnDrift } from "./drift";
import { type Progress, updateProgress } from "./progress";
import { findReturnPath } from "./return-path";
import type { SpeedPowerModel } from "./speed-power-model";
import type { TrackNode } from "./track-graph";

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
  progress: Progress;
  nodes: readonly TrackNode[];
  model: SpeedPowerModel | null;
}

interface RouteInput {
  nodes: readonly TrackNode[];
  returnPoint: Coordinate;
  model: SpeedPowerModel | null;
  progress: Progress;
  hasNewNode: boolean;
}

export function planReturnRoute({ nodes, returnPoint, model, ...input }: RouteInput): ReturnRoute | null {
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
  return {
    hasGaps,
    basis: progress.heading === "closing" || isSingleBridge ? "direct" : "track",
    path: path.points,
    pathKm: path.distanceKm,
    returnPoint,
    drift: model ? estimateReturnDrift(nodes, path.legs, progress, model) : NO_DRIFT,
    progress,
    nodes,
    model,
  };
}

export function getReturnDistanceKm(route: ReturnRoute, position: Coordinate): number {
  if (route.basis === "direct") return getDistanceKm(position, route.returnPoint);
  return route.pathKm + getDistanceKm(position, route.path[0] ?? position);
}
