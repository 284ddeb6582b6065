import { FORECAST_STEP_MS } from "@leeway/contract/weather";
import { buildLakeForecasts } from "../../seed/lake/forecasts";
import { searchPlace, setLocationPermission } from "../location-steps";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function openWeather(app: AppDriver, expectedText: string | RegExp): Promise<void> {
  await app.continueAsGuest();
  await app.navigate("Weather");
  await app.waitForText(expectedText);
}

/** Moves the sample forecast `stepCount` steps into the past. */
async function shiftForecast(app: AppDriver, stepCount: number): Promise<void> {
  const forecasts = buildLakeForecasts(Date.now() - stepCount * FORECAST_STEP_MS);
  await app.backend.repositories.forecasts.importBatches([forecasts], "replace");
}

function createShiftedState(name: string, stepCount: number, expectedText: string): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await shiftForecast(app, stepCount);
      await openWeather(app, expectedText);
    },
  };
}

function createPermissionState(name: string, permission: "undetermined" | "denied"): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await setLocationPermission(app, permission);
      await openWeather(app, "Type a place");
    },
  };
}

function createSearchState(name: string, query: string, expectedText: string): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await openWeather(app, /Last updated/);
      await searchPlace(app, query);
      await app.waitForText(expectedText);
    },
  };
}

export const STATES: ScreenshotState[] = [
  createShiftedState("weather-calm", 0, "Last updated"),
  createShiftedState("weather-caution", 6, "Wind caution from"),
  createShiftedState("weather-warning", 24, "Wind warning"),
  createShiftedState("weather-gap", -1, "No forecast for right now"),
  createPermissionState("weather-ask-location", "undetermined"),
  createPermissionState("weather-location-denied", "denied"),
  createSearchState("weather-place-results", "lindau", "Zurich"),
  createSearchState("weather-place-unknown", "Atlantis", "No place called"),
  {
    name: "weather-stormy-day",
    async prepare(app) {
      await openWeather(app, /Last updated/);
      await app.press(/up to .* Wind warning/);
      await app.scrollToEnd();
    },
  },
  {
    name: "weather-place-choice",
    async prepare(app) {
      await openWeather(app, /Last updated/);
      await app.page.evaluate(() =>
        preview.stores.trips.savePath("Lunch in Hagnau", [{ lat: 47.676, lon: 9.318 }]),
      );
      await searchPlace(app, "");
    },
  },
  {
    name: "weather-large-numbers",
    async prepare(app) {
      const storm = { tempC: -24, windMs: 31, gustMs: 46, description: "Thunderstorm with heavy hail" };
      const forecasts = buildLakeForecasts(Date.now()).map((forecast) => ({
        ...forecast,
        steps: forecast.steps.map((step) => ({ ...step, ...storm, condition: "thunderstorm" as const })),
      }));
      await app.backend.repositories.forecasts.importBatches([forecasts], "replace");
      await openWeather(app, "Wind warning");
    },
  },
  {
    name: "weather-long-name",
    async prepare(app) {
      await app.continueAsGuest();
      const trip = await app.page.evaluate(() =>
        preview.stores.trips.savePath("Three days round the Bodensee with the grandchildren, part 2", [
          { lat: 47.676, lon: 9.318 },
        ]),
      );
      await app.navigate("Weather", { tripId: trip.id });
      await app.waitForText(/Last updated/);
      await app.setOnline(false);
    },
  },
  {
    name: "weather-summary",
    async prepare(app) {
      await shiftForecast(app, 6);
      await app.continueAsGuest();
      await app.waitForText(/· wind/);
      await app.scrollToEnd();
    },
  },
  {
    name: "weather-loading",
    async prepare(app) {
      app.backend.fakeApi.switches.delayMs = 9_000;
      await app.continueAsGuest();
      await app.navigate("Weather");
    },
  },
  {
    name: "weather-offline-saved",
    async prepare(app) {
      await openWeather(app, /Last updated/);
      await app.setOnline(false);
    },
  },
  {
    name: "weather-offline",
    async prepare(app) {
      await app.setOnline(false);
      await openWeather(app, "Needs connection");
    },
  },
  {
    name: "weather-expired",
    logsErrors: true,
    async prepare(app) {
      await shiftForecast(app, 60);
      await openWeather(app, "Forecast out of date");
    },
  },
  {
    name: "weather-none-nearby",
    logsErrors: true,
    async prepare(app) {
      await app.backend.repositories.forecasts.importBatches([], "replace");
      await openWeather(app, "No forecast here");
    },
  },
];
