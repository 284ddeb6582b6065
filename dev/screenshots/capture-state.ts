import type { Browser } from "@playwright/test";
import type { ColorThemeName } from "@/design-system/theme/themes";
import type { PortNumbers } from "../servers/addresses";
import { closeAppPage, createAppPage, loadApp } from "./app-page";
import { findControlProblems } from "./control-problems";
import type { ScreenshotState } from "./screenshot-state";

const TRANSITION_DELAY_MS = 500;

export interface CaptureOptions {
  ports: PortNumbers;
  themes: readonly ColorThemeName[];
  sizes: readonly { width: number; height: number }[];
  outputDirectory: string;
}

/** Saves the state in each theme and size. Returns the app's warnings and errors, and any faulty controls. */
export async function captureState(
  browser: Browser,
  state: ScreenshotState,
  { ports, themes, sizes, outputDirectory }: CaptureOptions,
): Promise<string[]> {
  const app = await createAppPage(browser, ports);
  const { page } = app;
  const problems: string[] = [];
  if (!state.logsErrors) {
    page.on("pageerror", (error) => problems.push(error.message));
    page.on(
      "console",
      (message) => ["warning", "error"].includes(message.type()) && problems.push(message.text()),
    );
  }

  try {
    const devTools = await page.context().newCDPSession(page);
    if (state.usesClock) await page.clock.install();
    for (const [index, size] of sizes.entries()) {
      const insets = size.height > 700 ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 };
      await devTools.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize(size);
      if (index === 0) {
        await loadApp(page);
        await state.prepare(app);
      }
      for (const theme of themes) {
        await page.evaluate((name) => preview.stores.theme.choose(name), theme);
        await page.waitForTimeout(TRANSITION_DELAY_MS);
        await page.screenshot({ path: `${outputDirectory}/${state.name}.${theme}.${size.width}.png` });
      }
      problems.push(...(await findControlProblems(page)));
    }
    return problems;
  } catch (error) {
    await page.screenshot({ path: `${outputDirectory}/${state.name}.failed.png` });
    return [`could not be captured: ${error}`, ...problems];
  } finally {
    await closeAppPage(page);
  }
}
