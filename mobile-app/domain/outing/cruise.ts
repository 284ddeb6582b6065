import {
  addToWindow,
  getWindowMeans,
  type SmoothingWindow,
  type WindowMeans,
} from "../telemetry/smoothing-window";

/** A boat needs about this long to reach the speed of a new throttle setting. */
const SETTLING_DURATION_S = 20;
const THROTTLE_TOLERANCE_PCT = 3;
/** A throttle that never settles is averaged over the whole smoothing window instead. */
const MAX_UNSETTLED_DURATION_S = 60;

/** One frame under power. */
export interface PoweredFrame extends WindowMeans {
  throttlePct: number;
  durationS: number;
}

/** Follows how the boat cruises, and ignores the seconds of speeding up and slowing down. */
export interface CruiseTracker {
  /** Up to 60 s at the last settled throttle. Kept while idle. */
  cruise: WindowMeans;
  hasEverSettled: boolean;
  setting: { throttlePct: number; durationS: number } | null;
  unsettledDurationS: number;
  window: SmoothingWindow;
}

export function createCruiseTracker(cruise: WindowMeans, hasEverSettled: boolean): CruiseTracker {
  return { cruise, hasEverSettled, setting: null, unsettledDurationS: 0, window: [] };
}

function isSettled({ setting }: Pick<CruiseTracker, "setting">): boolean {
  return setting !== null && setting.durationS >= SETTLING_DURATION_S;
}

/** False while idle, and in the seconds of speeding up and slowing down. */
export function isCruising(tracker: Pick<CruiseTracker, "setting" | "unsettledDurationS">): boolean {
  return isSettled(tracker) || tracker.unsettledDurationS >= MAX_UNSETTLED_DURATION_S;
}

/** `frame` is null while idle. */
export function updateCruise(
  tracker: CruiseTracker,
  frame: PoweredFrame | null,
  nowMs: number,
): CruiseTracker {
  if (!frame) return createCruiseTracker(tracker.cruise, tracker.hasEverSettled);
  const previous = tracker.setting;
  const setting =
    previous && Math.abs(frame.throttlePct - previous.throttlePct) <= THROTTLE_TOLERANCE_PCT
      ? { throttlePct: previous.throttlePct, durationS: previous.durationS + frame.durationS }
      : { throttlePct: frame.throttlePct, durationS: 0 };
  const isNowSettled = isSettled({ setting });
  const window = addToWindow(isNowSettled && !isSettled(tracker) ? [] : tracker.window, frame, nowMs);
  const unsettledDurationS = isNowSettled ? 0 : tracker.unsettledDurationS + frame.durationS;
  const shouldUpdate = !tracker.hasEverSettled || isCruising({ setting, unsettledDurationS });
  return {
    cruise: shouldUpdate ? getWindowMeans(window) : tracker.cruise,
    hasEverSettled: tracker.hasEverSettled || isNowSettled,
    setting,
    unsettledDurationS,
    window,
  };
}
