import { SIMULATED_MODULES } from "../../fakes/module-simulator/simulated-modules";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function driveBoat(app: AppDriver, throttlePct: number, minuteCount: number): Promise<void> {
  await app.page.evaluate((value) => preview.boat.setThrottle(value), throttlePct);
  await app.page.clock.runFor(minuteCount * 60_000);
}

async function openCharts(app: AppDriver): Promise<void> {
  await app.connect({ batteryPct: 95 });
  await app.navigate("Alarms");
  await driveBoat(app, 30, 4);
  await driveBoat(app, 60, 7);
  await app.page.evaluate(() => preview.simulator.stopFrames());
  await driveBoat(app, 60, 1);
  await app.page.evaluate(() => preview.simulator.startFrames());
  await driveBoat(app, 20, 4);
  await driveBoat(app, 42, 14);
  await app.navigate("Gauges");
}

export const STATES: ScreenshotState[] = [
  { name: "dashboard-guest", prepare: (app) => app.continueAsGuest() },
  {
    name: "dashboard-under-way",
    async prepare(app) {
      await app.connect({ throttlePct: 0 });
      await app.page.waitForFunction(() => preview.stores.location.getState().position);
      await app.page.evaluate(() => preview.boat.setThrottle(42));
      await app.waitForText("Enough to get back");
    },
  },
  {
    name: "dashboard-under-way-end",
    async prepare(app) {
      await app.connect();
      await app.scrollToEnd();
    },
  },
  {
    name: "dashboard-idle",
    async prepare(app) {
      await app.connect();
      await app.page.evaluate(() => preview.boat.setThrottle(0));
      await app.waitForText("Stale");
    },
  },
  {
    name: "dashboard-critical-alarm",
    async prepare(app) {
      await app.connect({ batteryPct: 26 });
      await app.page.evaluate(() => ["M21", "B12"].map(preview.simulator.raiseAlarm));
      await app.waitForText("Motor is too hot");
    },
  },
  {
    name: "dashboard-long-alarm",
    async prepare(app) {
      await app.connect();
      await app.page.evaluate(() => ["M23", "L60", "C70"].map(preview.simulator.raiseAlarm));
      await app.waitForText("+2 more");
    },
  },
  {
    name: "dashboard-large-numbers",
    async prepare(app) {
      await app.connect();
      await app.page.evaluate(() =>
        preview.simulator.overrideFrame({
          soc: 100,
          kwh: 120,
          thr: 100,
          kw: 0.2,
          sog: 24,
          tmp: 104,
          hrs: 12_345.6,
        }),
      );
      await app.waitForText("12345.6");
    },
  },
  {
    name: "dashboard-retrying",
    async prepare(app) {
      await app.connect();
      await app.page.evaluate(() => preview.simulator.setInRange(false));
      await app.waitForText("Trying again");
    },
  },
  {
    name: "dashboard-disconnected",
    usesClock: true,
    async prepare(app) {
      await app.connect();
      // A moving boat would restart the connection attempts.
      await driveBoat(app, 0, 1);
      await app.page.evaluate(() => preview.simulator.setInRange(false));
      await app.page.clock.runFor(125_000);
      await app.waitForText("Reconnect");
    },
  },
  {
    name: "dashboard-bluetooth-off",
    async prepare(app) {
      await app.connect({ batteryPct: 12 });
      await app.page.evaluate(() => preview.simulator.setBluetoothState("poweredOff"));
      await app.waitForText("Bluetooth is off");
    },
  },
  {
    name: "dashboard-switch-outboard",
    async prepare(app) {
      await app.connect();
      await app.page.evaluate((module) => {
        const { products, connection } = preview.stores;
        return connection.pair(products.add("Leeway 6", "LW06C1D2E3F4").id, module, module.code);
      }, SIMULATED_MODULES[1]);
      await app.waitForText("Still learning");
      await app.press("Switch outboard");
    },
  },
  {
    name: "gauges-empty",
    async prepare(app) {
      await app.continueAsGuest();
      await app.navigate("Gauges");
    },
  },
  {
    name: "gauges-readout",
    usesClock: true,
    async prepare(app) {
      await openCharts(app);
      await app.page
        .getByTestId("chart-plot")
        .first()
        .hover({ position: { x: 80, y: 40 } });
      await app.page.mouse.down();
    },
  },
];
