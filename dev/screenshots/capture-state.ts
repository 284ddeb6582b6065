import type { Browser, Route } from "@playwright/test";
import type { ColorThemeName } from "@/design-system/theme/themes";
import { getOrigin, type PortNumbers } from "../servers/addresses";
import { createFakeBackend } from "../servers/fake-backend";
import { createAppDriver } from "./app-driver";
import type { ScreenshotState } from "./screenshot-state";

const TRANSITION_DELAY_MS = 500;
const TIMEOUT_MS = 45_000;

export interface CaptureOptions {
  ports: PortNumbers;
  themes: readonly ColorThemeName[];
  sizes: readonly { width: number; height: number }[];
  outputDirectory: string;
}

async function answerRoute(
  route: Route,
  fetch: (request: Request) => Response | Promise<Response>,
): Promise<void> {
  const request = route.request();
  const response = await fetch(
    new Request(request.url(), {
      method: request.method(),
      headers: request.headers(),
      body: request.postData(),
    }),
  );
  await route.fulfill({
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Saves the state in each theme and size, and returns the warnings and errors that the app logged. */
export async function captureState(
  browser: Browser,
  state: ScreenshotState,
  { ports, themes, sizes, outputDirectory }: CaptureOptions,
): Promise<string[]> {
  const backend = await createFakeBackend(getOrigin(ports.app));
  const context = await browser.newContext({
    viewport: sizes[0],
    deviceScaleFactor: 2,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    reducedMotion: "reduce",
  });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  const logMessages: string[] = [];
  page.on("pageerror", (error) => logMessages.push(error.message));
  page.on(
    "console",
    (message) => ["warning", "error"].includes(message.type()) && logMessages.push(message.text()),
  );

  try {
    await page.route(`${getOrigin(ports.api)}/**`, (route) => answerRoute(route, backend.fakeApi.fetch));
    await page.route(`${getOrigin(ports.control)}/**`, (route) =>
      answerRoute(route, backend.controlApi.fetch),
    );
    // Metro's hot reloading would restart the app during the capture.
    await page.routeWebSocket(/./, () => {});
    const devTools = await context.newCDPSession(page);
    if (state.usesClock) await page.clock.install();
    await page.goto(getOrigin(ports.app), { timeout: 4 * TIMEOUT_MS });
    await page.addStyleTag({ content: '[data-testid="control-panel-handle"] { display: none; }' });
    await page.getByRole("button", { name: "Continue as guest" }).waitFor();

    for (const [index, size] of sizes.entries()) {
      const insets = size.height > 700 ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 };
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize(size);
      if (index === 0) await state.prepare(createAppDriver(page, backend));
      for (const theme of themes) {
        await page.evaluate((name) => preview.stores.theme.choose(name), theme);
        await page.waitForTimeout(TRANSITION_DELAY_MS);
        await page.screenshot({ path: `${outputDirectory}/${state.name}.${theme}.${size.width}.png` });
      }
    }
    return state.logsErrors ? [] : logMessages;
  } catch (error) {
    await page.screenshot({ path: `${outputDirectory}/${state.name}.failed.png` });
    throw new Error([String(error), ...logMessages].join("\n"));
  } finally {
    await page.unrouteAll({ behavior: "ignoreErrors" });
    await context.close();
  }
}
