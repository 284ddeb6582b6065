import { loadContentLibrary } from "@leeway/server/learn/load-content-library";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const SEARCH_LABEL = "Search tutorials and the manual";

async function openLearn(app: AppDriver): Promise<void> {
  await app.continueAsGuest();
  await app.openTab("Learn");
  await app.waitForText("Not downloaded");
}

async function openArticle(app: AppDriver, articleId: string, anchor?: string): Promise<void> {
  await app.continueAsGuest();
  await app.navigate("Article", { articleId, anchor });
  await app.waitForText("min read");
  await app.page.waitForFunction(() => preview.stores.queryClient.isFetching() === 0);
}

async function downloadOperation(app: AppDriver): Promise<void> {
  await openLearn(app);
  await app.press("Download Operation");
  await app.waitForText("Saved for offline");
}

/** Drops the server's list from memory, as a restart does. */
async function goOffline(app: AppDriver): Promise<void> {
  await app.setOnline(false);
  await app.page.evaluate(() => preview.stores.queryClient.resetQueries());
}

async function publishUpdate(app: AppDriver): Promise<void> {
  await app.page.route("**/content", (route) =>
    route.fulfill({
      json: loadContentLibrary().items.map((item) => ({ ...item, version: item.version + 1 })),
      headers: { "access-control-allow-origin": "*" },
    }),
  );
  await app.page.evaluate(() => preview.stores.queryClient.refetchQueries());
}

function createState(name: string, ...steps: ((app: AppDriver) => Promise<unknown>)[]): ScreenshotState {
  return {
    name,
    async prepare(app) {
      for (const step of steps) await step(app);
    },
  };
}

const continueAsGuest = (app: AppDriver): Promise<void> => app.continueAsGuest();
const openTab = (app: AppDriver): Promise<void> => app.openTab("Learn");
const delayResponses = async (app: AppDriver): Promise<void> => {
  app.backend.fakeApi.switches.delayMs = 9_000;
};
const failResponses = async (app: AppDriver): Promise<void> => {
  app.backend.fakeApi.switches.isFailing = true;
};
const downloadAll = (app: AppDriver): Promise<void> => app.press("Download all");
const openOperation = (app: AppDriver): Promise<void> => app.press(/^Operation/);

export const STATES: ScreenshotState[] = [
  createState("learn-library", downloadOperation),
  createState("learn-loading", continueAsGuest, delayResponses, openTab),
  createState("learn-failed", continueAsGuest, failResponses, openTab),
  createState("learn-offline-first-use", continueAsGuest, goOffline, openTab),
  createState("learn-offline", downloadOperation, goOffline),
  createState("learn-downloading", openLearn, delayResponses, downloadAll),
  createState("learn-downloaded", openLearn, downloadAll, (app) => app.waitForText("read everything")),
  createState("learn-update", downloadOperation, publishUpdate),
  createState("learn-remove", downloadOperation, (app) => app.press("Remove download of Operation")),
  createState("learn-search", openLearn, (app) => app.fill(SEARCH_LABEL, "drive pin")),
  createState("learn-search-empty", openLearn, (app) => app.fill(SEARCH_LABEL, "carburettor")),
  createState("learn-search-offline", downloadOperation, goOffline, (app) => app.fill(SEARCH_LABEL, "B12")),
  createState("learn-reader-anchor", (app) => openArticle(app, "operation", "battery-alarms")),
  createState(
    "learn-reader-contents",
    (app) => openArticle(app, "operation"),
    (app) => app.press("Contents"),
  ),
  createState("learn-reader-update", downloadOperation, publishUpdate, openOperation),
  createState("learn-reader-offline", openLearn, goOffline, openOperation),
  createState("learn-reader-without-images", openLearn, (app) => app.setOnline(false), openOperation),
  createState("learn-reader-missing", continueAsGuest, (app) =>
    app.navigate("Article", { articleId: "rowing" }),
  ),
  // To see an article over its whole length, pass a tall size such as `--sizes 390x11000`.
  ...loadContentLibrary().items.map(({ id }) =>
    createState(`learn-article-${id}`, (app) => openArticle(app, id)),
  ),
];
