import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { App } from "@/navigation/app";
import { navigationRef } from "@/navigation/navigation-ref";
import { SvgMapView } from "../fakes/map/svg-map-view";
import { launchPhone, type TestPhone } from "./test-phone";

const STEP_MS = 1_000;

/** Advances the fake timers, letting React render after each second. Without an argument it settles promises. */
export async function advanceTimers(durationMs = 0) {
  let remainingMs = durationMs;
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(remainingMs, STEP_MS)));
    remainingMs -= STEP_MS;
  } while (remainingMs > 0);
}

/** Renders the whole app; by default a fresh install. */
export async function renderApp(phone?: TestPhone) {
  const runningPhone = phone ?? (await launchPhone());
  render(<App services={{ ...runningPhone.ports, MapView: SvgMapView }} stores={runningPhone.stores} />);
  await advanceTimers();
  return runningPhone;
}

export async function renderGuestApp(phone?: TestPhone) {
  const runningPhone = phone ?? (await launchPhone());
  runningPhone.stores.session.continueAsGuest();
  return renderApp(runningPhone);
}

export async function renderSignedInApp(phone?: TestPhone) {
  const runningPhone = phone ?? (await launchPhone());
  await runningPhone.signIn();
  return renderApp(runningPhone);
}

/** Signed in, with a paired Leeway 11 whose first frame has arrived. `frame` overrides the boat's readings. */
export async function renderConnectedApp(frame = {}, phone?: TestPhone) {
  const runningPhone = phone ?? (await launchPhone());
  runningPhone.simulator.overrideFrame(frame);
  await runningPhone.signIn();
  const outboard = await runningPhone.addPairedOutboard();
  await renderApp(runningPhone);
  await advanceTimers(1_100);
  return { ...runningPhone, outboard };
}

export async function restartApp(phone: TestPhone, options?: { isOnline?: boolean }) {
  screen.unmount();
  return renderApp(await phone.restart(options));
}

/** Presses the control with this text or label. An open sheet's control wins, since it is rendered last. */
export async function press(name: string | RegExp) {
  const element = screen.queryAllByLabelText(name).at(-1) ?? screen.getAllByText(name).at(-1);
  fireEvent.press(element);
  await advanceTimers(1);
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTimers(1);
}

export async function openTab(name: string) {
  fireEvent.press(screen.getByRole("tab", { name }));
  await advanceTimers(1);
}

export async function navigate(routeName: string, params?: object) {
  act(() => navigationRef.navigate(routeName, params));
  await advanceTimers(1);
}
