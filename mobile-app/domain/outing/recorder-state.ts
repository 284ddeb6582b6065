import type { Coordinate } from "@leeway/contract/fields";
import type { Outing } from "@leeway/contract/outings";
import type { Position } from "../geo/position";
import type { Advice } from "../return/advice";
import type { ReturnEstimate } from "../return/return-estimate";
import type { Readings } from "../telemetry/readings";
import { EMPTY_TRACK, type Track } from "../track/track";
import type { ActiveOuting } from "./active-outing";

const LIVE_DATA_TIMEOUT_MS = 5_000;
const POSITION_TIMEOUT_MS = 30_000;

export interface RecorderState {
  outing: ActiveOuting | null;
  /** Null between outings. */
  estimate: ReturnEstimate | null;
  /** The track of the outing; between outings, only its latest leg. */
  track: Track;
  lastFrame: { readings: Readings; receivedAtMs: number } | null;
  /** As of the previous update, so that a loss is reported once. */
  hadLiveData: boolean;
  hadPosition: boolean;
  /** Set when the owner ends an outing under way, until the throttle closes. */
  isStartBlocked: boolean;
  reconnectRequestedAtMs: number | null;
}

export type RecorderInput =
  /** `readings` is the telemetry state's, after the frame. */
  | { kind: "frame"; readings: Readings; alarmCodes: readonly string[] }
  /** In any order; repeats are ignored. */
  | { kind: "positions"; positions: readonly Position[] }
  | { kind: "tick" }
  /** Also confirms the point, when given its present coordinate. */
  | { kind: "set-return-point"; coordinate: Coordinate }
  | { kind: "set-one-way" }
  | { kind: "end-outing" };

export type RecorderEvent =
  | { kind: "outing-started" }
  /** `outing` is null for a manoeuvre at the berth, which is not worth a logbook entry. */
  | { kind: "outing-ended"; outing: Outing | null }
  | { kind: "advice-escalated"; advice: Advice }
  /** The advice relies on a direct line, the track no longer fits, and the current suggests a river. */
  | { kind: "river-bend" }
  | { kind: "link-lost" }
  | { kind: "position-lost" }
  /** The boat is moving without live data, so the reconnection cycle should start again. */
  | { kind: "reconnect-needed" };

export interface RecorderUpdate {
  state: RecorderState;
  events: RecorderEvent[];
}

export const INITIAL_RECORDER_STATE: RecorderState = {
  outing: null,
  estimate: null,
  track: EMPTY_TRACK,
  lastFrame: null,
  hadLiveData: false,
  hadPosition: false,
  isStartBlocked: false,
  reconnectRequestedAtMs: null,
};

export function getLiveReadings({ lastFrame }: RecorderState, nowMs: number): Readings | null {
  return lastFrame && Math.abs(nowMs - lastFrame.receivedAtMs) < LIVE_DATA_TIMEOUT_MS
    ? lastFrame.readings
    : null;
}

export function getLivePosition({ track }: RecorderState, nowMs: number): Position | null {
  return track.latest && nowMs - track.latest.timestampMs <= POSITION_TIMEOUT_MS ? track.latest : null;
}
