import { expect, it } from "vitest";
import { getCompassPoint } from "@/domain/compass/compass-point";
import { getDeclinationDeg, getTrueHeadingDeg } from "@/domain/compass/true-heading";

// NOAA's WMM2025 test values for altitudes up to 3 km.
it.each([
  ["2025-01-01T00:00Z", -50, -103, 27.96],
  ["2027-07-02T12:00Z", -13, -59, -17.49],
  ["2028-01-01T00:00Z", -76, -75, 29.87],
])("matches the model's declination on %s at %s, %s", (date, lat, lon, expectedDeg) => {
  expect(getDeclinationDeg({ lat, lon, timestampMs: Date.parse(date) })).toBeCloseTo(expectedDeg, 1);
});

it.each([
  [358, 4, 2],
  [10, -17, 353],
])(
  "turns %s° magnetic with a declination of %s° into %s° true",
  (magneticDeg, declinationDeg, expectedDeg) => {
    expect(getTrueHeadingDeg(magneticDeg, declinationDeg)).toBe(expectedDeg);
  },
);

it.each([
  [11, "N"],
  [12, "NNE"],
  [225, "SW"],
  [355, "N"],
  [360, "N"],
])("names %s° as %s", (directionDeg, expectedPoint) => {
  expect(getCompassPoint(directionDeg)).toBe(expectedPoint);
});
