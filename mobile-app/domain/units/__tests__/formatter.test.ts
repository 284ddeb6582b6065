import { expect, it } from "vitest";
import { createFormatter } from "../formatter";

const metric = createFormatter("metric", true);

it.each([
  ["metric", "18.5 km", "18.5 km/h", "30 °C"],
  ["imperial", "11.5 mi", "11.5 mph", "86 °F"],
  ["nautical", "10.0 NM", "10.0 kn", "30 °C"],
])("converts to %s units", (units, ...expected) => {
  const { formatDistance, formatSpeed, formatTemperature } = createFormatter(units, true);

  expect([formatDistance(18.52).text, formatSpeed(18.52).text, formatTemperature(30).text]).toEqual(expected);
});

it.each([
  [7, "7.0"],
  [9.96, "10"],
  [20.4, "20"],
])("shows a range of %d km as %s", (rangeKm, expected) => {
  expect(metric.formatRange(rangeKm).value).toBe(expected);
});

it.each([
  [0.7, "0:42"],
  [1.999, "2:00"],
  [27.5, "27:30"],
])("shows %d h as %s", (durationH, expected) => {
  expect(metric.formatDuration(durationH).value).toBe(expected);
});

it("shows a missing value as a dash without a unit", () => {
  expect(metric.formatPower(null).text).toBe("—");
});

it("does not show a negative zero", () => {
  expect(metric.formatPower(-0.01).value).toBe("0.0");
});

it("follows the phone's clock format", () => {
  expect(createFormatter("metric", false).formatTime(new Date(2026, 5, 1, 14, 5))).toBe("2:05 PM");
});
