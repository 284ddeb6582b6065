import { FORECAST_STEP_MS } from "@leeway/contract/weather";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { describeApi } from "../../../dev/testing/test-api";
import { buildStoredForecast } from "../build-stored-forecast";

function buildForecast({ lat = 47, lon = 9, start = "2026-06-10T00:00Z", stepCount = 8, tempC = 20 }) {
  const steps = Array.from({ length: stepCount }, (_, index) => ({
    ts: new Date(Date.parse(start) + index * FORECAST_STEP_MS).toISOString(),
    tempC,
    windMs: 3,
    windDeg: 270,
    gustMs: null,
    description: "Clear sky",
    condition: "clear" as const,
  }));
  return buildStoredForecast({ lat, lon }, steps);
}

beforeEach(() => void vi.setSystemTime("2026-06-10T09:00Z"));
afterEach(() => void vi.useRealTimers());

describeApi("GET /weather", (api) => {
  const storeForecasts = (...forecasts) => api.repositories.forecasts.importBatches([forecasts], "merge");
  const getWeather = async (query = "lat=47&lon=9") => (await api.request("GET", `/weather?${query}`)).body;

  it.each(["2026-06-10T09:00Z", "2026-06-10T11:59Z"])(
    "starts with the step that contains %s",
    async (now) => {
      await storeForecasts(buildForecast({}));
      vi.setSystemTime(now);

      expect((await getWeather())[0].ts).toBe("2026-06-10T09:00:00.000Z");
    },
  );

  it("returns at most 5 days", async () => {
    await storeForecasts(buildForecast({ stepCount: 80 }));

    expect(await getWeather()).toHaveLength(40);
  });

  it("uses the nearest location", async () => {
    await storeForecasts(buildForecast({ lat: 47.3, tempC: 1 }), buildForecast({ lat: 47.1, tempC: 2 }));

    expect((await getWeather())[0].tempC).toBe(2);
  });

  it("prefers a valid forecast to a nearer expired one", async () => {
    await storeForecasts(
      buildForecast({ start: "2026-06-01T00:00Z" }),
      buildForecast({ lat: 47.4, tempC: 2 }),
    );

    expect((await getWeather())[0].tempC).toBe(2);
  });

  it("finds a forecast across the 180° meridian", async () => {
    await storeForecasts(buildForecast({ lon: -179.9, tempC: 2 }));

    expect((await getWeather("lat=47&lon=179.9"))[0].tempC).toBe(2);
  });

  it("reports that no forecast is within 50 km", async () => {
    await storeForecasts(buildForecast({ lat: 47.46 }));

    expect(await getWeather()).toMatchObject({ code: "no_forecast_nearby" });
  });

  it("reports a forecast as expired at the end of its last step", async () => {
    await storeForecasts(buildForecast({ stepCount: 3 }));

    expect(await getWeather()).toMatchObject({ code: "forecast_expired" });
  });

  it("refuses a missing longitude", async () => {
    expect(await getWeather("lat=47")).toMatchObject({ code: "invalid_input" });
  });
});
