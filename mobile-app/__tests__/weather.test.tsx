import { FORECAST_STEP_MS } from "@leeway/contract/weather";
import { act, screen } from "@testing-library/react-native";
import { buildLakeForecasts } from "../../dev/seed/lake/forecasts";
import { launchLakePhone, MEERSBURG } from "../../dev/testing/lake-phone";
import {
  advanceTimers,
  navigate,
  press,
  renderApp,
  renderGuestApp,
  typeText,
} from "../../dev/testing/render-app";
import type { TestPhone } from "../../dev/testing/test-phone";

const NOW_MS = new Date(2026, 5, 20, 13, 5).getTime();

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(NOW_MS));

async function openWeather(phone: TestPhone, params?: { tripId: string }) {
  await renderGuestApp(phone);
  await navigate("Weather", params);
  await advanceTimers(10);
}

async function openWeatherOffline(phone: TestPhone, elapsedMs: number, position = MEERSBURG) {
  screen.unmount();
  jest.setSystemTime(NOW_MS + elapsedMs);
  const restarted = await phone.restart({ isOnline: false });
  await restarted.device.emitPosition(position);
  await renderApp(restarted);
  await navigate("Weather");
  await advanceTimers(10);
}

async function searchPlace(query: string) {
  await typeText("Town or village", query);
  await advanceTimers(300);
  await advanceTimers(10);
}

function shiftForecast(phone: TestPhone, stepCount: number) {
  const forecasts = buildLakeForecasts(NOW_MS - stepCount * FORECAST_STEP_MS);
  return phone.server.repositories.forecasts.importBatches([forecasts], "replace");
}

it("acceptance check 8: offline, Weather shows the last forecast with its time", async () => {
  const phone = await launchLakePhone();
  await openWeather(phone);

  await openWeatherOffline(phone, 3_600_000);

  expect(screen.getByText("Last updated: Today, 13:05")).toBeOnTheScreen();
  expect(screen.getByText("Needs connection")).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Now, .*Clear sky/)[0]).toBeOnTheScreen();
});

it("shows the step that contains the present from an older cached forecast", async () => {
  const phone = await launchLakePhone();
  await openWeather(phone);

  await openWeatherOffline(phone, 9 * FORECAST_STEP_MS);

  expect(screen.getAllByLabelText(/^Now, .*Overcast/)[0]).toBeOnTheScreen();
  expect(screen.queryByText("Clear sky")).toBeNull();
});

it("says that a cached forecast has run out", async () => {
  const phone = await launchLakePhone();
  await openWeather(phone);

  await openWeatherOffline(phone, 41 * FORECAST_STEP_MS);

  expect(screen.getByText("Forecast out of date")).toBeOnTheScreen();
});

it("names the cached forecast's place when the phone is offline somewhere else", async () => {
  const phone = await launchLakePhone();
  await openWeather(phone);

  await openWeatherOffline(phone, 3_600_000, { lat: 47.5, lon: 9.7 });

  expect(screen.getByText("Saved forecast for 47°41.4′ N, 9°16.2′ E")).toBeOnTheScreen();
});

it("shows no current conditions in a gap", async () => {
  const phone = await launchLakePhone();
  await shiftForecast(phone, -1);

  await openWeather(phone);

  expect(screen.getByText("No forecast for right now")).toBeOnTheScreen();
});

it("shows the chosen day's steps", async () => {
  await openWeather(await launchLakePhone());

  await press(/^Monday/);

  expect(screen.getAllByLabelText(/^\d\d:\d\d, .* km\/h, Gusts/)).toHaveLength(8);
});

it("warns of strong wind", async () => {
  const phone = await launchLakePhone();
  await shiftForecast(phone, 24);

  await openWeather(phone);

  expect(screen.getByText("Wind warning now")).toBeOnTheScreen();
});

it("says that the server has no forecast nearby", async () => {
  const phone = await launchLakePhone();
  await phone.device.emitPosition({ lat: 54, lon: 10 });

  await openWeather(phone);

  expect(screen.getByText("No forecast here")).toBeOnTheScreen();
});

it("says that the server's forecast has expired", async () => {
  const phone = await launchLakePhone();
  await shiftForecast(phone, 60);

  await openWeather(phone);

  expect(screen.getByText("Forecast out of date")).toBeOnTheScreen();
});

it("loads the forecast when the connection returns", async () => {
  const phone = await launchLakePhone();
  phone.system.setOnline(false);
  await openWeather(phone);

  act(() => phone.system.setOnline(true));
  await advanceTimers(10);

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it("shows the forecast for a trip's start", async () => {
  const phone = await launchLakePhone("denied");
  const trip = phone.stores.trips.savePath("Lunch trip", [MEERSBURG]);

  await openWeather(phone, { tripId: trip.id });

  expect(screen.getByLabelText("Change the place: Lunch trip")).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

it("remembers a typed place while location is denied", async () => {
  await openWeather(await launchLakePhone("denied"));
  await press("Type a place");
  await searchPlace("uberl");
  await press("Überlingen");

  await press("Back");
  await advanceTimers(1_000);

  expect(screen.getByText(/^Überlingen · Clear sky/)).toBeOnTheScreen();
});

it("says that no place matches", async () => {
  await openWeather(await launchLakePhone("denied"));
  await press("Type a place");

  await searchPlace("A&B #1");

  expect(screen.getByText("No place called “A&B #1”")).toBeOnTheScreen();
});

it("does not ask for the location permission on opening", async () => {
  const phone = await launchLakePhone("undetermined");

  await openWeather(phone);

  expect(phone.device.permissions.location.getRequestCount()).toBe(0);
});

it("loads the forecast once the user allows location", async () => {
  await openWeather(await launchLakePhone("undetermined"));

  await press("Use my position");
  await advanceTimers(2_000);

  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

describe("as the boat moves", () => {
  let phone: TestPhone;

  beforeEach(async () => {
    phone = await launchLakePhone();
    await openWeather(phone);
    await phone.device.emitPosition({ lat: 47.696, lon: 9.276 });
    await advanceTimers(2_000);
  });

  it("runs no position watch", () => {
    expect(phone.device.getSubscriptionCounts().position).toBe(0);
  });

  it("does not refetch", () => {
    expect(phone.server.requests.filter((request) => request === "GET /weather")).toHaveLength(1);
  });
});
