import type { Position } from "../geo/position";
import { type AdviceMemory, isEscalation } from "../return/advice";
import type { LongTrack } from "../return/long-track";
import { estimateReturn, type ReturnEstimate } from "../return/return-estimate";
import { getReturnDistanceKm } from "../return/return-route";
import type { Readings } from "../telemetry/readings";
import type { ActiveOuting, OutingContext } from "./active-outing";
import { replanRoute } from "./record-position";
import {
  getLivePosition,
  getLiveReadings,
  type RecorderEvent,
  type RecorderState,
  type RecorderUpdate,
} from "./recorder-state";

/** A boat that barely stems a current adds no track point, so running time also renews the drift. */
const REPLAN_INTERVAL_S = 30;

interface EstimateSources {
  position: Position | null;
  remainingKWh: number | null;
  previousLongTrack: LongTrack | null;
}

function getLongTrack(estimate: ReturnEstimate | null): LongTrack | null {
  return estimate?.status === "ready" ? estimate.figures.longTrack : null;
}

function getRemainingKWh(readings: Readings | null, capacityKWh: number): number | null {
  if (!readings) return null;
  return (
    readings.packKWhRemaining ?? (readings.socPct === null ? null : (capacityKWh * readings.socPct) / 100)
  );
}

function buildEstimate(
  { summary, route, cruiseTracker, adviceMemory: memory }: ActiveOuting,
  { position, remainingKWh, previousLongTrack }: EstimateSources,
  { modelTable: table, batteryCapacityKWh: capacityKWh }: OutingContext,
  nowMs: number,
): { estimate: ReturnEstimate; memory: AdviceMemory } {
  if (summary.returnPoint.kind === "one-way") return { estimate: { status: "one-way" }, memory };
  if (!position || !route) {
    const missing = remainingKWh === null ? "both" : "position";
    return { estimate: { status: "unavailable", missing, distanceKm: null }, memory };
  }
  if (remainingKWh === null) {
    const distanceKm = getReturnDistanceKm(route, position);
    return { estimate: { status: "unavailable", missing: "live-data", distanceKm }, memory };
  }
  const input = {
    route,
    table,
    cruise: cruiseTracker.cruise,
    position,
    remainingKWh,
    capacityKWh,
    previousLongTrack,
  };
  return estimateReturn(input, memory, nowMs);
}

function isRouteOutdated({ route, summary, nodes, legRun }: ActiveOuting, context: OutingContext): boolean {
  if (!route) return summary.returnPoint.kind === "point" && nodes.length > 0;
  const unplannedS = (legRun?.durationS ?? 0) - route.legRunDurationS;
  return route.model !== context.speedPowerModel || unplannedS >= REPLAN_INTERVAL_S;
}

/** Brings the estimate up to date, and reports an escalation or a lost signal once. */
export function assessOuting(state: RecorderState, context: OutingContext, nowMs: number): RecorderUpdate {
  if (!state.outing) return { state, events: [] };
  const outing = isRouteOutdated(state.outing, context)
    ? replanRoute(state.outing, context, false)
    : state.outing;
  const position = getLivePosition(state, nowMs);
  const remainingKWh = getRemainingKWh(getLiveReadings(state, nowMs), context.batteryCapacityKWh);
  const previousLongTrack = getLongTrack(state.estimate);
  const sources = { position, remainingKWh, previousLongTrack };
  const { estimate, memory } = buildEstimate(outing, sources, context, nowMs);

  const events: RecorderEvent[] = [];
  if (state.hadLiveData && remainingKWh === null) events.push({ kind: "link-lost" });
  if (state.hadPosition && !position) events.push({ kind: "position-lost" });
  if (estimate.status === "ready" && isEscalation(outing.adviceMemory.level, memory.level)) {
    events.push({ kind: "advice-escalated", advice: estimate.advice });
  }
  if (getLongTrack(estimate)?.isDownstream && !previousLongTrack?.isDownstream)
    events.push({ kind: "river-bend" });
  return {
    state: {
      ...state,
      outing: { ...outing, adviceMemory: memory },
      estimate,
      hadLiveData: remainingKWh !== null,
      hadPosition: position !== null,
    },
    events,
  };
}
