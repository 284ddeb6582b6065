import type { Coordinate } from "@leeway/contract/fields";
import type { Outing } from "@leeway/contract/outings";
import { getDistanceKm } from "../geo/geodesy";
import { planReturnRoute } from "../return/return-route";
import { appendNode, type SteadyRun } from "../return/track-graph";
import type { Track, TrackPoint } from "../track/track";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../units/conversions";
import type { ActiveOuting, OutingContext } from "./active-outing";
import type { OutingSummary, ReturnPoint } from "./outing-summary";
import { decodeOutingTrack } from "./outing-track";

/** A first position that comes after this much travel is not the departure point. */
const MAX_UNTRACKED_START_KM = 0.1;
const OVERNIGHT_STOP_RADIUS_KM = 0.5;
const ABOARD_TIMEOUT_MS = 30_000;
/** After a link is lost under power, the boat counts as under way until it stands still this long. */
const UNLINKED_STOP_MS = 5 * MS_PER_MINUTE;
/** A boat coasts for about this long after the throttle closes. */
const COASTING_DURATION_MS = 20_000;
/** A boat that moves faster at throttle 0 is probably under sail. */
const MAX_IDLE_DRIFT_KMH = 5;

function isAtOvernightStop(start: Coordinate, lastOuting: Outing | null): boolean {
  if (!lastOuting || lastOuting.hasEndedAtReturnPoint) return false;
  const end = decodeOutingTrack(lastOuting).at(-1);
  return end !== undefined && getDistanceKm(start, end) <= OVERNIGHT_STOP_RADIUS_KM;
}

function proposeReturnPoint(
  summary: OutingSummary,
  { lat, lon }: Coordinate,
  lastOuting: Outing | null,
): ReturnPoint {
  const needsConfirmation =
    summary.hasStartedUnderWay ||
    summary.loggedDistanceKm > MAX_UNTRACKED_START_KM ||
    isAtOvernightStop({ lat, lon }, lastOuting);
  return { kind: "point", coordinate: { lat, lon }, needsConfirmation };
}

/** On a leg that the boat covers wholly at throttle 0, its speed over ground is the drift. */
function measureIdleRun({ nodes, summary }: ActiveOuting, to: TrackPoint): SteadyRun | null {
  const from = nodes.at(-1)?.point;
  if (!from || to.isAfterGap || to.timeMs <= from.timeMs) return null;
  const isAboard = to.timeMs - summary.lastFrameAtMs <= ABOARD_TIMEOUT_MS;
  if (!isAboard || from.timeMs - summary.activeAtMs < COASTING_DURATION_MS) return null;
  const durationMs = to.timeMs - from.timeMs;
  const speedKmh = (getDistanceKm(from, to) * MS_PER_HOUR) / durationMs;
  return { durationS: durationMs / 1000, powerKW: 0, speedKmh: Math.min(speedKmh, MAX_IDLE_DRIFT_KMH) };
}

export function replanRoute(outing: ActiveOuting, context: OutingContext, hasNewNode: boolean): ActiveOuting {
  const { returnPoint } = outing.summary;
  if (returnPoint.kind !== "point") return { ...outing, route: null };
  const route = planReturnRoute({
    nodes: outing.nodes,
    legRun: outing.legRun,
    returnPoint: returnPoint.coordinate,
    model: context.speedPowerModel,
    progress: outing.progress,
    hasNewNode,
  });
  return { ...outing, route, progress: route?.progress ?? outing.progress };
}

/** Takes in the latest position of `track`, which has at most one point that the outing lacks. */
export function recordPosition(outing: ActiveOuting, track: Track, context: OutingContext): ActiveOuting {
  if (!track.latest) return outing;
  const { lat, lon, timestampMs: timeMs } = track.latest;
  const point = track.points[outing.nodes.length];
  const summary = { ...outing.summary };
  const isUnderWay = summary.wasPowered && timeMs - summary.activeAtMs <= UNLINKED_STOP_MS;
  // With the outboard switched off, the phone may be on its way to lunch or home by car.
  if (isUnderWay || timeMs - summary.lastFrameAtMs <= ABOARD_TIMEOUT_MS)
    summary.boatPosition = { lat, lon, timeMs };
  if (!point) return { ...outing, summary };
  if (isUnderWay) summary.activeAtMs = Math.max(summary.activeAtMs, timeMs);
  if (summary.returnPoint.kind === "unknown")
    summary.returnPoint = proposeReturnPoint(summary, point, context.lastOuting);
  const nodes = appendNode(outing.nodes, point, outing.legRun ?? measureIdleRun(outing, point));
  return replanRoute({ ...outing, summary, nodes, legRun: null }, context, true);
}
