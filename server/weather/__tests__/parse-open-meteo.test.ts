import { describe, expect, it } from "vitest";
import { parseOpenMeteo } from "../parse-open-meteo";

const HOURLY = {
  time: ["2026-06-10T00:00", "2026-06-10T01:00", "2026-06-10T02:00", "2026-06-10T03:00"],
  temperature_2m: [50, 11, 12, 13],
  wind_speed_10m: [36, 4, 5, 6],
  wind_direction_10m: [350, 10, 20, 30],
};

function buildLocation(hourly = {}, units = {}) {
  return {
    latitude: 47.7,
    longitude: 9.2,
    utc_offset_seconds: 7200,
    hourly_units: { temperature_2m: "°C", wind_speed_10m: "m/s", ...units },
    hourly: { ...HOURLY, ...hourly },
  };
}

const parseSteps = (hourly = {}, units = {}) =>
  parseOpenMeteo(buildLocation(hourly, units), "lake.json")[0].steps;

describe("times", () => {
  it("converts local times to UTC steps of 3 hours", () => {
    expect(parseSteps().map(({ ts }) => ts)).toEqual([
      "2026-06-09T22:00:00.000Z",
      "2026-06-10T01:00:00.000Z",
    ]);
  });

  it("does not apply the offset to Unix times", () => {
    expect(parseSteps({ time: [0, 3600, 7200, 10_800] })[0].ts).toBe("1970-01-01T00:00:00.000Z");
  });
});

describe("values", () => {
  it.each([
    ["km/h", 10],
    ["mp/h", 16.09],
    ["kn", 18.52],
  ])("converts 36 %s to %d m/s", (unit, expectedWindMs) => {
    expect(parseSteps({}, { wind_speed_10m: unit })[0].windMs).toBe(expectedWindMs);
  });

  it("converts Fahrenheit", () => {
    expect(parseSteps({}, { temperature_2m: "°F" })[0].tempC).toBe(10);
  });

  it("takes the highest gust of the three hours", () => {
    expect(parseSteps({ wind_gusts_10m: [5, null, 9, 20] })).toMatchObject([{ gustMs: 9 }, { gustMs: 20 }]);
  });

  it("describes the most significant weather of the three hours", () => {
    expect(parseSteps({ weather_code: [0, 95, 3, 0] })[0].condition).toBe("thunderstorm");
  });

  it("reads the variable names without underscores", () => {
    expect(parseSteps({ windgusts_10m: [36, 0, 0, 0] }, { windgusts_10m: "km/h" })[0].gustMs).toBe(10);
  });
});

describe("nulls", () => {
  it("keeps a missing gust as null", () => {
    expect(parseSteps({ wind_gusts_10m: [null, null, null, 3] })[0].gustMs).toBeNull();
  });

  it("uses the next hour of the step", () => {
    expect(parseSteps({ temperature_2m: [null, 0, 12, 13] })[0].tempC).toBe(0);
  });

  it("leaves out a step without a wind speed", () => {
    expect(parseSteps({ wind_speed_10m: [3, 4, 5, null] })).toHaveLength(1);
  });
});

it("reads an array of locations", () => {
  const forecasts = parseOpenMeteo([buildLocation(), { ...buildLocation(), latitude: 48 }], "lake.json");

  expect(forecasts).toMatchObject([{ lat: 47.7 }, { lat: 48 }]);
});

it.each([
  [{}, { wind_speed_10m: "bft" }, 'hourly_units.wind_speed_10m is "bft"'],
  [{ temperature_2m: [1, -999, 1, 1] }, {}, "hourly.temperature_2m.1 is -999"],
  [{ wind_speed_10m: [1] }, {}, "hourly.wind_speed_10m has 1 values for 4 times"],
  [{ time: [0, 3600, 3600, 7200] }, {}, "hourly.time 3600 is not later"],
  [{ time: ["2026-02-30T00:00"] }, {}, 'hourly.time.0 is "2026-02-30T00:00"'],
])("names the fault in %j %j", (hourly, units, expectedMessage) => {
  expect(() => parseSteps(hourly, units)).toThrow(`lake.json, location 1: ${expectedMessage}`);
});
