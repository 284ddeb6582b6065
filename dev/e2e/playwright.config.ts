import { defineConfig } from "@playwright/test";
import { getOrigin, TEST_PORTS } from "../servers/addresses";
import { getChromiumLaunchOptions } from "../servers/chromium";

export default defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: "./start-servers.ts",
  tsconfig: "../../tsconfig.json",
  outputDir: "../../test-results",
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    baseURL: getOrigin(TEST_PORTS.app),
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 1000, height: 900 },
    locale: "en-GB",
    screenshot: "only-on-failure",
  },
});
