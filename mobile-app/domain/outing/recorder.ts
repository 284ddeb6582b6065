import type { Position } from "../geo/position";
import { INITIAL_ADVICE_MEMORY } from "../return/advice";
import { INITIAL_PROGRESS } from "../return/progress";
import { appendPosition, appendPositions, sortByTime } from "../track/track";
import { MS_PER_MINUTE } from "../units/conversions";
import type { OutingContext } from "./active-outing";
import { assessOuting } from "./assess-outing";
import { finishOuting, hasTimedOut } from "./finish-outing";
import { handleFrame } from "./handle-frame";
import type { ReturnPoint } from "./outing-summary";
import { recordPosition } from "./record-position";
import {
  getLiveReadings,
  INITIAL_RECORDER_STATE,
  type RecorderInput,
  type RecorderState,
  type RecorderUpdate,
} from "./recorder-state";

/** An outing that times out with less than this behind it was a manoeuvre at the berth. */
const MIN_OUTING_DISTANCE_KM = 0.1;
/** The length of one reconnection cycle. */
const RECONNECT_INTERVAL_MS = MS_PER_MINUTE;

function endOuting(state: RecorderState, reason: "owner" | "timeout", nowMs: number): RecorderUpdate {
  if (!state.outing) return { state, events: [] };
  const outing = finishOuting(state.outing, nowMs);
  const isKept = reason === "owner" || outing.distanceKm >= MIN_OUTING_DISTANCE_KM;
  return {
    state: {
      ...INITIAL_RECORDER_STATE,
      track: { ...state.track, points: [] },
      lastFrame: state.lastFrame,
      isStartBlocked:
        reason === "owner" && state.outing.summary.wasPowered && getLiveReadings(state, nowMs) !== null,
    },
    events: [{ kind: "outing-ended", outing: isKept ? outing : null }],
  };
}

function handlePositions(
  state: RecorderState,
  positions: readonly Position[],
  context: OutingContext,
  nowMs: number,
): RecorderUpdate {
  let { track, outing } = state;
  if (!outing) {
    track = appendPositions(track, positions);
    return { state: { ...state, track: { ...track, points: track.points.slice(-2) } }, events: [] };
  }
  for (const position of sortByTime(positions)) {
    const previousFix = track.latest;
    track = appendPosition(track, position);
    if (track.latest !== previousFix) outing = recordPosition(outing, track, context);
  }
  const shouldReconnect =
    track.points !== state.track.points &&
    !getLiveReadings(state, nowMs) &&
    (state.reconnectRequestedAtMs === null || nowMs - state.reconnectRequestedAtMs >= RECONNECT_INTERVAL_MS);
  return shouldReconnect
    ? {
        state: { ...state, track, outing, reconnectRequestedAtMs: nowMs },
        events: [{ kind: "reconnect-needed" }],
      }
    : { state: { ...state, track, outing }, events: [] };
}

function setReturnPoint(state: RecorderState, returnPoint: ReturnPoint): RecorderUpdate {
  const outing = state.outing && {
    ...state.outing,
    summary: { ...state.outing.summary, returnPoint },
    progress: INITIAL_PROGRESS,
    adviceMemory: INITIAL_ADVICE_MEMORY,
    route: null,
  };
  return { state: { ...state, outing }, events: [] };
}

function applyInput(
  state: RecorderState,
  input: RecorderInput,
  context: OutingContext,
  nowMs: number,
): RecorderUpdate {
  switch (input.kind) {
    case "frame":
      return handleFrame(state, input, context, nowMs);
    case "positions":
      return handlePositions(state, input.positions, context, nowMs);
    case "tick":
      return { state, events: [] };
    case "set-return-point":
      return setReturnPoint(state, { kind: "point", coordinate: input.coordinate, needsConfirmation: false });
    case "set-one-way":
      return setReturnPoint(state, { kind: "one-way" });
    case "end-outing":
      return endOuting(state, "owner", nowMs);
  }
}

/**
 * The one entry for every frame, batch of positions, clock tick and choice of the owner. Every call
 * checks the timeouts, so the recorder also works in the background, where no timer fires.
 */
export function updateRecorder(
  state: RecorderState,
  input: RecorderInput,
  context: OutingContext,
  nowMs: number,
): RecorderUpdate {
  const isOver =
    state.outing &&
    (hasTimedOut(state.outing, nowMs) || state.outing.summary.productId !== context.productId);
  const ended = isOver ? endOuting(state, "timeout", nowMs) : { state, events: [] };
  const applied = applyInput(ended.state, input, context, nowMs);
  // While frames arrive, the next one assesses the position, which saves half of the estimates.
  const canAwaitFrame = input.kind === "positions" && getLiveReadings(applied.state, nowMs) !== null;
  const assessed = canAwaitFrame
    ? { state: applied.state, events: [] }
    : assessOuting(applied.state, context, nowMs);
  return { state: assessed.state, events: [...ended.events, ...applied.events, ...assessed.events] };
}
