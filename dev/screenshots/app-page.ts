import type { Browser, Page, Route } from "@playwright/test";
import { getOrigin, type PortNumbers } from "../servers/addresses";
import { createFakeBackend } from "../servers/fake-backend";
import { createAppDriver } from "./app-driver";
import type { AppDriver } from "./screenshot-state";

const ACTION_TIMEOUT_MS = 45_000;

/** Covers Metro's first bundling. */
const LOAD_TIMEOUT_MS = 180_000;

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

/** A blank phone-sized page whose API calls go to an in-process backend of its own. */
export async function createAppPage(browser: Browser, ports: PortNumbers): Promise<AppDriver> {
  const backend = await createFakeBackend(getOrigin(ports.app));
  const page = await browser.newPage({
    baseURL: getOrigin(ports.app),
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    locale: "en-GB",
    timezoneId: "Europe/Berlin",
    reducedMotion: "reduce",
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.route(`${getOrigin(ports.api)}/**`, (route) => answerRoute(route, backend.fakeApi.fetch));
  await page.route(`${getOrigin(ports.control)}/**`, (route) => answerRoute(route, backend.controlApi.fetch));
  // Metro's hot reloading would restart the app whenever a file changes.
  await page.routeWebSocket(/./, () => {});
  return createAppDriver(page, backend);
}

/** Loads the app up to the sign-in screen. */
export async function loadApp(page: Page): Promise<void> {
  await page.goto("/", { timeout: LOAD_TIMEOUT_MS });
  await page.addStyleTag({ content: '[data-testid="control-panel-handle"] { display: none; }' });
  await page.getByRole("button", { name: "Continue as guest" }).waitFor();
}

export async function closeAppPage(page: Page): Promise<void> {
  await page.unrouteAll({ behavior: "ignoreErrors" });
  await page.close();
}
