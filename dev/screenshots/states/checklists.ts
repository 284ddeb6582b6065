import { LIMITS } from "@leeway/contract/limits";
import type { AppDriver, ScreenshotState } from "../screenshot-state";

const TITLE = "Launching from the trailer";
const ITEM_TEXTS = [
  "Straps off, winch line on",
  "Outboard tilted up",
  "Fenders and mooring lines ready on the jetty side",
  "Trailer lights unplugged",
  "Parking ticket paid",
];
const LONG_TITLE = "Laying up for the winter at the Friedrichshafen sailing club";
const LONG_ITEM_TEXT =
  "Battery charged to about 60%, disconnected, carried indoors and stored on the dry shelf in the cellar, away from the boiler";
const PRE_DEPARTURE_TICKS = ["Forecast checked", "Someone ashore", "A life jacket", "Horn, distress"];

async function openChecklists(app: AppDriver): Promise<void> {
  await app.continueAsGuest();
  await app.openTab("Checklists");
}

function createChecklist(app: AppDriver, texts: string[], title = TITLE): Promise<string> {
  return app.page.evaluate(
    ({ title, texts }) =>
      preview.stores.checklists.create(
        title,
        texts.map((text, order) => ({ id: "", text, order })),
      ).id,
    { title, texts },
  );
}

async function openEditor(app: AppDriver, texts = ITEM_TEXTS): Promise<string> {
  await openChecklists(app);
  const templateId = await createChecklist(app, texts);
  await app.navigate("ChecklistEditor", { templateId });
  return templateId;
}

async function startPreDeparture(app: AppDriver): Promise<void> {
  await openChecklists(app);
  await app.press("Pre-departure 12 items");
  for (const text of PRE_DEPARTURE_TICKS) await app.press(text);
}

async function completeRun(app: AppDriver): Promise<void> {
  await app.navigate("ChecklistRun", { templateId: await createChecklist(app, ITEM_TEXTS) });
  for (const text of ITEM_TEXTS) await app.press(text);
}

async function fillHistory(app: AppDriver): Promise<void> {
  await startPreDeparture(app);
  await app.press("Back");
  await completeRun(app);
  await app.press("Done");
  await app.page.evaluate(() => {
    const { checklistHistory } = preview.stores;
    const [run] = checklistHistory.getState().values();
    if (!run) throw new Error("checklistHistory is empty");
    const titles = [
      "Pre-departure",
      "Invasive species prevention",
      "Pre-departure",
      "Closing up for the night",
    ];
    for (const [index, title] of [...titles, ...titles].entries()) {
      const completedAt = new Date(Date.now() - (index + 1) ** 2 * 83_000_000).toISOString();
      checklistHistory.save({ ...run, id: crypto.randomUUID(), title, completedAt });
    }
  });
}

/** Presses the controls in `names` after `prepare`. */
function createState(
  name: string,
  prepare: (app: AppDriver) => Promise<unknown>,
  ...names: string[]
): ScreenshotState {
  return {
    name: `checklists-${name}`,
    async prepare(app) {
      await prepare(app);
      for (const controlName of names) await app.press(controlName);
    },
  };
}

async function completeRunOffline(app: AppDriver): Promise<void> {
  await app.signIn();
  await app.openTab("Checklists");
  await app.setOnline(false);
  await completeRun(app);
}

async function typeNewItem(app: AppDriver): Promise<void> {
  await openEditor(app);
  await app.fill("New item", "Bow line");
}

/** Opens a list with the longest name and room for one more item. */
async function openLongList(app: AppDriver, routeName: string): Promise<void> {
  await openChecklists(app);
  const texts = Array.from({ length: LIMITS.itemsPerChecklist - 1 }, (_, index) =>
    index === 0 ? LONG_ITEM_TEXT : `Locker ${index} emptied`,
  );
  await app.navigate(routeName, { templateId: await createChecklist(app, texts, LONG_TITLE) });
}

async function addLastItem(app: AppDriver): Promise<void> {
  await openLongList(app, "ChecklistEditor");
  await app.waitForText(`Locker ${LIMITS.itemsPerChecklist - 2} emptied`);
  await app.fill("New item", "Cover tied down");
  await app.press("Add item");
  // Lets the list scroll to the new item.
  await app.page.waitForTimeout(2_000);
}

export const STATES: ScreenshotState[] = [
  createState("fresh", openChecklists),
  createState("in-use", fillHistory),
  createState("offline", completeRunOffline, "Done"),
  createState("create", openChecklists, "New checklist"),
  createState("copy", startPreDeparture, "Copy and edit"),
  createState("run", startPreDeparture),
  createState("run-long", (app) => openLongList(app, "ChecklistRun"), "Battery charged to"),
  createState("run-restart", startPreDeparture, "Start over"),
  createState("run-empty", (app) => openEditor(app, []), "Back", `${TITLE} 0 items`),
  {
    name: "checklists-run-earlier-day",
    usesClock: true,
    async prepare(app) {
      await startPreDeparture(app);
      await app.page.clock.fastForward("24:00:00");
    },
  },
  createState("record", completeRunOffline),
  createState("record-delete", completeRunOffline, "Delete run"),
  createState("history", fillHistory, "All 9 runs"),
  createState("history-empty", openChecklists, "History"),
  createState("editor", openEditor),
  createState("editor-empty", (app) => openEditor(app, [])),
  createState("editor-error", openEditor, "Add item"),
  createState("editor-item", openEditor, "Outboard tilted up"),
  createState("editor-long-item", (app) => openLongList(app, "ChecklistEditor"), "Battery charged to"),
  createState("editor-long-end", addLastItem),
  createState("editor-discard", typeNewItem, "Back"),
  createState("editor-delete", openEditor, "Delete checklist"),
  createState("deleted", async (app) => {
    await app.page.evaluate((id) => preview.stores.checklists.remove(id), await openEditor(app));
  }),
];
