import { readdirSync } from "node:fs";
import { chromium } from "@playwright/test";
import { Option, program } from "commander";
import type { ColorThemeName } from "@/design-system/theme/themes";
import { DEVELOPMENT_PORTS, TEST_PORTS } from "../servers/addresses";
import { getChromiumLaunchOptions } from "../servers/chromium";
import { startMetro } from "../servers/metro";
import { type CaptureOptions, captureState } from "./capture-state";
import type { ScreenshotState } from "./screenshot-state";

const STATES_DIRECTORY = new URL("./states/", import.meta.url);
const PARALLEL_PAGE_COUNT = 2;

/** Logged by the browser and by libraries, whatever the app does. */
const EXPECTED_LOG_MESSAGE =
  /Failed to load resource|Reduced motion setting|props\.pointerEvents is deprecated|transform-origin/;

async function loadStates(): Promise<ScreenshotState[]> {
  const modules = await Promise.all(
    readdirSync(STATES_DIRECTORY).map((name) => import(new URL(name, STATES_DIRECTORY).href)),
  );
  return modules.flatMap((module) => module.STATES);
}

function parseSize(size: string): { width: number; height: number } {
  const [width = 390, height = 844] = size.split("x").map(Number);
  return { width, height };
}

program
  .description("Saves every screen and state as screenshots/<state>.<theme>.<width>.png")
  .argument("[pattern]", "a regular expression that selects states by name", "")
  .addOption(new Option("--themes <names...>").choices(["day", "dark", "night"]).default(["day"]))
  .option("--sizes <sizes...>", "in points", ["390x844"])
  .option("--reuse", "use the Metro server of a running `npm run dev`")
  .parse();

const flags = program.opts<{ themes: ColorThemeName[]; sizes: string[]; reuse?: boolean }>();
const options: CaptureOptions = {
  ports: flags.reuse ? DEVELOPMENT_PORTS : TEST_PORTS,
  themes: flags.themes,
  sizes: flags.sizes.map(parseSize),
  outputDirectory: "screenshots",
};
const queue = (await loadStates()).filter(({ name }) => new RegExp(program.processedArgs[0]).test(name));
const stopMetro = flags.reuse ? undefined : await startMetro(options.ports, { isQuiet: true });
const browser = await chromium.launch(getChromiumLaunchOptions());

async function captureQueuedStates(): Promise<void> {
  for (let state = queue.shift(); state; state = queue.shift()) {
    const messages = await captureState(browser, state, options);
    const problems = [...new Set(messages)].filter((message) => !EXPECTED_LOG_MESSAGE.test(message));
    console.log([`${problems.length === 0 ? "ok  " : "FAIL"} ${state.name}`, ...problems].join("\n     "));
    if (problems.length > 0) process.exitCode = 1;
  }
}

await Promise.all(Array.from({ length: PARALLEL_PAGE_COUNT }, captureQueuedStates));
await browser.close();
await stopMetro?.();
process.exit();
