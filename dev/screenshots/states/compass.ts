import { setLocationPermission } from "../location-steps";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

/** Replaces the heading that follows the simulated boat with a steady one. */
async function openCompass(app: AppDriver, isAccurate: boolean): Promise<void> {
  await app.page.evaluate(
    (heading) => {
      preview.services.heading.watchHeading = (onHeading) => {
        onHeading(heading);
        return () => {};
      };
    },
    { magneticDeg: 298, isAccurate },
  );
  await app.continueAsGuest();
  await app.navigate("Compass");
}

export const STATES: ScreenshotState[] = [
  {
    name: "compass-true",
    async prepare(app) {
      await openCompass(app, true);
      await app.press("True");
      await app.waitForText("Latitude");
    },
  },
  {
    name: "compass-calibrate",
    async prepare(app) {
      await openCompass(app, false);
      await app.waitForText("Calibrate the compass");
    },
  },
  {
    name: "compass-location-denied",
    async prepare(app) {
      await setLocationPermission(app, "denied");
      await openCompass(app, true);
      await app.press("True");
    },
  },
  {
    name: "compass-unavailable",
    async prepare(app) {
      await app.page.evaluate(() => {
        if (preview.phone) preview.phone.device.state.hasCompass = false;
      });
      await app.continueAsGuest();
      await app.navigate("Compass");
      await app.waitForText("No compass on this phone");
    },
  },
];
