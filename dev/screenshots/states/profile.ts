import { DEMO_OUTBOARD } from "../../seed/demo-owner";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function openProfile(app: AppDriver): Promise<void> {
  await app.connect();
  await app.page.evaluate(() => preview.stores.passkeys.closeOffer());
  await app.openTab("Profile");
}

async function enterSerial(app: AppDriver, serial: string): Promise<void> {
  await openProfile(app);
  await app.press("Add product");
  await app.fill("Serial number", serial);
}

export const STATES: ScreenshotState[] = [
  {
    name: "profile-guest",
    async prepare(app) {
      await app.continueAsGuest();
      await app.openTab("Profile");
    },
  },
  { name: "profile-owner", prepare: openProfile },
  {
    name: "profile-owner-end",
    async prepare(app) {
      await openProfile(app);
      await app.scrollToEnd();
    },
  },
  {
    name: "profile-passkey-offer",
    async prepare(app) {
      await app.signIn();
      await app.openTab("Profile");
    },
  },
  {
    name: "profile-long-name-offline",
    async prepare(app) {
      await openProfile(app);
      await app.setOnline(false);
      await app.page.evaluate(() => {
        preview.stores.account.update({
          displayName: "The Honorary Commodore of the Upper Lake Electric Boat Club",
        });
        preview.stores.products.add("Leeway Pack", "PK27000412AB");
      });
    },
  },
  {
    name: "profile-edit-name",
    async prepare(app) {
      await openProfile(app);
      await app.press("Demo Owner");
    },
  },
  {
    name: "profile-edit-name-discard",
    async prepare(app) {
      await openProfile(app);
      await app.press("Demo Owner");
      await app.fill("Name", "Skipper");
      await app.press("Close");
    },
  },
  {
    name: "profile-sign-out",
    async prepare(app) {
      await openProfile(app);
      await app.press("Sign out");
    },
  },
  { name: "profile-add-product", prepare: (app) => enterSerial(app, "") },
  {
    name: "profile-add-product-no-model",
    async prepare(app) {
      await enterSerial(app, "AB12CD34");
      await app.press("Add product");
    },
  },
  {
    name: "profile-add-product-discard",
    async prepare(app) {
      await enterSerial(app, "AB12");
      await app.press("Back");
    },
  },
  {
    name: "profile-add-product-duplicate",
    async prepare(app) {
      await enterSerial(app, DEMO_OUTBOARD.serial);
      await app.press("Leeway 11");
      await app.press("Add product");
    },
  },
];
