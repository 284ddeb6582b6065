import { act, screen } from "@testing-library/react-native";
import { APP_SETTINGS_URL } from "../../dev/fakes/device/fake-device";
import { SIMULATED_MODULES } from "../../dev/fakes/module-simulator/module-simulator";
import {
  advanceTimers,
  press,
  renderGuestApp,
  renderSignedInApp,
  restartApp,
  typeText,
} from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

const [MODULE] = SIMULATED_MODULES;

jest.useFakeTimers();

async function openPairing() {
  await press("Pair module");
  await advanceTimers(200);
}

async function addOutboardAndPair(code) {
  await openPairing();
  await press("Add your outboard");
  await typeText("Serial number", "AB12CD34");
  await press("Leeway 6");
  await press("Add product");
  await press(MODULE.name);
  await typeText("Code on the module", code);
  await press("Pair with Leeway 6");
  await advanceTimers(1_500);
}

it("lists the nearby modules with their signal strength", async () => {
  await renderSignedInApp();

  await openPairing();

  expect(screen.getByRole("radio", { name: "Leeway Link 4F2A" })).toHaveTextContent(/Strong signal/);
  expect(screen.getByRole("radio", { name: "Leeway Link 91C7" })).toHaveTextContent(/Weak signal/);
});

it("adds an outboard, pairs it and shows live data without a network", async () => {
  await restartApp(await renderSignedInApp(), { isOnline: false });

  await addOutboardAndPair(MODULE.code);

  expect(screen.getByText("Connected")).toBeOnTheScreen();
});

it("asks for the notification permission after pairing", async () => {
  const { device } = await renderSignedInApp();

  await addOutboardAndPair(MODULE.code);

  expect(device.permissions.notifications.getRequestCount()).toBe(1);
});

it("explains a wrong code", async () => {
  await renderSignedInApp();

  await addOutboardAndPair("000000");

  expect(screen.getByText(/does not match this module/)).toBeOnTheScreen();
});

it("explains after 20 s that some models have no module", async () => {
  const { simulator } = await renderSignedInApp();
  simulator.setInRange(false);
  await openPairing();

  await advanceTimers(20_000);

  expect(screen.getByText(/ship without one/)).toBeOnTheScreen();
});

it("starts the search when Bluetooth is switched on", async () => {
  const { simulator } = await renderSignedInApp();
  simulator.setBluetoothState("poweredOff");
  await openPairing();
  expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();

  act(() => simulator.setBluetoothState("ready"));
  await advanceTimers(200);

  expect(screen.getByText(MODULE.name)).toBeOnTheScreen();
});

it("leads to the settings when the permission is denied", async () => {
  const { simulator, device } = await renderSignedInApp();
  simulator.setBluetoothState("permissionDenied");
  await openPairing();

  await press("Open settings");

  expect(device.openedUrls).toEqual([APP_SETTINGS_URL]);
});

it("offers a guest the way to sign in", async () => {
  await renderGuestApp();
  await openPairing();

  await press("Sign in");

  expect(screen.getByText("Send me a code")).toBeOnTheScreen();
});

it("shows Pair this phone on the owner's second phone", async () => {
  const firstPhone = await launchPhone();
  await firstPhone.signIn();
  await firstPhone.addPairedOutboard();
  await firstPhone.stores.sync.synchronize();

  await renderSignedInApp(await launchPhone({ server: firstPhone.server }));

  expect(screen.getByText("Pair this phone")).toBeOnTheScreen();
});

it("names the missing input on the disabled button", async () => {
  const { stores } = await renderSignedInApp();
  act(() => void stores.products.add("Leeway 6", "AB12CD34"));
  await openPairing();

  await press(MODULE.name);

  expect(screen.getByRole("button", { name: "Enter the six-digit code" })).toBeDisabled();
});

it("keeps a typed serial when the search times out", async () => {
  const { simulator } = await renderSignedInApp();
  simulator.setInRange(false);
  await openPairing();
  await press("Add your outboard");
  await typeText("Serial number", "AB12");

  await advanceTimers(20_000);

  expect(screen.getByDisplayValue("AB12")).toBeOnTheScreen();
});

it("does not repeat the permission request when the prompt returns to the app", async () => {
  const { simulator, ports, setInBackground } = await renderSignedInApp();
  const requestAccess = jest.spyOn(ports.moduleLink, "requestAccess");
  simulator.setBluetoothState("permissionDenied");
  await openPairing();

  act(() => setInBackground(true));
  act(() => setInBackground(false));
  await advanceTimers(200);

  expect(requestAccess).toHaveBeenCalledTimes(1);
  expect(screen.getByText("Allow Bluetooth")).toBeOnTheScreen();
});
