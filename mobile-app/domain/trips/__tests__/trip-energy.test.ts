import { describe, expect, it } from "vitest";
import { estimateTrip, findFastestSpeedKmh, getPlanningRangeKm, isWithinRange } from "../trip-energy";

const TABLE = [
  { throttlePct: 20, powerKW: 0.25, speedKmh: 5 },
  { throttlePct: 50, powerKW: 2, speedKmh: 10 },
  { throttlePct: 100, powerKW: 6, speedKmh: 20 },
];

describe("estimateTrip", () => {
  it("multiplies the duration by the power at the planning speed", () => {
    expect(estimateTrip(15, TABLE, 10)).toEqual({ speedKmh: 10, powerKW: 2, durationH: 1.5, energyKWh: 3 });
  });

  it("interpolates the power between rows", () => {
    expect(estimateTrip(15, TABLE, 15).powerKW).toBe(4);
  });

  it.each([
    [0, 5],
    [40, 20],
  ])("clamps a planning speed of %i km/h to %i km/h", (planningSpeedKmh, expected) => {
    expect(estimateTrip(15, TABLE, planningSpeedKmh).speedKmh).toBe(expected);
  });
});

describe("isWithinRange", () => {
  it.each([
    [3, true],
    [3.6, true],
    [3.601, false],
    [3.8, false],
  ])("rates %d of 4 kWh as %s", (energyKWh, expected) => {
    expect(isWithinRange(energyKWh, 4)).toBe(expected);
  });

  it("accepts exactly 90 % where the product rounds down", () => {
    expect(isWithinRange(2.97, 3.3)).toBe(true);
  });
});

describe("findFastestSpeedKmh", () => {
  it("finds the speed that uses exactly the usable energy", () => {
    expect(findFastestSpeedKmh(18, TABLE, 4)).toBe(10);
  });

  it("returns the top speed for a short trip", () => {
    expect(findFastestSpeedKmh(1, TABLE, 4)).toBe(20);
  });

  it("returns null where the slowest speed exceeds the range", () => {
    expect(findFastestSpeedKmh(73, TABLE, 4)).toBeNull();
  });
});

it("holds no reserve in the planning range", () => {
  expect(getPlanningRangeKm(4, TABLE, 10)).toBe(20);
});
