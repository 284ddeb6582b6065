import { describe, expect, it } from "vitest";
import { getDestination, getPathLengthKm } from "../../geo/geodesy";
import { simplifyPath } from "../simplify-path";
import { splitAtGaps } from "../split-at-gaps";
import { appendPositions, EMPTY_TRACK } from "../track";

/** Eastwards at 3 m/s, across the 180° meridian. */
function buildPositions(fromS: number, toS: number, offsetKm = 0) {
  return Array.from({ length: toS - fromS }, (_, index) => ({
    ...getDestination({ lat: 60, lon: 179.995 }, offsetKm + 0.003 * (fromS + index), 90),
    timestampMs: (fromS + index) * 1000,
    accuracyM: 5,
    speedKmh: null,
    courseDeg: null,
  }));
}

const recordTrack = (...batches: ReturnType<typeof buildPositions>[]) =>
  batches.reduce(appendPositions, EMPTY_TRACK);

describe("appendPositions", () => {
  it("thins a track across the 180° meridian without changing its length", () => {
    const { points } = recordTrack(buildPositions(0, 337));
    expect(points).toHaveLength(25);
    expect(getPathLengthKm(points)).toBeCloseTo(1.008, 2);
  });

  it("ignores repeats and order within a batch", () => {
    expect(recordTrack(buildPositions(0, 60), buildPositions(30, 90).reverse())).toEqual(
      recordTrack(buildPositions(0, 90)),
    );
  });

  it("drops an outlier", () => {
    expect(recordTrack(buildPositions(0, 30), buildPositions(30, 31, 2), buildPositions(31, 60))).toEqual(
      recordTrack(buildPositions(0, 60)),
    );
  });

  it("recovers after a real jump and marks it", () => {
    const { points } = recordTrack(buildPositions(0, 30), buildPositions(30, 60, 2));
    expect(splitAtGaps(points).map((segment) => segment.isGap)).toEqual([false, true, false]);
  });

  it("ignores an inaccurate position", () => {
    expect(recordTrack(buildPositions(0, 1).map((position) => ({ ...position, accuracyM: 500 })))).toBe(
      EMPTY_TRACK,
    );
  });
});

describe("simplifyPath", () => {
  it("reduces a straight line across the 180° meridian to its ends", () => {
    const points = buildPositions(0, 300);
    expect(simplifyPath(points, 2)).toEqual([points[0], points[299]]);
  });

  it("keeps a corner", () => {
    const points = Array.from({ length: 1001 }, (_, index) => ({
      lat: Math.abs(index - 333) / 1e4,
      lon: index / 1e4,
    }));
    expect(simplifyPath(points, 3)).toEqual([points[0], points[333], points[1000]]);
  });

  it("brings a zigzag of 100,000 points under the limit", () => {
    const points = Array.from({ length: 100_000 }, (_, index) => ({
      lat: (index % 2) / 1e3,
      lon: index / 1e5,
    }));
    expect(simplifyPath(points, 500).length).toBeLessThanOrEqual(500);
  });
});
