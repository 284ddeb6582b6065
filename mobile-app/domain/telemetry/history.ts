import { MS_PER_MINUTE } from "../units/conversions";
import type { Readings } from "./readings";

export const HISTORY_DURATION_MS = 30 * MS_PER_MINUTE;
const HISTORY_INTERVAL_MS = 5_000;
/** Consecutive points further apart than this have missing data between them. */
export const HISTORY_GAP_MS = 3 * HISTORY_INTERVAL_MS;

export interface HistoryPoint {
  timeMs: number;
  socPct: number | null;
  powerKW: number | null;
  speedKmh: number | null;
}

/** Returns `history` itself unless a point is due. */
export function appendHistory(
  history: readonly HistoryPoint[],
  { socPct, powerKW, speedKmh }: Readings,
  timeMs: number,
): readonly HistoryPoint[] {
  const latest = history.at(-1);
  if (latest && Math.abs(timeMs - latest.timeMs) < HISTORY_INTERVAL_MS) return history;
  const startIndex = history.findIndex((point) => timeMs - point.timeMs <= HISTORY_DURATION_MS);
  // Points lie in the future after the clock is set back.
  const endIndex = history.findLastIndex((point) => point.timeMs < timeMs) + 1;
  const points = startIndex < 0 ? [] : history.slice(startIndex, endIndex);
  points.push({ timeMs, socPct, powerKW, speedKmh });
  return points;
}
