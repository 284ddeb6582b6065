import { buildWindOutlook } from "@/components/weather/wind-outlook";
import { createFormatter } from "@/domain/units/formatter";

const CAUTION_WIND_MS = 8;
const WARNING_WIND_MS = 12;

/** `hour` counts from midnight of a Saturday. */
const getTimeMs = (hour: number) => new Date(2026, 5, 20, hour).getTime();

function buildOutlook(windMsByHour: Record<number, number>, endHour = 72) {
  const steps = Object.entries(windMsByHour).map(([hour, windMs]) => ({
    ts: new Date(getTimeMs(Number(hour))).toISOString(),
    tempC: 16,
    windMs,
    windDeg: 240,
    gustMs: null,
    description: "Rain",
    condition: "rain" as const,
  }));
  return buildWindOutlook(steps, createFormatter("metric", true), getTimeMs(10), getTimeMs(endHour));
}

it("dates a warning from its own step, not from the caution before it", () => {
  const outlook = buildOutlook({ 12: CAUTION_WIND_MS, 15: WARNING_WIND_MS });

  expect(outlook?.title).toBe("Wind warning from 15:00");
});

it("names a caution that precedes the warning", () => {
  const outlook = buildOutlook({ 9: CAUTION_WIND_MS, 15: WARNING_WIND_MS });

  expect(outlook?.earlierCaution).toBe("Wind caution now");
});

it("omits a caution that follows the warning", () => {
  const outlook = buildOutlook({ 12: WARNING_WIND_MS, 15: CAUTION_WIND_MS });

  expect(outlook?.earlierCaution).toBeNull();
});

it("ignores a warning after the period", () => {
  const outlook = buildOutlook({ 12: CAUTION_WIND_MS, 15: WARNING_WIND_MS }, 14);

  expect(outlook?.title).toBe("Wind caution from 12:00");
});

it.each([
  [9, "Wind warning now"],
  [33, "Wind warning from 09:00 tomorrow"],
  [57, "Wind warning from 09:00 on Monday"],
])("describes a warning from hour %i as %j", (hour, expectedTitle) => {
  expect(buildOutlook({ [hour]: WARNING_WIND_MS })?.title).toBe(expectedTitle);
});
