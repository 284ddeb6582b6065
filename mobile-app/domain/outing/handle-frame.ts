import { getDistanceKm } from "../geo/geodesy";
import type { Readings } from "../telemetry/readings";
import { appendPosition, EMPTY_TRACK } from "../track/track";
import { MS_PER_HOUR } from "../units/conversions";
import { createActiveOuting, type OutingContext } from "./active-outing";
import { getPropulsion, type Propulsion, recordFrame } from "./record-frame";
import { recordPosition } from "./record-position";
import { getLivePosition, getLiveReadings, type RecorderState, type RecorderUpdate } from "./recorder-state";

/** Above the speed that GPS noise gives a moored boat. */
const MIN_MOVING_SPEED_KMH = 1.5;
const UNDER_WAY_SPEED_KMH = 4;
const MAX_LEG_AGE_MS = 120_000;

/** For a module without a speed: the phone's own, or else that of the last leg of the track. */
function getPhoneSpeedKmh(state: RecorderState, nowMs: number): number | null {
  const position = getLivePosition(state, nowMs);
  if (!position) return null;
  if (position.speedKmh !== null) return position.speedKmh;
  const [from, to] = state.track.points.slice(-2);
  if (!from || !to) return null;
  // Under a steady throttle, a track point this late means that a current is holding the boat.
  const steadyMs = 1000 * (state.outing?.cruiseTracker.setting?.durationS ?? 0);
  const waitMs = position.timestampMs - to.timeMs;
  if (Math.min(steadyMs, waitMs) > MAX_LEG_AGE_MS)
    return (getDistanceKm(to, position) * MS_PER_HOUR) / waitMs;
  if (to.isAfterGap || to.timeMs <= from.timeMs || nowMs - from.timeMs > MAX_LEG_AGE_MS) return null;
  return (getDistanceKm(from, to) * MS_PER_HOUR) / (to.timeMs - from.timeMs);
}

function startOuting(
  state: RecorderState,
  propulsion: Propulsion,
  context: OutingContext,
  nowMs: number,
): RecorderState {
  const { powerKW, speedKmh } = propulsion;
  const previousSpeedKmh = (getLiveReadings(state, nowMs) ?? propulsion).speedKmh ?? 0;
  const start = { cruise: { powerKW, speedKmh }, isUnderWay: previousSpeedKmh >= UNDER_WAY_SPEED_KMH };
  const position = getLivePosition(state, nowMs);
  const track = position ? appendPosition(EMPTY_TRACK, position) : EMPTY_TRACK;
  return {
    ...state,
    track,
    outing: recordPosition(createActiveOuting(context, start, nowMs), track, context),
  };
}

export function handleFrame(
  previous: RecorderState,
  frame: { readings: Readings; alarmCodes: readonly string[] },
  context: OutingContext,
  nowMs: number,
): RecorderUpdate {
  const readings = {
    ...frame.readings,
    speedKmh: frame.readings.speedKmh ?? getPhoneSpeedKmh(previous, nowMs),
  };
  const propulsion = getPropulsion(readings, context.modelTable);
  const isMoving = readings.speedKmh === null || readings.speedKmh >= MIN_MOVING_SPEED_KMH;
  const shouldStart = !previous.outing && !previous.isStartBlocked && propulsion !== null && isMoving;
  const state = shouldStart ? startOuting(previous, propulsion, context, nowMs) : previous;
  return {
    state: {
      ...state,
      outing:
        state.outing &&
        recordFrame(state.outing, { propulsion, readings, alarmCodes: frame.alarmCodes }, nowMs),
      lastFrame: { readings, receivedAtMs: nowMs },
      isStartBlocked: state.isStartBlocked && propulsion !== null,
    },
    events: shouldStart ? [{ kind: "outing-started" }] : [],
  };
}
