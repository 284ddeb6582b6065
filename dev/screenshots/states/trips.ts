import type { Coordinate } from "@leeway/contract/fields";
import { FORECAST_STEP_MS } from "@leeway/contract/weather";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const CROSSING = [
  { lat: 47.688, lon: 9.268 },
  { lat: 47.7, lon: 9.215 },
  { lat: 47.655, lon: 9.235 },
  { lat: 47.655, lon: 9.32 },
];
const LONG_TOUR = [...CROSSING, { lat: 47.6, lon: 9.45 }];
const LONG_TRACK = Array.from({ length: 500 }, (_, index) => ({
  lat: 47.68 - index * 0.0003 + 0.04 * Math.sin(index / 20),
  lon: 9.22 + index * 0.0008,
}));
const LONG_NAME = "Three days round the Bodensee with the grandchildren, part 2";
const OCEAN_PASSAGE = [
  { lat: 47.688, lon: 9.268 },
  { lat: 38.7, lon: -9.4 },
  { lat: 13.1, lon: -59.6 },
  { lat: -22.9, lon: -43.2 },
];
const BAY = [
  { lat: 47.76, lon: 9.15 },
  { lat: 47.735, lon: 9.2 },
  { lat: 47.71, lon: 9.2 },
];

function formatPoints(element: string, path: Coordinate[]): string {
  return path.map(({ lat, lon }) => `<${element} lat="${lat}" lon="${lon}"/>`).join("");
}

const GPX_FILE = `<gpx><rte><name>Across to Hagnau</name>${formatPoints("rtept", CROSSING)}</rte>
  <trk><name>Sunday</name><trkseg>${formatPoints("trkpt", BAY)}</trkseg><trkseg>${formatPoints("trkpt", LONG_TOUR)}</trkseg></trk></gpx>`;

async function openMap(app: AppDriver): Promise<void> {
  await app.openTab("Map");
  await app.waitForText("Do not navigate");
}

async function planTrip(app: AppDriver, path: Coordinate[]): Promise<void> {
  await app.page.evaluate((coordinates) => {
    const waypoints = coordinates.map((coordinate, index) => ({ ...coordinate, key: `sample-${index}` }));
    preview.stores.planner.editPlan((plan) => ({ ...plan, waypoints, undoStack: [[]] }));
  }, path);
  await openMap(app);
}

async function planLiveTrip(app: AppDriver, path = CROSSING): Promise<void> {
  await app.connect();
  await planTrip(app, path);
}

async function openGuestMap(
  app: AppDriver,
  permission: "undetermined" | "granted" | "denied",
): Promise<void> {
  await app.continueAsGuest();
  await app.page.evaluate((status) => {
    preview.phone?.device.permissions.location.setStatus(status);
    return preview.stores.location.refreshPermission();
  }, permission);
  await app.page.evaluate((path) => preview.stores.trips.savePath("Mainau bay", path), BAY);
  await openMap(app);
}

async function openPlaceList(app: AppDriver): Promise<void> {
  await openGuestMap(app, "granted");
  await app.press("Plan a trip");
  await app.press("Nearby places");
}

async function openTrips(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.page.evaluate(
    ({ crossing, bay }) => {
      preview.stores.trips.savePath("Mainau bay", bay);
      preview.stores.trips.savePath("Lunch at the Netzboden in Hagnau", crossing);
      return preview.stores.sync.synchronize();
    },
    { crossing: CROSSING, bay: BAY },
  );
  await app.setOnline(false);
  await app.page.evaluate((path) => preview.stores.trips.savePath("Friedrichshafen", path), LONG_TOUR);
  await app.navigate("Trips");
}

async function openTripDetail(app: AppDriver, action?: string): Promise<void> {
  await openTrips(app);
  await app.press("Lunch at");
  if (action) await app.press(action);
}

async function openLongTrip(app: AppDriver): Promise<void> {
  await app.continueAsGuest();
  await app.page.evaluate(({ name, path }) => preview.stores.trips.savePath(name, path), {
    name: LONG_NAME,
    path: OCEAN_PASSAGE,
  });
  await app.navigate("Trips");
}

async function openImport(app: AppDriver): Promise<void> {
  await app.continueAsGuest();
  await app.navigate("ImportGpx");
}

/** With `text` null, the file never finishes loading. */
async function importFile(app: AppDriver, text: string | null): Promise<void> {
  await openImport(app);
  await app.page.evaluate((content) => {
    Object.assign(preview.services.documentPicker, {
      async pickFile() {
        return {
          name: "summer.gpx",
          byteCount: 1_000,
          async readBytes() {
            return content === null ? new Promise(() => {}) : new TextEncoder().encode(content);
          },
        };
      },
    });
  }, text);
  await app.press("Choose a file");
}

function createState(name: string, ...steps: ((app: AppDriver) => Promise<void>)[]): ScreenshotState {
  return {
    name,
    async prepare(app) {
      for (const step of steps) await step(app);
    },
  };
}

async function planGuestTrip(app: AppDriver): Promise<void> {
  await app.continueAsGuest();
  await planTrip(app, CROSSING);
}

async function forecastStrongWind(app: AppDriver): Promise<void> {
  await app.page.route("**/weather?*", (route) => {
    const json = [8, 13].map((gustMs, index) => ({
      ts: new Date(Date.now() + index * FORECAST_STEP_MS).toISOString(),
      tempC: 16,
      windMs: 7,
      windDeg: 240,
      gustMs,
      description: "Showers",
      condition: "rain",
    }));
    return route.fulfill({ json, headers: { "access-control-allow-origin": "*" } });
  });
}

export const STATES: ScreenshotState[] = [
  createState("map-live", (app) => app.connect(), openMap),
  createState("map-guest", (app) => openGuestMap(app, "granted")),
  createState("map-location-unasked", (app) => openGuestMap(app, "undetermined")),
  createState(
    "map-location-denied",
    (app) => openGuestMap(app, "denied"),
    (app) => app.press("Show my position"),
  ),
  createState("map-offline", planLiveTrip, (app) => app.setOnline(false)),
  createState(
    "map-places-failed",
    (app) => app.page.route("**/pois?*", (route) => route.fulfill({ json: {} })).then(() => {}),
    (app) => openGuestMap(app, "granted"),
    (app) => app.waitForText("Places did not load"),
  ),
  createState("map-options", planLiveTrip, (app) => app.press("Map options")),
  createState(
    "map-search",
    (app) => openGuestMap(app, "granted"),
    (app) => app.press("Find a place"),
  ),
  createState("map-place-list", openPlaceList),
  createState(
    "map-place-list-empty",
    (app) => app.backend.repositories.pois.importBatches([], "replace").then(() => {}),
    (app) => app.backend.repositories.dealers.importBatches([], "replace").then(() => {}),
    openPlaceList,
  ),
  createState("map-restaurant", openPlaceList, (app) => app.press(/Netzboden.* km/)),
  createState("map-dealer", openPlaceList, (app) => app.press(/Trichter Marine.* km/)),
  createState(
    "map-first-waypoint",
    (app) => app.connect(),
    openMap,
    (app) => app.press("Start here"),
  ),
  createState("map-within-range", planLiveTrip),
  createState("map-exceeds-range", (app) => planLiveTrip(app, LONG_TOUR)),
  createState("map-strong-wind", forecastStrongWind, planLiveTrip),
  createState("map-long-trip", forecastStrongWind, (app) => planLiveTrip(app, LONG_TRACK)),
  createState("map-waypoint", planLiveTrip, (app) => app.press(/^Waypoint 2$/)),
  createState("map-panel", planLiveTrip, (app) => app.press("4 waypoints")),
  createState(
    "map-panel-waypoints",
    planLiveTrip,
    (app) => app.press("4 waypoints"),
    (app) => app.page.getByLabel("Delete waypoint 4").hover(),
    (app) => app.scrollToEnd(),
  ),
  createState("map-panel-guest", planGuestTrip, (app) => app.press("4 waypoints")),
  createState(
    "map-discard",
    planGuestTrip,
    (app) => app.press("4 waypoints"),
    (app) => app.press("Discard plan"),
  ),
  createState("map-save", planLiveTrip, (app) => app.press("Save trip")),
  createState("map-saved-trip", (app) => openTripDetail(app, "Open on the map")),
  createState(
    "map-long-name",
    openLongTrip,
    (app) => app.press(LONG_NAME),
    (app) => app.press("Open on the map"),
  ),
  createState("trips-long-name", openLongTrip),
  createState("trips-long-name-detail", openLongTrip, (app) => app.press(LONG_NAME)),
  createState(
    "trips-empty",
    (app) => app.continueAsGuest(),
    (app) => app.navigate("Trips"),
  ),
  createState("trips-list", openTrips),
  createState("trips-detail", openTripDetail),
  createState("trips-rename", (app) => openTripDetail(app, "Rename")),
  createState("trips-delete", (app) => openTripDetail(app, "Delete trip")),
  createState(
    "trips-missing",
    (app) => app.continueAsGuest(),
    (app) => app.navigate("TripDetail", { tripId: "deleted" }),
  ),
  createState("trips-import", openImport),
  createState("trips-import-reading", (app) => importFile(app, null)),
  createState(
    "trips-import-choice",
    (app) => importFile(app, GPX_FILE),
    (app) => app.press("Across to Hagnau"),
  ),
  createState("trips-import-failed", (app) => importFile(app, "<kml></kml>")),
];
