import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { getDestination } from "../../geo/geodesy";
import {
  containsCoordinate,
  getBoundsAroundPoints,
  getBoundsAroundRing,
  getBoundsCenter,
  getRequestBounds,
  padBounds,
  WORLD_BOUNDS,
} from "../bounds";

const ACROSS_MERIDIAN = { west: 179, south: -18, east: -177, north: -16 };
const coordinateArbitrary = fc.record({
  lat: fc.double({ min: -89, max: 89, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe("getBoundsAroundPoints", () => {
  it("spans the outermost points", () => {
    const bounds = getBoundsAroundPoints([
      { lat: 47, lon: 10 },
      { lat: 48, lon: 9 },
    ]);

    expect(bounds).toEqual({ west: 9, south: 47, east: 10, north: 48 });
  });

  it("takes the short way across the 180° meridian", () => {
    const bounds = getBoundsAroundPoints([
      { lat: -18, lon: -177 },
      { lat: -16, lon: 179 },
    ]);

    expect(bounds).toEqual(ACROSS_MERIDIAN);
  });

  it("returns the world for no points", () => {
    expect(getBoundsAroundPoints([])).toEqual(WORLD_BOUNDS);
  });
});

describe("getBoundsAroundRing", () => {
  it("contains the ring anywhere on the globe", () => {
    const property = fc.property(
      coordinateArbitrary,
      fc.integer({ min: 1, max: 500 }),
      fc.nat(359),
      (center, radiusKm, bearingDeg) =>
        containsCoordinate(
          getBoundsAroundRing(center, radiusKm),
          getDestination(center, radiusKm * 0.999, bearingDeg),
        ),
    );

    fc.assert(property, { seed: 1 });
  });

  it("wraps across the 180° meridian", () => {
    const { west, east } = getBoundsAroundRing({ lat: 0, lon: 179.5 }, 111.32);

    expect([west, east]).toEqual([expect.closeTo(178.5), expect.closeTo(-179.5)]);
  });
});

describe("bounds across the 180° meridian", () => {
  it.each([
    [179.5, true],
    [-178, true],
    [0, false],
    [178, false],
  ])("contain longitude %d: %s", (lon, expected) => {
    expect(containsCoordinate(ACROSS_MERIDIAN, { lat: -17, lon })).toBe(expected);
  });

  it("have their centre between the edges", () => {
    expect(getBoundsCenter(ACROSS_MERIDIAN)).toEqual({ lat: -17, lon: -179 });
  });

  it("grow outwards when padded", () => {
    expect(padBounds(ACROSS_MERIDIAN, 0.5)).toEqual({ west: 177, south: -19, east: -175, north: -15 });
  });

  it("stop growing at the whole world", () => {
    expect(padBounds(ACROSS_MERIDIAN, 100)).toEqual(WORLD_BOUNDS);
  });
});

describe("getRequestBounds", () => {
  it("is unchanged by a short pan", () => {
    const before = getRequestBounds({ west: 9.11, south: 47.6, east: 9.41, north: 47.8 });
    const after = getRequestBounds({ west: 9.115, south: 47.605, east: 9.415, north: 47.805 });

    expect(after).toEqual(before);
  });

  it("contains every point of the view", () => {
    const property = fc.property(fc.array(coordinateArbitrary, { minLength: 1 }), (points) => {
      const bounds = getRequestBounds(getBoundsAroundPoints(points));
      return points.every((point) => containsCoordinate(bounds, point));
    });

    fc.assert(property, { seed: 1 });
  });
});
