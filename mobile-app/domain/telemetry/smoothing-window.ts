const WINDOW_DURATION_S = 60;

/** Sums over frames. They only grow, so the difference of two covers the frames between them. */
interface Totals {
  frameCount: number;
  powerSumKW: number;
  speedCount: number;
  speedSumKmh: number;
}

/** The frames of one second of receive time, so that a burst of frames takes no extra memory. */
interface Bucket {
  timeS: number;
  startTotals: Totals;
  endTotals: Totals;
}

/** Oldest first. */
export type SmoothingWindow = readonly Bucket[];

export interface WindowMeans {
  powerKW: number;
  /** Null when no frame in the window had a speed. */
  speedKmh: number | null;
}

const ZERO_TOTALS: Totals = { frameCount: 0, powerSumKW: 0, speedCount: 0, speedSumKmh: 0 };

function addFrame(totals: Totals, { powerKW, speedKmh }: WindowMeans): Totals {
  return {
    frameCount: totals.frameCount + 1,
    powerSumKW: totals.powerSumKW + powerKW,
    speedCount: totals.speedCount + (speedKmh === null ? 0 : 1),
    speedSumKmh: totals.speedSumKmh + (speedKmh ?? 0),
  };
}

/** Adds one frame and drops those outside the last 60 s, including future ones after a clock change. */
export function addToWindow(window: SmoothingWindow, frame: WindowMeans, nowMs: number): SmoothingWindow {
  const timeS = Math.floor(nowMs / 1000);
  const startIndex = window.findIndex((bucket) => bucket.timeS > timeS - WINDOW_DURATION_S);
  const endIndex = window.findLastIndex((bucket) => bucket.timeS <= timeS) + 1;
  const buckets = startIndex < 0 ? [] : window.slice(startIndex, endIndex);
  const latest = buckets.at(-1);
  const totals = latest?.endTotals ?? ZERO_TOTALS;
  const endTotals = addFrame(totals, frame);
  if (latest?.timeS === timeS) buckets[buckets.length - 1] = { ...latest, endTotals };
  else buckets.push({ timeS, startTotals: totals, endTotals });
  return buckets;
}

/** `window` must hold at least one frame. */
export function getWindowMeans(window: SmoothingWindow): WindowMeans {
  const start = window[0]?.startTotals ?? ZERO_TOTALS;
  const end = window.at(-1)?.endTotals ?? ZERO_TOTALS;
  const speedCount = end.speedCount - start.speedCount;
  return {
    powerKW: (end.powerSumKW - start.powerSumKW) / (end.frameCount - start.frameCount),
    speedKmh: speedCount > 0 ? (end.speedSumKmh - start.speedSumKmh) / speedCount : null,
  };
}
