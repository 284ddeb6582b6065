import type { Coordinate } from "@leeway/contract/fields";
import { getDistanceKm } from "../geo/geodesy";
import type { Position } from "../geo/position";
import { MS_PER_HOUR } from "../units/conversions";

/** Wide enough that GPS noise adds under 1 % to the length and a moored boat adds no points. */
const POINT_SPACING_KM = 0.04;
const MAX_ACCURACY_M = 65;
const MAX_SPEED_KMH = 70;
const NOISE_ALLOWANCE_KM = 0.03;
/** This many consecutive outliers that agree with each other are a real jump. */
const JUMP_CONFIRMATION_COUNT = 5;
const GAP_DURATION_MS = 30_000;
const GAP_DISTANCE_KM = 0.1;
/** A position this much older than the latest one means a clock change, not a late batch. */
const CLOCK_CHANGE_MS = MS_PER_HOUR;

export interface PathPoint extends Coordinate {
  /** The way from the previous point was not recorded. */
  isAfterGap: boolean;
}

export interface TrackPoint extends PathPoint {
  timeMs: number;
}

export interface Track {
  /** Thinned; the identity changes only when a point is added. */
  points: readonly TrackPoint[];
  /** The latest accepted position, which may be too close to the last point to be one. */
  latest: Position | null;
  outliers: { latest: Position; count: number } | null;
}

export const EMPTY_TRACK: Track = { points: [], latest: null, outliers: null };

function isSuperseded(position: Position, previous: Position | null | undefined): boolean {
  if (!previous) return false;
  const ageMs = previous.timestampMs - position.timestampMs;
  return ageMs >= 0 && ageMs < CLOCK_CHANGE_MS;
}

function isReachable(from: Position, to: Position, distanceKm: number): boolean {
  const durationH = Math.max(0, to.timestampMs - from.timestampMs) / MS_PER_HOUR;
  return distanceKm <= NOISE_ALLOWANCE_KM + MAX_SPEED_KMH * durationH;
}

function acceptPosition(track: Track, position: Position, isAfterGap: boolean): Track {
  const lastPoint = track.points.at(-1);
  const isDue = !lastPoint || getDistanceKm(lastPoint, position) >= POINT_SPACING_KM;
  const point = { lat: position.lat, lon: position.lon, timeMs: position.timestampMs, isAfterGap };
  return { points: isDue ? [...track.points, point] : track.points, latest: position, outliers: null };
}

function handleOutlier(track: Track, position: Position): Track {
  const previous = track.outliers;
  const isConsistent =
    previous && isReachable(previous.latest, position, getDistanceKm(previous.latest, position));
  const count = isConsistent ? previous.count + 1 : 1;
  if (count >= JUMP_CONFIRMATION_COUNT) return acceptPosition(track, position, true);
  return { ...track, outliers: { latest: position, count } };
}

/** Adds at most one point. Returns `track` itself for a repeated, late or inaccurate position. */
export function appendPosition(track: Track, position: Position): Track {
  const { latest, outliers } = track;
  if ((position.accuracyM ?? 0) > MAX_ACCURACY_M) return track;
  if (isSuperseded(position, latest) || isSuperseded(position, outliers?.latest)) return track;
  if (!latest) return acceptPosition(track, position, false);
  const distanceKm = getDistanceKm(latest, position);
  if (!isReachable(latest, position, distanceKm)) return handleOutlier(track, position);
  const isAfterGap =
    position.timestampMs - latest.timestampMs > GAP_DURATION_MS && distanceKm > GAP_DISTANCE_KM;
  return acceptPosition(track, position, isAfterGap);
}

/** Appends a batch that may be in any order. */
export function appendPositions(track: Track, positions: readonly Position[]): Track {
  return sortByTime(positions).reduce(appendPosition, track);
}

export function sortByTime(positions: readonly Position[]): Position[] {
  return [...positions].sort((first, second) => first.timestampMs - second.timestampMs);
}

/** A track that continues from saved `points`. */
export function restoreTrack(points: readonly TrackPoint[]): Track {
  const last = points.at(-1);
  if (!last) return EMPTY_TRACK;
  const { lat, lon, timeMs: timestampMs } = last;
  const latest = { lat, lon, timestampMs, accuracyM: null, speedKmh: null, courseDeg: null };
  return { points, latest, outliers: null };
}
