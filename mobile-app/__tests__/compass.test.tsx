import { act, screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { launchLakePhone, MEERSBURG } from "../../dev/testing/lake-phone";
import { advanceTimers, navigate, press, renderGuestApp, restartApp } from "../../dev/testing/render-app";

jest.useFakeTimers({ now: new Date(2026, 5, 20) });

async function openCompass(permission: "granted" | "denied" = "granted") {
  const phone = await renderGuestApp(await launchLakePhone(permission));
  await navigate("Compass");
  await act(() => phone.device.emitPosition(MEERSBURG));
  return {
    ...phone,
    async turnTo(magneticDeg: number, isAccurate = true) {
      act(() => phone.device.emitHeading(magneticDeg, isAccurate));
      await advanceTimers(500);
    },
  };
}

it("shows the magnetic heading with location denied", async () => {
  const { turnTo } = await openCompass("denied");

  await turnTo(298);

  expect(screen.getByLabelText("Heading 298 degrees, west-north-west, Magnetic")).toBeOnTheScreen();
});

it("adds the declination for the true heading", async () => {
  const { turnTo } = await openCompass();
  await turnTo(358);

  await press("True");

  expect(screen.getByLabelText("Heading 2 degrees, north, True")).toBeOnTheScreen();
});

it("keeps the chosen north reference after a restart", async () => {
  const phone = await openCompass();
  await press("True");

  await restartApp(phone);
  await navigate("Compass");

  expect(screen.getByRole("radio", { name: "True" })).toBeChecked();
});

it("explains that the true heading needs a position", async () => {
  await openCompass("denied");

  await press("True");

  expect(screen.getByText("True heading needs your position")).toBeOnTheScreen();
});

it("stays magnetic when there is no position", async () => {
  const { turnTo } = await openCompass("denied");
  await turnTo(90);

  await press("True");

  expect(screen.getByLabelText("Heading 90 degrees, east, Magnetic")).toBeOnTheScreen();
});

it("turns the card the short way across north", async () => {
  const { turnTo } = await openCompass();
  const getRotationDeg = () => {
    const rose = screen.getByTestId("compass-rose", { includeHiddenElements: true });
    return Number.parseFloat(getAnimatedStyle(rose).transform[0].rotate);
  };
  await turnTo(359);
  const startDeg = getRotationDeg();

  await turnTo(1);

  expect(getRotationDeg() - startDeg).toBeCloseTo(-2);
});

it("asks for calibration when the accuracy stays low", async () => {
  const { turnTo } = await openCompass();

  await turnTo(90, false);
  await advanceTimers(2_000);

  expect(screen.getByText("Calibrate the compass")).toBeOnTheScreen();
});

it("ignores a brief drop in accuracy", async () => {
  const { turnTo } = await openCompass();

  await turnTo(90, false);

  expect(screen.queryByText("Calibrate the compass")).toBeNull();
});

it("explains that the phone has no compass", async () => {
  const phone = await launchLakePhone();
  phone.device.state.hasCompass = false;
  await renderGuestApp(phone);

  await navigate("Compass");

  expect(screen.getByText("No compass on this phone")).toBeOnTheScreen();
});

it("shows the heading once a sensor that failed to start delivers one", async () => {
  const phone = await launchLakePhone();
  phone.device.state.hasCompass = false;
  await renderGuestApp(phone);
  await navigate("Compass");
  phone.device.state.hasCompass = true;
  act(() => phone.setInBackground(true));
  await act(async () => phone.setInBackground(false));

  act(() => phone.device.emitHeading(90, true));

  expect(screen.getByLabelText("Heading 90 degrees, east, Magnetic")).toBeOnTheScreen();
});

it("stops its watches when the user leaves", async () => {
  const { device } = await openCompass();
  expect(device.getSubscriptionCounts()).toEqual({ position: 1, heading: 1 });

  await press("Back");

  expect(device.getSubscriptionCounts()).toEqual({ position: 0, heading: 0 });
});

it("stops its watches in the background", async () => {
  const { device, setInBackground } = await openCompass();

  act(() => setInBackground(true));

  expect(device.getSubscriptionCounts()).toEqual({ position: 0, heading: 0 });
});
