import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function raiseAlarms(app: AppDriver, codes: string[]): Promise<void> {
  await app.page.evaluate((alm) => preview.simulator.overrideFrame({ alm }), codes);
  await app.page.waitForFunction(
    (expected) => preview.stores.alarms.getState().active.length === expected,
    codes.length,
  );
}

function createDetailState(name: string, code: string, title: string): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await app.connect();
      await raiseAlarms(app, [code]);
      await app.press(title);
    },
  };
}

export const STATES: ScreenshotState[] = [
  {
    name: "alarms-empty",
    async prepare(app) {
      await app.connect();
      await app.navigate("Alarms");
    },
  },
  {
    name: "alarms-list",
    async prepare(app) {
      await app.connect();
      await raiseAlarms(app, ["P30", "L60", "C72"]);
      await raiseAlarms(app, ["B12", "M21"]);
      await app.navigate("Alarms");
    },
  },
  {
    name: "alarms-critical-on-map",
    async prepare(app) {
      await app.connect();
      await raiseAlarms(app, ["M21"]);
      await app.openTab("Map");
    },
  },
  {
    name: "alarms-detail-missing",
    async prepare(app) {
      await app.connect();
      await app.navigate("AlarmDetail", { eventId: "deleted" });
    },
  },
  {
    name: "alarms-detail-cleared",
    async prepare(app) {
      await app.connect();
      await raiseAlarms(app, ["M23"]);
      await raiseAlarms(app, []);
      await app.navigate("Alarms");
      await app.press("Temperature sensor has failed");
    },
  },
  createDetailState("alarms-detail-critical", "M21", "Motor is too hot"),
  createDetailState("alarms-detail-unknown", "X99", "Unrecognised alarm"),
];
