import { getDistanceKm } from "../geo/geodesy";
import { createLocalDistanceKm } from "../track/local-distance";
import type { TrackPoint } from "../track/track";
import { KM_PER_DEGREE } from "../units/conversions";

/** Two passes this close together are taken to be joined by water. */
const JUNCTION_RADIUS_KM = 0.05;

/** The means of a stretch of cruising, or of drifting with `powerKW` 0. */
export interface SteadyRun {
  durationS: number;
  powerKW: number;
  speedKmh: number;
}

/** A track point, the leg that led to it, and its position in the tree of shortest ways to the start. */
export interface TrackNode {
  point: TrackPoint;
  legKm: number;
  legRun: SteadyRun | null;
  /** The next node towards the start; null for the start itself. */
  parentIndex: number | null;
  startDistanceKm: number;
}

/** A closed loop also shortens the way from its last nodes, which now lead forwards. */
function shortenPredecessors(nodes: TrackNode[]): void {
  for (let index = nodes.length - 2; index > 0; index--) {
    const [node, successor] = [nodes[index], nodes[index + 1]];
    if (!node || !successor) return;
    const startDistanceKm = successor.startDistanceKm + successor.legKm;
    if (startDistanceKm >= node.startDistanceKm) return;
    nodes[index] = { ...node, parentIndex: index + 1, startDistanceKm };
  }
}

export function appendNode(
  nodes: readonly TrackNode[],
  point: TrackPoint,
  legRun: SteadyRun | null,
): TrackNode[] {
  const previous = nodes.at(-1);
  if (!previous) return [{ point, legKm: 0, legRun: null, parentIndex: null, startDistanceKm: 0 }];
  const legKm = getDistanceKm(previous.point, point);
  const added = {
    point,
    legKm,
    legRun,
    parentIndex: nodes.length - 1,
    startDistanceKm: previous.startDistanceKm + legKm,
  };
  const getOffsetKm = createLocalDistanceKm(point);
  // A fast boat or sparse positions leave longer legs, which must not step over a junction.
  const radiusKm = point.isAfterGap ? JUNCTION_RADIUS_KM : Math.max(JUNCTION_RADIUS_KM, 0.6 * legKm);
  const radiusDeg = radiusKm / KM_PER_DEGREE;
  nodes.forEach((node, index) => {
    // The latitude alone excludes most nodes, at a fraction of the cost of a distance.
    if (node === previous || Math.abs(node.point.lat - point.lat) > radiusDeg) return;
    const offsetKm = getOffsetKm(node.point);
    if (offsetKm > radiusKm || node.startDistanceKm + offsetKm >= added.startDistanceKm) return;
    added.parentIndex = index;
    added.startDistanceKm = node.startDistanceKm + offsetKm;
  });
  const result = [...nodes, added];
  shortenPredecessors(result);
  return result;
}
