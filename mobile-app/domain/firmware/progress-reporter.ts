const REPORT_INTERVAL_MS = 200;

export interface Progress {
  /** A whole number from 0 to 100. */
  progressPct: number;
  /** At the mean rate so far. Null until that rate is known. */
  remainingMs: number | null;
}

export const INITIAL_PROGRESS: Progress = { progressPct: 0, remainingMs: null };

/** Returns a callback for byte counts that passes on only a changed percentage, at most every 200 ms. */
export function createProgressReporter(
  totalByteCount: number,
  onProgress: (progress: Progress) => void,
): (byteCount: number) => void {
  const startedAtMs = Date.now();
  let reportedAtMs = startedAtMs;
  let reportedPct = 0;

  return (byteCount) => {
    const nowMs = Date.now();
    const progressPct = Math.min(100, Math.floor((100 * byteCount) / totalByteCount));
    if (progressPct === reportedPct || Math.abs(nowMs - reportedAtMs) < REPORT_INTERVAL_MS) return;
    reportedAtMs = nowMs;
    reportedPct = progressPct;
    onProgress({
      progressPct,
      remainingMs: ((nowMs - startedAtMs) * (totalByteCount - byteCount)) / byteCount,
    });
  };
}
