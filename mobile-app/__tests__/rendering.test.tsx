import { act, render, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { App } from "@/navigation/app";
import { SvgMapView } from "../../dev/fakes/map/svg-map-view";
import { advanceTimers, openTab } from "../../dev/testing/render-app";
import { launchPhone } from "../../dev/testing/test-phone";

const FRAME_COUNT = 20;

jest.useFakeTimers();

/** Under way, with the Map tab mounted behind the Dashboard. */
async function renderProfiledApp() {
  const phone = await launchPhone({ permissions: { location: "granted" } });
  await phone.signIn();
  await phone.addPairedOutboard();
  phone.boat.setThrottle(42);
  const onCommit = jest.fn();
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={{ ...phone.ports, MapView: SvgMapView }} stores={phone.stores} />
    </Profiler>,
  );
  await advanceTimers();
  await openTab("Map");
  await openTab("Dashboard");
  await driveBoat(phone, 5);
  return { ...phone, onCommit };
}

/** Each second has one frame and, separately, one position. */
async function driveBoat({ boat, device }, durationS) {
  for (let second = 0; second < durationS; second++) {
    boat.step(1);
    await act(() => device.emitPosition(boat.getPosition()));
    await advanceTimers(1_000);
  }
}

it("commits at most once per frame on the Dashboard", async () => {
  const phone = await renderProfiledApp();
  phone.onCommit.mockClear();

  await driveBoat(phone, FRAME_COUNT);

  expect(phone.onCommit.mock.calls.length).toBeLessThanOrEqual(FRAME_COUNT);
});

it("commits nothing for frames while the Dashboard and the Map are out of view", async () => {
  const phone = await renderProfiledApp();
  await openTab("Profile");
  await driveBoat(phone, 2);
  phone.onCommit.mockClear();

  await driveBoat(phone, FRAME_COUNT);

  expect(phone.onCommit).not.toHaveBeenCalled();
});

it("renders only the gauge whose value changed", async () => {
  const { simulator } = await renderProfiledApp();
  const getOtherGaugeProps = () =>
    [/^BATTERY/, /^Range/, /^Throttle/, /^Power/].map((label) => screen.getByLabelText(label).props);
  const propsBefore = getOtherGaugeProps();

  simulator.overrideFrame({ tmp: 55 });
  await advanceTimers(1_000);

  expect(screen.getByLabelText("Motor, 55 °C")).toBeOnTheScreen();
  expect(getOtherGaugeProps().filter((props, index) => props !== propsBefore[index])).toHaveLength(0);
});
