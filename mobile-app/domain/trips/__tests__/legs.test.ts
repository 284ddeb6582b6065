import { expect, it } from "vitest";
import { getLegs } from "../legs";

it("gives a single waypoint no leg", () => {
  expect(getLegs([{ lat: 47, lon: 9 }])).toEqual([]);
});

it("measures each leg, the short way across the 180° meridian", () => {
  const legs = getLegs([
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
    { lat: -2, lon: -179.5 },
  ]);

  expect(legs).toEqual([
    { distanceKm: expect.closeTo(111.3, 1), bearingDeg: expect.closeTo(90) },
    { distanceKm: expect.closeTo(222.6, 1), bearingDeg: expect.closeTo(180) },
  ]);
});
