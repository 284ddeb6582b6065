import type { Page } from "@playwright/test";
import type { FakeBackend } from "../servers/fake-backend";

/** A fresh install with a backend of its own. Inside `page.evaluate`, the global `preview` holds the stand-ins. */
export interface AppDriver {
  page: Page;
  backend: FakeBackend;
  continueAsGuest(): Promise<void>;
  /** As the demo owner, whose outboard is not paired yet. */
  signIn(): Promise<void>;
  /** Signs in, pairs the demo outboard and waits for its first frame. */
  connect(options?: { throttlePct?: number; batteryPct?: number }): Promise<void>;
  navigate(routeName: string, params?: object): Promise<void>;
  openTab(name: string): Promise<void>;
  /** Presses the visible control whose accessible name contains `name`. */
  press(name: string | RegExp): Promise<void>;
  fill(label: string, text: string): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  setOnline(isOnline: boolean): Promise<void>;
  scrollToEnd(): Promise<void>;
}

export interface ScreenshotState {
  /** The file name, starting with the feature. */
  name: string;
  /** Installs Playwright's clock, for `page.clock.runFor`. */
  usesClock?: boolean;
  /** For a state that provokes an error on purpose. */
  logsErrors?: boolean;
  prepare(app: AppDriver): Promise<void>;
}
