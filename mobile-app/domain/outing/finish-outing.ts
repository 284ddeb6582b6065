import type { Outing } from "@leeway/contract/outings";
import { getDistanceKm } from "../geo/geodesy";
import type { TrackNode } from "../return/track-graph";
import { roundTo, sumBy } from "../statistics";
import { MS_PER_HOUR, MS_PER_MINUTE } from "../units/conversions";
import type { ActiveOuting } from "./active-outing";
import type { OutingSummary } from "./outing-summary";
import { encodeOutingTrack } from "./outing-track";
import { buildSpeedPowerBins } from "./speed-power-bins";

const NEAR_RETURN_POINT_KM = 0.2;
const IDLE_TIMEOUT_NEAR_MS = 30 * MS_PER_MINUTE;
const IDLE_TIMEOUT_AWAY_MS = 8 * MS_PER_HOUR;
/** A round trip ends within this share of its length from its start. */
const ROUND_TRIP_OFFSET_RATIO = 0.1;

function isNearReturnPoint({ returnPoint, boatPosition }: OutingSummary): boolean {
  if (returnPoint.kind !== "point" || !boatPosition) return false;
  return getDistanceKm(boatPosition, returnPoint.coordinate) <= NEAR_RETURN_POINT_KM;
}

export function hasTimedOut({ summary }: ActiveOuting, nowMs: number): boolean {
  const idleMs = nowMs - summary.activeAtMs;
  return idleMs >= IDLE_TIMEOUT_AWAY_MS || (idleMs >= IDLE_TIMEOUT_NEAR_MS && isNearReturnPoint(summary));
}

/** Leaves out where the phone went after it left the boat. */
function listBoatNodes({ nodes, summary }: ActiveOuting): TrackNode[] {
  return nodes.filter((node) => node.point.timeMs <= (summary.boatPosition?.timeMs ?? 0));
}

const getLengthKm = (nodes: readonly TrackNode[]): number => sumBy(nodes, (node) => node.legKm);

/** The distance so far. The track misses stretches without positions, and the log those without frames. */
export function getOutingDistanceKm(outing: ActiveOuting): number {
  return Math.max(getLengthKm(listBoatNodes(outing)), outing.summary.loggedDistanceKm);
}

export function finishOuting(outing: ActiveOuting, nowMs: number): Outing {
  const { summary } = outing;
  const nodes = listBoatNodes(outing);
  const [first, last] = [nodes[0], nodes.at(-1)];
  const offsetKm = first && last ? getDistanceKm(first.point, last.point) : Number.POSITIVE_INFINITY;
  return {
    id: summary.id,
    updatedAt: new Date(nowMs).toISOString(),
    productId: summary.productId,
    model: summary.model,
    startedAt: new Date(summary.startedAtMs).toISOString(),
    endedAt: new Date(Math.max(summary.startedAtMs, summary.activeAtMs)).toISOString(),
    poweredDurationS: Math.round(summary.poweredDurationS),
    distanceKm: roundTo(getOutingDistanceKm(outing), 3),
    energyKWh: roundTo(summary.energyKWh, 3),
    maxSpeedKmh: roundTo(summary.maxSpeedKmh, 1),
    alarms: summary.alarms,
    ...encodeOutingTrack(nodes.map((node) => node.point)),
    isRoundTrip: offsetKm < ROUND_TRIP_OFFSET_RATIO * getLengthKm(nodes),
    hasEndedAtReturnPoint: isNearReturnPoint(summary),
    speedPowerBins: buildSpeedPowerBins(nodes),
  };
}
