import { SIMULATED_MODULES } from "../../fakes/module-simulator/simulated-modules";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function openUpdates(app: AppDriver, batteryPct = 74): Promise<void> {
  await app.connect({ throttlePct: 0, batteryPct });
  await app.navigate("FirmwareUpdate");
  await app.waitForText("Smoother throttle response");
}

async function startUpdate(app: AppDriver, bytesPerSecond: number | null): Promise<void> {
  await app.page.evaluate((rate) => preview.simulator.setTransferRate(rate), bytesPerSecond);
  await app.press("Start update");
}

/** Slows the transfer down at about 40 %. The link times out after 10 s without an acknowledgement. */
async function startSlowTransfer(app: AppDriver): Promise<void> {
  await openUpdates(app);
  await startUpdate(app, 8_000);
  await app.page.waitForFunction(
    () =>
      preview.stores.firmwareUpdater.getState().progress.progressPct >= 30 &&
      preview.stores.firmwareJobs.getState().values().next().value?.state === "transferring",
  );
  await app.page.evaluate(() => preview.simulator.setTransferRate(450));
}

async function disconnectDuringRestart(app: AppDriver): Promise<void> {
  await openUpdates(app);
  await startUpdate(app, null);
  await app.waitForText("Restarting and checking");
  await app.page.evaluate(() => preview.simulator.setInRange(false));
}

function createState(name: string, ...steps: ((app: AppDriver) => Promise<unknown>)[]): ScreenshotState {
  return {
    name: `firmware-${name}`,
    async prepare(app) {
      for (const step of steps) await step(app);
    },
  };
}

function connectAtRest(app: AppDriver): Promise<void> {
  return app.connect({ throttlePct: 0 });
}
const openScreen = (app: AppDriver): Promise<void> => app.navigate("FirmwareUpdate");

export const STATES: ScreenshotState[] = [
  createState("guest", (app) => app.continueAsGuest(), openScreen),
  createState("unpaired", (app) => app.signIn(), openScreen),
  createState(
    "no-outboard",
    (app) => app.signIn(),
    (app) => app.navigate("FirmwareUpdate", { productId: "deleted" }),
  ),
  createState("no-module", async (app) => {
    await app.signIn();
    const productId = await app.page.evaluate(() => preview.stores.products.add("Leeway 1", "LW01B7C3D9").id);
    await app.navigate("FirmwareUpdate", { productId });
  }),
  createState("loading", connectAtRest, async (app) => {
    app.backend.fakeApi.switches.delayMs = 9_000;
    await openScreen(app);
  }),
  createState("offline", connectAtRest, (app) => app.setOnline(false), openScreen),
  createState("available", openUpdates),
  createState("saved-offline", openUpdates, async (app) => {
    await app.press("Download both");
    await app.waitForText("Saved on this phone");
    await app.press("Back");
    await app.setOnline(false);
    await openScreen(app);
    await app.waitForText("Needs connection");
  }),
  createState("download-failed", openUpdates, async (app) => {
    await app.setOnline(false);
    await app.press("Download both");
  }),
  createState("disconnected", openUpdates, async (app) => {
    await app.page.evaluate(() => preview.simulator.setBluetoothState("poweredOff"));
    await app.waitForText("Outboard not connected");
    await app.scrollToEnd();
  }),
  createState("other-outboard", connectAtRest, async (app) => {
    const productId = await app.page.evaluate(async (module) => {
      const { products, pairings, connection } = preview.stores;
      const firstId = pairings.getState().activeOutboard?.id;
      await connection.pair(products.add("Leeway 6", "LW06C1D2E3").id, module, module.code);
      return firstId;
    }, SIMULATED_MODULES[1]);
    await app.navigate("FirmwareUpdate", { productId });
    await app.waitForText("Smoother throttle response");
  }),
  createState(
    "blocked",
    (app) => openUpdates(app, 25),
    (app) => startUpdate(app, null),
  ),
  createState("session-ended", openUpdates, async (app) => {
    await app.page.evaluate(() => preview.stores.session.api.reportUnauthorized());
    await app.page.waitForFunction(() => preview.navigationRef.getCurrentRoute()?.name === "SignIn");
    await app.page.evaluate(() => preview.navigationRef.goBack());
  }),
  createState("downloading", openUpdates, async (app) => {
    app.backend.fakeApi.switches.delayMs = 9_000;
    await startUpdate(app, null);
  }),
  createState("sending", startSlowTransfer),
  createState("leave", startSlowTransfer, (app) => app.press("Back")),
  createState("restarting", disconnectDuringRestart),
  {
    ...createState("unconfirmed", disconnectDuringRestart, (app) => app.page.clock.runFor(90_000)),
    usesClock: true,
  },
  createState("failed", openUpdates, async (app) => {
    await app.page.evaluate(() => preview.simulator.failTransferAt(40));
    await startUpdate(app, null);
    await app.waitForText("Update failed");
  }),
  createState("done", async (app) => {
    await app.page.evaluate(() => preview.simulator.setVersions({ moduleFw: "1.9.0" }));
    await openUpdates(app);
    await startUpdate(app, null);
    await app.waitForText("Update complete");
  }),
];
