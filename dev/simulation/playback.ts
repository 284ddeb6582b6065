import type { Outing } from "@leeway/contract/outings";
import type { Position } from "@/domain/geo/position";
import { createRepeatFilter } from "@/domain/module/repeat-filter";
import type { OutingContext } from "@/domain/outing/active-outing";
import { updateRecorder } from "@/domain/outing/recorder";
import {
  INITIAL_RECORDER_STATE,
  type RecorderEvent,
  type RecorderInput,
  type RecorderState,
} from "@/domain/outing/recorder-state";
import { parseSample } from "@/domain/telemetry/sample";
import { applySample, createTelemetryState, type TelemetryState } from "@/domain/telemetry/telemetry-state";

/** What the phone received at one instant. */
export interface TimedSample {
  timeMs: number;
  /** The specification's telemetry frame, or null while the link is down. */
  frame: unknown;
  position: Position | null;
}

/** Feeds the app's estimators the way its stores do. */
export interface Playback {
  playSample(sample: TimedSample): void;
  sendInput(input: RecorderInput): void;
  /** Ends the outing by hand and returns it, or null if none is in progress. */
  endOuting(): Outing | null;
  getTelemetry(): TelemetryState;
  getRecorder(): RecorderState;
  getEvents(): readonly RecorderEvent[];
}

export function createPlayback(
  context: OutingContext,
  initialRecorder: RecorderState = INITIAL_RECORDER_STATE,
): Playback {
  let telemetry = createTelemetryState(context.modelTable);
  let recorder = initialRecorder;
  let nowMs = 0;
  const events: RecorderEvent[] = [];
  const isNewSample = createRepeatFilter();

  function sendInput(input: RecorderInput): void {
    const update = updateRecorder(recorder, input, context, nowMs);
    recorder = update.state;
    events.push(...update.events);
  }

  return {
    playSample({ timeMs, frame, position }) {
      nowMs = timeMs;
      if (position) sendInput({ kind: "positions", positions: [position] });
      const sample = parseSample(frame);
      if (!sample || !isNewSample(context.productId, sample)) return sendInput({ kind: "tick" });
      telemetry = applySample(telemetry, sample, timeMs);
      sendInput({ kind: "frame", readings: telemetry.readings, alarmCodes: sample.alarmCodes ?? [] });
    },
    sendInput,
    endOuting() {
      if (!recorder.outing) return null;
      sendInput({ kind: "end-outing" });
      const event = events.at(-1);
      return event?.kind === "outing-ended" ? event.outing : null;
    },
    getTelemetry: () => telemetry,
    getRecorder: () => recorder,
    getEvents: () => events,
  };
}
