import type { BluetoothState } from "@/domain/ports/module-link";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function enterCode(app: AppDriver, code: string): Promise<void> {
  await app.signIn();
  await app.press("Pair module");
  await app.press("Leeway Link 4F2A");
  await app.fill("Code on the module", code);
}

function createBluetoothState(name: string, state: BluetoothState): ScreenshotState {
  return {
    name,
    async prepare(app) {
      await app.signIn();
      await app.page.evaluate((value) => preview.simulator.setBluetoothState(value), state);
      await app.press("Pair module");
    },
  };
}

async function searchOutOfRange(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.page.evaluate(() => preview.simulator.setInRange(false));
  await app.press("Pair module");
  await app.waitForText("Searching");
}

export const STATES: ScreenshotState[] = [
  {
    name: "pairing-guest",
    async prepare(app) {
      await app.continueAsGuest();
      await app.press("Pair module");
    },
  },
  { name: "pairing-searching", prepare: searchOutOfRange },
  { name: "pairing-code", prepare: (app) => enterCode(app, "4829") },
  {
    name: "pairing-wrong-code",
    async prepare(app) {
      await enterCode(app, "000000");
      await app.press("Pair with");
      await app.waitForText("does not match");
      await app.scrollToEnd();
    },
  },
  {
    name: "pairing-add-outboard",
    async prepare(app) {
      await enterCode(app, "");
      await app.press("Add another outboard");
    },
  },
  {
    name: "pairing-not-found",
    usesClock: true,
    async prepare(app) {
      await searchOutOfRange(app);
      await app.page.clock.runFor(20_000);
    },
  },
  createBluetoothState("pairing-bluetooth-off", "poweredOff"),
  createBluetoothState("pairing-permission-denied", "permissionDenied"),
];
