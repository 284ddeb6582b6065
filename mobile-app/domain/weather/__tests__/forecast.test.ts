import type { ForecastStep } from "@leeway/contract/weather";
import { describe, expect, it } from "vitest";
import { findCurrentStep } from "@/domain/weather/forecast";
import { getDaylight, groupStepsByDay, isNightStep } from "@/domain/weather/forecast-days";
import { findStrongWind, getWindLevel } from "@/domain/weather/wind";

const KNOT_MS = 1852 / 3600;
const LONDON = { lat: 51.507, lon: -0.128 };

/** An hour of 21 June 2026 in the local time zone. */
const getTimeMs = (hour: number) => new Date(2026, 5, 21, hour).getTime();

function buildStep(hour: number, windKn = 5, gustKn: number | null = null): ForecastStep {
  return {
    ts: new Date(getTimeMs(hour)).toISOString(),
    tempC: 18,
    windMs: windKn * KNOT_MS,
    windDeg: 240,
    gustMs: gustKn === null ? null : gustKn * KNOT_MS,
    description: "Clear sky",
    condition: "clear",
  };
}

describe("findCurrentStep", () => {
  it("changes to the next step at its start", () => {
    expect(findCurrentStep([buildStep(9), buildStep(12)], getTimeMs(12))).toEqual(buildStep(12));
  });

  it.each([
    ["before the first step", 8],
    ["in a gap", 13],
    ["after the last step", 18],
  ])("finds none %s", (_, hour) => {
    expect(findCurrentStep([buildStep(9), buildStep(15)], getTimeMs(hour))).toBeUndefined();
  });
});

describe("wind levels", () => {
  it.each([
    [14, 14, "normal"],
    [15, null, "caution"],
    [8, 15, "caution"],
    [8, 19, "caution"],
    [8, 20, "warning"],
    [20, null, "warning"],
  ])("rates %s kn with gusts of %s kn as %s", (windKn, gustKn, expected) => {
    expect(getWindLevel(buildStep(9, windKn, gustKn))).toBe(expected);
  });

  it("reports a warning with its own start, and the caution before it", () => {
    const steps = [buildStep(9), buildStep(12, 16), buildStep(15, 12, 25)];

    expect(findStrongWind(steps, getTimeMs(10), getTimeMs(16))).toEqual({
      level: "warning",
      startMs: getTimeMs(15),
      earlierCautionMs: getTimeMs(12),
      peakKmh: expect.closeTo(25 * 1.852),
    });
  });

  it("ignores strong wind outside the period", () => {
    const steps = [buildStep(6, 30), buildStep(9), buildStep(12, 30)];

    expect(findStrongWind(steps, getTimeMs(9), getTimeMs(11))).toBeNull();
  });
});

describe("groupStepsByDay", () => {
  it("drops past steps and splits the rest at midnight", () => {
    const days = groupStepsByDay([buildStep(18), buildStep(21), buildStep(24)], getTimeMs(22));

    expect(days.map((day) => day.steps)).toEqual([[buildStep(21)], [buildStep(24)]]);
  });

  it("counts a current step that started yesterday as today's", () => {
    const days = groupStepsByDay([buildStep(23), buildStep(26)], getTimeMs(25));

    expect(days.map((day) => day.startMs)).toEqual([getTimeMs(24)]);
  });
});

describe("daylight", () => {
  it("gives London's midsummer sunrise and sunset", () => {
    const daylight = getDaylight(LONDON, Date.UTC(2026, 5, 21));

    expect(JSON.stringify(daylight)).toMatch(/2026-06-21T03:4[23].*2026-06-21T20:2[12]/);
  });

  it.each([
    [5, "polarDay"],
    [11, "polarNight"],
  ])("reports month index %s in Tromsø as %s", (monthIndex, kind) => {
    expect(getDaylight({ lat: 69.65, lon: 18.96 }, Date.UTC(2026, monthIndex, 21))).toEqual({ kind });
  });

  it.each([
    ["2026-06-21T00:00:00Z", true],
    ["2026-06-21T12:00:00Z", false],
  ])("reports for the step at %s that night is %s", (ts, expected) => {
    expect(isNightStep(LONDON, { ...buildStep(0), ts })).toBe(expected);
  });
});
