import { LIMITS } from "@leeway/contract/limits";
import type { Outing } from "@leeway/contract/outings";
import { encodeOutingTrack } from "@/domain/outing/outing-track";
import { DEMO_OUTBOARD } from "../../seed/demo-owner";
import { HOME_HARBOUR } from "../../simulation/lake";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const LOOP_WITH_GAP = [
  { ...HOME_HARBOUR, isAfterGap: false },
  { lat: 47.672, lon: 9.295, isAfterGap: false },
  { lat: 47.652, lon: 9.33, isAfterGap: false },
  { lat: 47.645, lon: 9.285, isAfterGap: true },
  { lat: 47.668, lon: 9.258, isAfterGap: false },
  { ...HOME_HARBOUR, isAfterGap: false },
];

/** Opens the demo outing that has an alarm, with `changes` applied to it. */
async function openEntry(app: AppDriver, changes: Partial<Outing> = {}): Promise<void> {
  await app.signIn();
  const outingId = await app.page.evaluate((fields) => {
    const { logbook } = preview.stores;
    const outing = [...logbook.getState().values()].find(({ alarms }) => alarms.length > 0);
    if (outing) logbook.add({ ...outing, ...fields });
    return outing?.id;
  }, changes);
  await app.navigate("LogbookEntry", { outingId });
  await app.waitForText("Delete outing");
}

async function openCurve(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.navigate("ProductDetail", { productId: DEMO_OUTBOARD.id });
  await app.page
    .getByText("Typical boat", { exact: true })
    .evaluate((legend) => legend.scrollIntoView({ block: "center" }));
}

async function signInWithoutOutings(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.page.evaluate(() => {
    const { logbook, sync } = preview.stores;
    for (const id of logbook.getState().keys()) logbook.remove(id);
    return sync.synchronize();
  });
}

const PREPARATIONS: Record<string, ScreenshotState["prepare"]> = {
  async empty(app) {
    await app.continueAsGuest();
    await app.navigate("Logbook");
  },
  async loading(app) {
    await signInWithoutOutings(app);
    app.backend.fakeApi.switches.delayMs = 9_000;
    await app.navigate("Logbook");
  },
  async "empty-offline"(app) {
    await signInWithoutOutings(app);
    await app.setOnline(false);
    await app.navigate("Logbook");
    await app.waitForText("No outings on this phone");
  },
  async list(app) {
    await app.signIn();
    await app.navigate("Logbook");
  },
  async "list-seasons"(app) {
    await app.signIn();
    await app.page.evaluate(() => {
      const { logbook } = preview.stores;
      const [outing] = logbook.getState().values();
      const times = { startedAt: "2024-08-15T10:00:00Z", endedAt: "2024-08-15T12:00:00Z" };
      if (outing) logbook.add({ ...outing, ...times, id: crypto.randomUUID() });
    });
    await app.navigate("Logbook");
  },
  async "list-recording-offline"(app) {
    await app.connect();
    await app.setOnline(false);
    await app.page.evaluate(() => {
      const { logbook } = preview.stores;
      for (const outing of logbook.getState().values()) logbook.add(outing);
    });
    await app.navigate("Logbook");
  },
  async "list-full"(app) {
    await app.signIn();
    await app.setOnline(false);
    await app.page.evaluate((maxCount) => {
      const { logbook } = preview.stores;
      const outing = [...logbook.getState().values()].at(-1);
      // Without tracks and bins, a full logbook fits into the browser's storage.
      for (let count = logbook.getState().size; outing && count <= maxCount; count++) {
        logbook.add({
          ...outing,
          id: crypto.randomUUID(),
          productId: outing.id,
          track: "",
          speedPowerBins: [],
        });
      }
    }, LIMITS.outings);
    await app.navigate("Logbook");
  },
  entry: (app) => openEntry(app),
  async "entry-end"(app) {
    await openEntry(app);
    await app.scrollToEnd();
  },
  "entry-gaps": (app) => openEntry(app, encodeOutingTrack(LOOP_WITH_GAP)),
  "entry-large-numbers": (app) => openEntry(app, { distanceKm: 128.4, energyKWh: 148.6, maxSpeedKmh: 44.4 }),
  "entry-no-track": (app) => openEntry(app, { track: "" }),
  async "entry-save-trip"(app) {
    await openEntry(app);
    await app.press("Save as a trip");
  },
  async "entry-delete"(app) {
    await openEntry(app);
    await app.press("Delete outing");
  },
  async "entry-missing"(app) {
    await app.signIn();
    await app.navigate("LogbookEntry", { outingId: "deleted" });
  },
  curve: openCurve,
  async "curve-reset"(app) {
    await openCurve(app);
    await app.press("Reset the curve");
  },
  async "curve-learning"(app) {
    await openCurve(app);
    await app.page.evaluate((id) => preview.stores.boatCurves.reset(id), DEMO_OUTBOARD.id);
  },
};

export const STATES: ScreenshotState[] = Object.entries(PREPARATIONS).map(([name, prepare]) => ({
  name: `logbook-${name}`,
  prepare,
}));
