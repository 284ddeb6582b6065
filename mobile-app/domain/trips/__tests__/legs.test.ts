import { expect, it } from "vitest";
import { getLeg } from "../legs";

it("measures a leg's distance and true bearing", () => {
  const leg = getLeg({ lat: 0, lon: -179.5 }, { lat: -2, lon: -179.5 });

  expect(leg).toEqual({ distanceKm: expect.closeTo(222.6, 1), bearingDeg: expect.closeTo(180) });
});

it("measures the short way across the 180° meridian", () => {
  const leg = getLeg({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });

  expect(leg).toEqual({ distanceKm: expect.closeTo(111.3, 1), bearingDeg: expect.closeTo(90) });
});
