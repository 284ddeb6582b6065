import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderGuestApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

const PATH = [
  { lat: 47.6, lon: 9.3 },
  { lat: 47.65, lon: 9.3 },
];
const ROUTE_POINTS = '<rtept lat="47.6" lon="9.3"/><rtept lat="47.65" lon="9.3"/>';

jest.useFakeTimers();

async function addWaypoint(coordinate) {
  fireEvent(screen.getByTestId("map-view"), "longPress", coordinate);
  await advanceTimers(1);
}

async function planAndSaveTrip(name: string) {
  await openTab("Map");
  for (const coordinate of PATH) await addWaypoint(coordinate);
  await press("Save trip");
  await typeText("Trip name", name);
  await press("Save");
}

async function openSavedTrip() {
  const phone = await launchPhone();
  const trip = phone.stores.trips.savePath("Bay & back", PATH);
  await renderGuestApp(phone);
  await navigate("TripDetail", { tripId: trip.id });
  return phone;
}

async function importFile(text: string) {
  const phone = await renderGuestApp();
  phone.device.state.nextPickedFile = { name: "summer.gpx", bytes: new TextEncoder().encode(text) };
  await navigate("Trips");
  await press("Import GPX");
  await press("Choose a file");
  return phone;
}

it("acceptance check 12: saving, renaming and deleting a trip leaves the list empty", async () => {
  await renderSignedInApp();
  await planAndSaveTrip("Lunch");
  await press("Trips");

  await press("Lunch");
  await press("Rename");
  await typeText("Trip name", "Dinner");
  await press("Save");
  expect(screen.getByRole("heading", { name: "Dinner" })).toBeOnTheScreen();
  await press("Delete trip");
  await press("Delete");

  expect(screen.getByText("Plan a trip on the map")).toBeOnTheScreen();
});

it("refuses an empty name", async () => {
  await renderGuestApp();

  await planAndSaveTrip("  ");

  expect(screen.getByText("Enter a name.")).toBeOnTheScreen();
});

it("shows a trip that was saved offline as pending after a restart", async () => {
  const phone = await renderSignedInApp();
  await act(async () => phone.system.setOnline(false));
  await planAndSaveTrip("Lunch");

  await restartApp(phone);
  await navigate("Trips");

  expect(screen.getByText(/Not synced yet/)).toBeOnTheScreen();
});

it("saves changes to an opened trip in place", async () => {
  const { stores } = await openSavedTrip();
  await press("Open on the map");
  await addWaypoint({ lat: 47.7, lon: 9.3 });

  await press("Save changes");

  expect([...stores.trips.getState().values()]).toMatchObject([
    { name: "Bay & back", waypoints: { length: 3 } },
  ]);
});

it("asks before an opened trip replaces an unsaved plan", async () => {
  await openSavedTrip();
  await press("Open on the map");
  await addWaypoint({ lat: 47.7, lon: 9.3 });
  await press("Trips");
  await press("Bay & back");

  await press("Open on the map");

  expect(screen.getByText("Discard your plan?")).toBeOnTheScreen();
});

it("shares a float plan with the route and its waypoints", async () => {
  const { device } = await openSavedTrip();

  await press("Share float plan");

  expect(device.sharedTexts[0]).toMatch(
    /^Float plan: Bay & back\n\nRoute: 5.6 km, about 0:59 h.*2\. 47.65000, 9.30000/s,
  );
});

it("exports a trip as a GPX file", async () => {
  const { device } = await openSavedTrip();

  await press("Export GPX");

  expect(device.sharedFiles).toMatchObject([
    { name: "Bay & back.gpx", text: expect.stringContaining("<name>Bay &amp; back</name>") },
  ]);
});

it("imports only the chosen routes of a file", async () => {
  const { stores } = await importFile(
    `<gpx><rte><name>North</name>${ROUTE_POINTS}</rte><rte>${ROUTE_POINTS}</rte></gpx>`,
  );

  await press(/^Imported trip 2/);
  await press("Import 1 trip");

  expect([...stores.trips.getState().values()]).toMatchObject([{ name: "Imported trip 2", waypoints: PATH }]);
});

it.each([
  ["", "The file is empty."],
  ["<kml/>", /It is a “kml” file/],
])("names the cause when the file %j does not import", async (text, message) => {
  await importFile(text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it("cancels an import while the file is still being read", async () => {
  const { ports } = await renderGuestApp();
  const file = { name: "summer.gpx", byteCount: 1_000, readBytes: () => new Promise(() => {}) };
  jest.spyOn(ports.documentPicker, "pickFile").mockResolvedValue(file);
  await navigate("ImportGpx");
  await press("Choose a file");

  await press("Cancel");

  expect(screen.getByText("Bring in a route")).toBeOnTheScreen();
});
