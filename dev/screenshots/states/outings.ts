import { getBearingDeg, getDestination } from "@/domain/geo/geodesy";
import { HOME_HARBOUR } from "../../simulation/lake";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function startDownstreamOuting(app: AppDriver): Promise<void> {
  await app.connect({ throttlePct: 0 });
  // The outing is simulated with the boat's fit, which arrives with the synchronised logbook.
  await app.page.waitForFunction(() =>
    [...preview.stores.boatCurves.getState().values()].some(({ fit }) => fit),
  );
  const panelHandle = app.page.getByTestId("control-panel-handle");
  await panelHandle.dispatchEvent("click");
  await app.press("Downstream");
  await app.page.waitForFunction(() => {
    const { recording, telemetry } = preview.stores;
    const { estimate } = recording.getState();
    const isUnderPower = Boolean(telemetry.getState().readings.throttlePct);
    return isUnderPower && estimate?.status === "ready" && !estimate.figures.isLearning;
  });
  await panelHandle.dispatchEvent("click");
}

/** Leaves `spareKWh` beyond what the way back at the present power and the reserve take. */
async function setSpareEnergy(app: AppDriver, spareKWh: number): Promise<void> {
  const batteryPct = await app.page.evaluate((spare) => {
    const { estimate } = preview.stores.recording.getState();
    if (estimate?.status !== "ready") throw new Error("setSpareEnergy needs a ready estimate");
    const { requiredKWh, reserveKWh } = estimate.figures;
    const capacityKWh = preview.stores.pairings.getState().activeOutboard?.batteryCapacityKWh ?? 0;
    preview.boat.setBatteryPct((100 * (requiredKWh + reserveKWh + spare)) / capacityKWh);
    return preview.boat.getSettings().batteryPct;
  }, spareKWh);
  await app.page.waitForFunction(
    (expectedPct) => Math.abs((preview.stores.telemetry.getState().readings.socPct ?? 0) - expectedPct) < 2,
    batteryPct,
  );
}

async function showAdvice(app: AppDriver, spareKWh: number, title: RegExp): Promise<void> {
  await startDownstreamOuting(app);
  await app.page.evaluate(() => preview.stores.tracking.start());
  await setSpareEnergy(app, spareKWh);
  await app.waitForText(title);
}

async function openReasoning(app: AppDriver): Promise<void> {
  await startDownstreamOuting(app);
  await app.navigate("ReturnAdvice");
}

/** Adds a bend that leaves the track and heads for the harbour. Its later timestamps override the simulated GPS. */
async function followBend(app: AppDriver): Promise<void> {
  await startDownstreamOuting(app);
  await app.page.evaluate(() => preview.stores.tracking.start());
  await setSpareEnergy(app, 0.3);
  let position = await app.page.evaluate(() => preview.boat.getPosition());
  const positions = Array.from({ length: 80 }, (_, index) => {
    const courseDeg = getBearingDeg(position, HOME_HARBOUR) - (index < 40 ? 90 : 0);
    const timestampMs = position.timestampMs + 15_000;
    position = { ...position, ...getDestination(position, 0.045, courseDeg), courseDeg, timestampMs };
    return position;
  });
  await app.page.evaluate((batch) => preview.stores.recording.addPositions(batch), positions);
}

function setLocationPermission(app: AppDriver, status: "undetermined" | "denied"): Promise<void> {
  return app.page.evaluate((value) => {
    preview.phone?.device.permissions.location.setStatus(value);
    return preview.stores.location.refreshPermission();
  }, status);
}

async function startTracking(app: AppDriver, prepareDevice: () => void): Promise<void> {
  await app.connect({ throttlePct: 0 });
  await app.page.evaluate(prepareDevice);
  await app.navigate("ReturnAdvice");
  await app.press("Track in background");
  await app.press("Turn on");
}

/** The permission is withdrawn without the app's knowledge, which silences the GPS. */
function stopPositions(app: AppDriver): Promise<void> {
  return app.page.evaluate(() => preview.phone?.device.permissions.location.setStatus("denied"));
}

const PREPARATIONS: Record<string, ScreenshotState["prepare"]> = {
  "card-standby": (app) => app.connect({ throttlePct: 0 }),
  "card-enough": (app) => showAdvice(app, 1.8, /Enough to get back/),
  "card-turn-soon": (app) => showAdvice(app, 0.6, /Turn back soon/),
  "card-turn-now": (app) => showAdvice(app, 0.17, /Turn back now/),
  "card-slow-down": (app) => showAdvice(app, -0.2, /Slow to/),
  "card-not-enough": (app) => showAdvice(app, -1.6, /Nearest ramp/),
  async "card-direct-only"(app) {
    await followBend(app);
    await app.waitForText("along your track");
  },
  async "card-low-at-return-point"(app) {
    await app.connect({ batteryPct: 8, throttlePct: 10 });
    await app.waitForText("Too little battery to go out");
  },
  async "card-learning-unconfirmed"(app) {
    await app.connect();
    await app.page.evaluate(() =>
      preview.stores.boatCurves.reset(preview.stores.pairings.getState().activeOutboard?.id ?? ""),
    );
    await app.waitForText("Still learning");
  },
  async "card-no-live-data"(app) {
    await startDownstreamOuting(app);
    await app.page.evaluate(() => preview.simulator.stopFrames());
    await app.waitForText("No estimate for the way back");
  },
  async "card-location-needed"(app) {
    await app.connect({ throttlePct: 0 });
    await setLocationPermission(app, "undetermined");
  },
  async "card-location-denied"(app) {
    await app.connect();
    await setLocationPermission(app, "denied");
  },
  async "card-location-services-off"(app) {
    await stopPositions(app);
    await app.connect();
    await app.waitForText("Turn on location services");
  },
  async "card-one-way"(app) {
    await startDownstreamOuting(app);
    await app.page.evaluate(() => preview.stores.recording.setOneWay());
  },
  async "card-not-saved"(app) {
    await app.connect({ throttlePct: 0 });
    await app.page.evaluate(() => {
      preview.phone?.device.setDiskFull(true);
      preview.boat.setThrottle(42);
    });
    await app.waitForText("This outing cannot be saved");
  },
  async help(app) {
    await showAdvice(app, -1.6, /Nearest ramp/);
    await app.press("Get help");
  },
  async introduction(app) {
    await app.connect({ throttlePct: 0 });
    await app.navigate("ReturnAdvice");
  },
  reasoning: openReasoning,
  async "reasoning-end"(app) {
    await openReasoning(app);
    await app.waitForText("End outing");
    await app.scrollToEnd();
  },
  async "reasoning-short"(app) {
    await showAdvice(app, -1.6, /Nearest ramp/);
    await app.navigate("ReturnAdvice");
  },
  async "end-confirmation"(app) {
    await openReasoning(app);
    await app.press("End outing");
  },
  async "return-point"(app) {
    await startDownstreamOuting(app);
    await app.navigate("ReturnPoint");
  },
  async "return-point-no-position"(app) {
    await stopPositions(app);
    await app.connect();
    await app.navigate("ReturnPoint");
    await app.waitForText("Waiting for your position");
  },
  async map(app) {
    await startDownstreamOuting(app);
    await app.openTab("Map");
  },
  async "tracking-offer"(app) {
    await app.connect();
    await app.press("Turn on");
  },
  "tracking-low-battery": (app) =>
    startTracking(app, () => {
      if (preview.phone) preview.phone.device.state.phoneBatteryPct = 15;
    }),
  "tracking-denied": (app) =>
    startTracking(app, () => preview.phone?.device.permissions.backgroundLocation.setStatus("denied")),
  async "tracking-no-notifications"(app) {
    await startTracking(app, () => preview.phone?.device.permissions.notifications.setStatus("denied"));
    await app.waitForText("Notifications are off");
    await app.scrollToEnd();
  },
};

const CLOCK_PREPARATIONS: Record<string, ScreenshotState["prepare"]> = {
  async "card-no-position"(app) {
    await app.connect();
    await stopPositions(app);
    await app.page.clock.runFor(32_000);
    await app.waitForText("Waiting for your position");
  },
  async "reasoning-river-bend"(app) {
    await followBend(app);
    await app.navigate("ReturnAdvice");
    await app.page.clock.runFor(55_000);
    await app.waitForText("may be a river bend");
  },
  async "reasoning-heading-back"(app) {
    await openReasoning(app);
    await app.page.evaluate(() => preview.boat.turnAround());
    await app.page.clock.runFor(150_000);
    await app.waitForText("you should arrive");
  },
  async "reasoning-direct"(app) {
    await openReasoning(app);
    await app.page.evaluate(() => preview.stores.recording.setReturnPoint({ lat: 47.664, lon: 9.365 }));
    await app.page.clock.runFor(60_000);
    await app.waitForText("in a direct line");
  },
};

export const STATES: ScreenshotState[] = [
  ...Object.entries(PREPARATIONS).map(([name, prepare]) => ({ name: `outing-${name}`, prepare })),
  ...Object.entries(CLOCK_PREPARATIONS).map(([name, prepare]) => ({
    name: `outing-${name}`,
    usesClock: true,
    prepare,
  })),
];
