import { act, screen } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { APP_SETTINGS_URL } from "../../dev/fakes/device/fake-device";
import { SvgMapView } from "../../dev/fakes/map/svg-map-view";
import { seedLake } from "../../dev/seed/lake/seed-lake";
import { loadDownstreamOuting } from "../../dev/simulation/load-downstream-outing";
import { addPastOutings, createBoatDriver, launchPermittedPhone } from "../../dev/testing/outings";
import {
  advanceTimers,
  navigate,
  openTab,
  press,
  renderConnectedApp,
  renderGuestApp,
  restartApp,
} from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));
jest.useFakeTimers();
beforeEach(() => jest.mocked(notificationAsync).mockClear());

const driveBoat = createBoatDriver(advanceTimers);

async function renderUnderWay() {
  const phone = await renderConnectedApp({}, await launchPermittedPhone());
  await driveBoat(phone, 2, 0);
  await driveBoat(phone, 5);
  return phone;
}

/** About a minute before the first warning, with a fitted boat. */
async function renderDownstream() {
  const phone = await renderConnectedApp({}, await launchPermittedPhone());
  await seedLake(phone.server.repositories);
  await act(async () => {
    addPastOutings(phone, phone.outboard.id);
    await loadDownstreamOuting(phone.stores, phone.ports, phone.boat);
  });
  await driveBoat(phone, 1);
  return phone;
}

describe("the Dashboard card", () => {
  it("gives the distance back and the time until the turn", async () => {
    await renderDownstream();

    expect(screen.getByText("Enough to get back")).toBeOnTheScreen();
    expect(screen.getByText(/^\d+\.\d km back · turn around within 1[01] min$/)).toBeOnTheScreen();
  });

  it("keeps a number and its unit on one line", async () => {
    await renderDownstream();

    expect(screen.getByText(/turn around within/).props.children).toMatch(/\d\u00a0km.*\d\u00a0min$/);
  });

  it("vibrates once for an escalation", async () => {
    const phone = await renderDownstream();

    phone.boat.setBatteryPct(phone.boat.getSettings().batteryPct - 3);
    await driveBoat(phone, 5);

    expect(screen.getByText("Turn back soon")).toBeOnTheScreen();
    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it("shows an escalation over another screen", async () => {
    const phone = await renderDownstream();
    await navigate("Alarms");

    phone.boat.setBatteryPct(phone.boat.getSettings().batteryPct - 3);
    await driveBoat(phone, 2);

    expect(screen.getByText("Turn back soon")).toBeOnTheScreen();
  });

  it("names the nearest ramp when no speed is enough", async () => {
    const phone = await renderDownstream();

    phone.boat.setBatteryPct(12);
    await driveBoat(phone, 2);

    expect(screen.getByText("Not enough to get back")).toBeOnTheScreen();
    expect(screen.getByText(/^Nearest ramp, \d\.\d km in a direct line: \w+/)).toBeOnTheScreen();
  });

  it("shares the position in a call for help", async () => {
    const phone = await renderDownstream();
    phone.boat.setBatteryPct(12);
    await driveBoat(phone, 2);

    await press("Get help");
    await press("Send my position");

    expect(phone.device.sharedTexts).toEqual([
      expect.stringMatching(/need help.*47°3\d\.\d′ N, 9°\d\d\.\d′ E$/),
    ]);
  });

  it.each(["112", "911"])("offers to call %s", async (number) => {
    const phone = await renderDownstream();
    phone.boat.setBatteryPct(12);
    await driveBoat(phone, 2);

    await press("Get help");
    await press(`Call ${number}`);

    expect(phone.device.openedUrls).toEqual([`tel:${number}`]);
  });

  it("says that it needs live data, and no longer that there is enough", async () => {
    const phone = await renderDownstream();

    phone.simulator.stopFrames();
    await driveBoat(phone, 6);

    expect(screen.getByText(/needs live battery data/)).toBeOnTheScreen();
    expect(screen.queryByText("Enough to get back")).toBeNull();
  });

  it("says that it is still learning a boat without a round trip", async () => {
    await renderUnderWay();

    expect(screen.getByText(/Still learning your boat/)).toBeOnTheScreen();
  });

  it("asks for the location permission only from its button", async () => {
    const { device } = await renderConnectedApp();
    expect(device.permissions.location.getRequestCount()).toBe(0);

    await press("Allow");

    expect(screen.getByText("Ready to set off")).toBeOnTheScreen();
  });

  it("leads to the settings when location is denied", async () => {
    const { device } = await renderConnectedApp(
      {},
      await launchPhone({ permissions: { location: "denied" } }),
    );

    await press("Settings");

    expect(device.openedUrls).toEqual([APP_SETTINGS_URL]);
  });

  it("says when the outing cannot be saved", async () => {
    const phone = await renderUnderWay();

    phone.device.setDiskFull(true);
    await driveBoat(phone, 21);

    expect(screen.getByText(/This outing cannot be saved/)).toBeOnTheScreen();
  });

  it("gives the same advice after a restart under way", async () => {
    const restarted = await restartApp(await renderDownstream());

    await driveBoat(restarted, 2);

    expect(screen.getByText(/km back · turn around within 1[01] min$/)).toBeOnTheScreen();
  });

  it("opens the reasoning, which names the route", async () => {
    await renderDownstream();

    await press("Enough to get back");

    expect(screen.getByText(/km along your track$/)).toBeOnTheScreen();
  });

  it("opens the reasoning, which names the current", async () => {
    await renderDownstream();

    await press("Enough to get back");

    expect(screen.getByText(/km\/h against you$/)).toBeOnTheScreen();
  });
});

describe("the return point", () => {
  it("must be confirmed when recording began under way", async () => {
    const phone = await launchPermittedPhone();
    phone.boat.setThrottle(42);
    await renderConnectedApp({}, phone);
    await driveBoat(phone, 2);

    await press("Check");
    await press("Return here");

    expect(screen.queryByText("Check")).toBeNull();
  });

  it("moves to where the owner taps the map", async () => {
    const { stores } = await renderUnderWay();
    await navigate("ReturnPoint");

    act(() => screen.UNSAFE_getByType(SvgMapView).props.onPress({ lat: 47.68, lon: 9.28 }));
    await press("Return here");

    expect(stores.recording.getState().outing.summary.returnPoint).toMatchObject({
      coordinate: { lat: 47.68, lon: 9.28 },
    });
  });

  it("moves when it is dragged on the Map tab", async () => {
    const { stores } = await renderUnderWay();
    await openTab("Map");

    act(() =>
      screen.UNSAFE_getByType(SvgMapView).props.onMarkerDragEnd("return-point", { lat: 47.68, lon: 9.28 }),
    );

    expect(stores.recording.getState().outing.summary.returnPoint).toMatchObject({
      coordinate: { lat: 47.68, lon: 9.28 },
    });
  });

  it("gives way to a one-way trip", async () => {
    await renderUnderWay();
    await navigate("ReturnPoint");

    await press("One-way trip");

    expect(screen.getByText(/No advice for the way back/)).toBeOnTheScreen();
  });
});

describe("Track in background", () => {
  async function openMapSwitch() {
    const phone = await renderGuestApp();
    await openTab("Map");
    await press("Map options");
    await press("Track in background");
    return phone;
  }

  it("acceptance check 7: shows a battery warning before it turns on", async () => {
    const { device } = await openMapSwitch();
    expect(screen.getByText("This drains your phone's battery")).toBeOnTheScreen();
    expect(device.permissions.backgroundLocation.getRequestCount()).toBe(0);
    expect(device.isTracking()).toBe(false);

    await press("Turn on");

    expect(device.isTracking()).toBe(true);
    expect(screen.getByRole("switch", { name: "Track in background" })).toBeChecked();
  });

  it("stays off when the warning is declined", async () => {
    const { device } = await openMapSwitch();

    await press("Not now");

    expect(device.permissions.backgroundLocation.getRequestCount()).toBe(0);
    expect(screen.getByRole("switch", { name: "Track in background" })).not.toBeChecked();
  });

  it("draws a guest's track on the map", async () => {
    const phone = await openMapSwitch();
    await press("Turn on");

    await driveBoat(phone, 12, 100);

    expect(screen.UNSAFE_getByType(SvgMapView).props.lines).toContainEqual(
      expect.objectContaining({ id: "track-0" }),
    );
  });

  async function confirmOnReturnScreen(phoneBatteryPct: number) {
    const { device } = await renderUnderWay();
    device.state.phoneBatteryPct = phoneBatteryPct;
    await navigate("ReturnAdvice");
    await press("Track in background");
    await press("Turn on");
  }

  it("closes its warning sheet once tracking is on", async () => {
    await confirmOnReturnScreen(80);

    expect(screen.getByRole("switch", { name: "Track in background" })).toBeChecked();
    expect(screen.queryByText("This drains your phone's battery")).toBeNull();
  });

  it("keeps its warning sheet open, with the reason, when tracking does not start", async () => {
    await confirmOnReturnScreen(15);

    expect(screen.getByText(/phone's battery is below 20%/)).toBeOnTheScreen();
    expect(screen.getByText("This drains your phone's battery")).toBeOnTheScreen();
  });

  it("is offered on the card when an outing starts", async () => {
    const { device } = await renderUnderWay();

    await press(/^Track in background is off/);
    await press("Turn on");

    expect(device.isTracking()).toBe(true);
    expect(screen.queryByText(/^Track in background/)).toBeNull();
  });
});

it("logs an outing that is ended by hand", async () => {
  await renderUnderWay();
  await navigate("ReturnAdvice");

  await press("End outing");
  await press("End outing");
  await press("Logbook");

  expect(screen.getByLabelText("Outings, 1")).toBeOnTheScreen();
});
