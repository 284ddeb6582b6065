import type { Locator, Page } from "@playwright/test";
import type { FakeBackend } from "../servers/fake-backend";
import type { AppDriver } from "./screenshot-state";

const CONTROL_ROLES = ["button", "radio", "switch", "checkbox", "link", "tab"] as const;

export function createAppDriver(page: Page, backend: FakeBackend): AppDriver {
  function findControl(name: string | RegExp): Locator {
    const controls = CONTROL_ROLES.map((role) => page.getByRole(role, { name })).reduce((all, next) =>
      all.or(next),
    );
    // An open sheet comes last in the document.
    return controls.filter({ visible: true }).last();
  }

  const waitForTabs = (): Promise<void> => page.getByRole("tablist").waitFor();
  const waitForText: AppDriver["waitForText"] = (text) =>
    page.getByText(text).filter({ visible: true }).first().waitFor();

  async function signIn(): Promise<void> {
    await page.evaluate(() => preview.signInAsDemoOwner());
    await waitForTabs();
  }

  return {
    page,
    backend,
    signIn,
    waitForText,
    async continueAsGuest() {
      await page.evaluate(() => preview.stores.session.continueAsGuest());
      await waitForTabs();
    },
    async connect({ throttlePct = 42, batteryPct = 74 } = {}) {
      await signIn();
      await page.evaluate(
        (settings) => {
          preview.boat.setBatteryPct(settings.batteryPct);
          preview.boat.setThrottle(settings.throttlePct);
          return preview.pairDemoOutboard();
        },
        { throttlePct, batteryPct },
      );
      await waitForText(/^Connected$/);
    },
    navigate: (name, params) =>
      page.evaluate((payload) => preview.navigationRef.dispatch({ type: "NAVIGATE", payload }), {
        name,
        params,
      }),
    openTab: (name) => page.getByRole("tab", { name }).click(),
    press: (name) => findControl(name).click(),
    fill: (label, text) =>
      page.getByRole("textbox", { name: label }).filter({ visible: true }).last().fill(text),
    setOnline: (isOnline) => page.evaluate((value) => preview.phone?.system.setOnline(value), isOnline),
    scrollToEnd: () =>
      page.evaluate(() => {
        for (const element of document.querySelectorAll("div")) {
          if (getComputedStyle(element).overflowY === "auto") element.scrollTop = element.scrollHeight;
        }
      }),
  };
}
