const WINDOW_DURATION_S = 60;

/** The frames of one second of receive time, so that a burst of frames takes no extra memory. */
interface Bucket {
  timeS: number;
  frameCount: number;
  powerSumKW: number;
  speedCount: number;
  speedSumKmh: number;
}

/** Oldest first. */
export type SmoothingWindow = readonly Bucket[];

export interface WindowMeans {
  powerKW: number;
  /** Null when no frame in the window had a speed. */
  speedKmh: number | null;
}

function addBuckets(first: Bucket, second: Bucket): Bucket {
  return {
    timeS: second.timeS,
    frameCount: first.frameCount + second.frameCount,
    powerSumKW: first.powerSumKW + second.powerSumKW,
    speedCount: first.speedCount + second.speedCount,
    speedSumKmh: first.speedSumKmh + second.speedSumKmh,
  };
}

/** Adds one frame and drops those outside the last 60 s, including future ones after a clock change. */
export function addToWindow(
  window: SmoothingWindow,
  { powerKW, speedKmh }: WindowMeans,
  nowMs: number,
): SmoothingWindow {
  const timeS = Math.floor(nowMs / 1000);
  const added = {
    timeS,
    frameCount: 1,
    powerSumKW: powerKW,
    speedCount: speedKmh === null ? 0 : 1,
    speedSumKmh: speedKmh ?? 0,
  };
  const startIndex = window.findIndex((bucket) => bucket.timeS > timeS - WINDOW_DURATION_S);
  const endIndex = window.findLastIndex((bucket) => bucket.timeS < timeS) + 1;
  const buckets = startIndex < 0 ? [] : window.slice(startIndex, endIndex);
  const latest = window.at(-1);
  buckets.push(latest?.timeS === timeS ? addBuckets(latest, added) : added);
  return buckets;
}

/** `window` must hold at least one frame. */
export function getWindowMeans(window: SmoothingWindow): WindowMeans {
  let [frameCount, powerSumKW, speedCount, speedSumKmh] = [0, 0, 0, 0];
  for (const bucket of window) {
    frameCount += bucket.frameCount;
    powerSumKW += bucket.powerSumKW;
    speedCount += bucket.speedCount;
    speedSumKmh += bucket.speedSumKmh;
  }
  return { powerKW: powerSumKW / frameCount, speedKmh: speedCount > 0 ? speedSumKmh / speedCount : null };
}
