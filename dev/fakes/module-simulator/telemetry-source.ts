const FRAME_INTERVAL_MS = 1_000;

export type FrameFields = Record<string, unknown>;

export interface TelemetryControls {
  /** Silences the module without ending its connection. */
  stopFrames(): void;
  startFrames(): void;
  /** Replaces the previous override; `{}` removes it, and an undefined field is left out of the frame. */
  overrideFrame(fields: FrameFields): void;
  raiseAlarm(code: string): void;
  clearAlarms(): void;
}

export interface TelemetrySource {
  controls: TelemetryControls;
  isThrottleActive(): boolean;
  /** Returns the function that stops the stream. */
  streamFrames(onFrame: (json: string) => void): () => void;
}

export function createTelemetrySource(readFrame: () => FrameFields): TelemetrySource {
  const alarmCodes = new Set<string>();
  let overriddenFields: FrameFields = {};
  let isSending = true;

  function buildFrame(): FrameFields {
    return { t: Math.floor(Date.now() / 1_000), ...readFrame(), alm: [...alarmCodes], ...overriddenFields };
  }

  return {
    controls: {
      stopFrames() {
        isSending = false;
      },
      startFrames() {
        isSending = true;
      },
      overrideFrame(fields) {
        overriddenFields = fields;
      },
      raiseAlarm: (code) => void alarmCodes.add(code),
      clearAlarms: () => alarmCodes.clear(),
    },
    isThrottleActive: () => Number(buildFrame().thr) > 0,
    streamFrames(onFrame) {
      const timer = setInterval(() => {
        if (isSending) onFrame(JSON.stringify(buildFrame()));
      }, FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
