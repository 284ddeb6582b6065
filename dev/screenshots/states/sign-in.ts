import type { AppDriver, ScreenshotState } from "../screenshot-state";

async function requestCode(app: AppDriver, email = "owner@example.com"): Promise<void> {
  await app.fill("E-mail address", email);
  await app.press("Send me a code");
}

async function expireSession(app: AppDriver): Promise<void> {
  await app.connect();
  app.backend.fakeApi.switches.isUnauthorized = true;
  await app.page.evaluate(() => preview.stores.sync.synchronize());
}

export const STATES: ScreenshotState[] = [
  { name: "sign-in", prepare: async () => {} },
  { name: "sign-in-invalid-address", prepare: (app) => requestCode(app, "owner@example") },
  {
    name: "sign-in-offline",
    async prepare(app) {
      await app.setOnline(false);
      await requestCode(app);
    },
  },
  {
    name: "sign-in-passkey-offline",
    async prepare(app) {
      await app.setOnline(false);
      await app.press("Use a passkey");
    },
  },
  {
    name: "sign-in-code",
    async prepare(app) {
      await requestCode(app);
      await app.fill("Code from the e-mail", "4829");
    },
  },
  {
    name: "sign-in-code-long-address",
    prepare: (app) => requestCode(app, "maximiliane.hohenberg-lindau@upper-lake-electric-boat-club.example"),
  },
  {
    name: "sign-in-wrong-code",
    async prepare(app) {
      await requestCode(app);
      await app.fill("Code from the e-mail", "000000");
      await app.waitForText("not right");
    },
  },
  { name: "sign-in-session-ended", prepare: expireSession },
  {
    name: "sign-in-session-ended-profile",
    async prepare(app) {
      await expireSession(app);
      await app.press("Not now");
      await app.openTab("Profile");
    },
  },
  {
    name: "sign-in-switch-to-guest",
    async prepare(app) {
      await expireSession(app);
      await app.press("Continue as guest");
    },
  },
];
