import type { Coordinate } from "@leeway/contract/fields";
import { sumBy } from "@/domain/statistics";
import { getDistanceKm } from "../geo/geodesy";
import { createLocalDistanceKm } from "../track/local-distance";
import type { PathPoint } from "../track/track";
import type { SteadyRun, TrackNode } from "./track-graph";

/** A return point further than this from the track is reached by a marked bridge. */
const ON_TRACK_KM = 0.05;

export interface ReturnLeg {
  end: PathPoint;
  distanceKm: number;
  /** What the boat measured when it travelled this leg. */
  run: SteadyRun | null;
  /** The return travels the leg against the direction in which it was measured. */
  isReversed: boolean;
}

export interface ReturnPath {
  /** From the last track point to the return point. */
  points: PathPoint[];
  legs: ReturnLeg[];
  distanceKm: number;
}

function findNearestIndex(nodes: readonly TrackNode[], target: Coordinate): number {
  const getOffsetKm = createLocalDistanceKm(target);
  let nearest = { index: 0, offsetKm: Number.POSITIVE_INFINITY };
  for (const [index, node] of nodes.entries()) {
    const offsetKm = getOffsetKm(node.point);
    if (offsetKm < nearest.offsetKm) nearest = { index, offsetKm };
    if (offsetKm === 0) break;
  }
  return nearest.index;
}

function listIndexesToStart(nodes: readonly TrackNode[], fromIndex: number): number[] {
  const indexes = [];
  for (let index: number | null = fromIndex; index !== null; index = nodes[index]?.parentIndex ?? null) {
    indexes.push(index);
  }
  return indexes;
}

/** The way through the tree: towards the start as far as the common ancestor, then away from it. */
function listIndexesBetween(nodes: readonly TrackNode[], fromIndex: number, toIndex: number): number[] {
  const ascent = listIndexesToStart(nodes, fromIndex);
  const descent = listIndexesToStart(nodes, toIndex);
  while (ascent.length > 1 && ascent.at(-2) === descent.at(-2)) {
    ascent.pop();
    descent.pop();
  }
  return ascent.concat(descent.reverse().slice(1));
}

function buildLeg(from: TrackNode, to: TrackNode, indexStep: number): ReturnLeg {
  const { lat, lon } = to.point;
  if (Math.abs(indexStep) !== 1) {
    const distanceKm = createLocalDistanceKm(from.point)(to.point);
    return { end: { lat, lon, isAfterGap: false }, distanceKm, run: null, isReversed: false };
  }
  const isReversed = indexStep < 0;
  const { legKm, legRun, point } = isReversed ? from : to;
  return { end: { lat, lon, isAfterGap: point.isAfterGap }, distanceKm: legKm, run: legRun, isReversed };
}

/** The shortest known way along the track, with loops cut out. Null for an empty track. */
export function findReturnPath(nodes: readonly TrackNode[], returnPoint: Coordinate): ReturnPath | null {
  const last = nodes.at(-1);
  if (!last) return null;
  const legs: ReturnLeg[] = [];
  let from = { node: last, index: nodes.length - 1 };
  for (const index of listIndexesBetween(nodes, from.index, findNearestIndex(nodes, returnPoint))) {
    const node = nodes[index];
    if (!node || index === from.index) continue;
    legs.push(buildLeg(from.node, node, index - from.index));
    from = { node, index };
  }
  const bridgeKm = getDistanceKm(from.node.point, returnPoint);
  if (bridgeKm > 0) {
    const end = { lat: returnPoint.lat, lon: returnPoint.lon, isAfterGap: bridgeKm > ON_TRACK_KM };
    legs.push({ end, distanceKm: bridgeKm, run: null, isReversed: false });
  }
  const start = { lat: last.point.lat, lon: last.point.lon, isAfterGap: false };
  return {
    points: [start].concat(legs.map((leg) => leg.end)),
    legs,
    distanceKm: sumBy(legs, (leg) => leg.distanceKm),
  };
}
