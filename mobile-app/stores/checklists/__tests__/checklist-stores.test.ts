import { checklistTemplateSchema, MAX_ITEM_TEXT_LENGTH } from "@leeway/contract/checklists";
import { LIMITS } from "@leeway/contract/limits";
import { describe, expect, it } from "vitest";
import { INVASIVE_SPECIES, PRE_DEPARTURE } from "@/stores/checklists/built-in-checklists";
import {
  addChecklist,
  completeChecklist,
  createHistoryEntries,
  createItemTexts,
} from "../../../../dev/testing/checklist-records";
import { launchPhone, launchSignedInPhone } from "../../../../dev/testing/test-phone";

async function launchGuestPhone() {
  const phone = await launchPhone();
  phone.stores.session.continueAsGuest();
  return phone;
}

describe("checklists", () => {
  it.each([PRE_DEPARTURE, INVASIVE_SPECIES])("ships $title as a valid template", (template) => {
    expect(checklistTemplateSchema.parse(template)).toEqual(template);
  });

  it("copies a built-in checklist as a custom one", async () => {
    const { stores } = await launchGuestPhone();

    const copy = stores.checklists.create("Mine", PRE_DEPARTURE.items);

    expect(copy).toMatchObject({ builtIn: false, items: PRE_DEPARTURE.items.map(({ text }) => ({ text })) });
  });

  it("numbers the items again after a deletion", async () => {
    const phone = await launchGuestPhone();
    const { id, items } = addChecklist(phone);

    phone.stores.checklists.removeItem(id, items[0].id);

    expect(phone.stores.checklists.getState().get(id).items).toMatchObject([
      { text: "Fenders", order: 0 },
      { text: "Hat", order: 1 },
    ]);
  });

  it("refuses an item past the limit and names the limit", async () => {
    const phone = await launchGuestPhone();
    const { id } = addChecklist(phone, createItemTexts(LIMITS.itemsPerChecklist));

    expect(() => phone.stores.checklists.addItem(id, "One more")).toThrow("up to 200 items");
  });

  it("refuses control characters in an item", async () => {
    const phone = await launchGuestPhone();

    expect(() => addChecklist(phone, ["Rope\u0001"])).toThrow("Remove the unsupported characters.");
  });

  it("deletes the run in progress with its checklist", async () => {
    const phone = await launchGuestPhone();
    const template = addChecklist(phone);
    phone.stores.activeChecklistRuns.toggleItem(template, template.items[0].id);

    phone.stores.checklists.remove(template.id);

    expect(phone.stores.activeChecklistRuns.getState().size).toBe(0);
  });
});

describe("runs", () => {
  it("ends a run when its only tick is removed", async () => {
    const { activeChecklistRuns } = (await launchGuestPhone()).stores;

    activeChecklistRuns.toggleItem(PRE_DEPARTURE, PRE_DEPARTURE.items[0].id);
    activeChecklistRuns.toggleItem(PRE_DEPARTURE, PRE_DEPARTURE.items[0].id);

    expect(activeChecklistRuns.getState().size).toBe(0);
  });

  it("does not count the tick of a deleted item", async () => {
    const phone = await launchGuestPhone();
    const { checklists, activeChecklistRuns } = phone.stores;
    const template = addChecklist(phone, ["Rope", "Hat"]);
    activeChecklistRuns.toggleItem(template, template.items[0].id);

    checklists.removeItem(template.id, template.items[0].id);

    expect(activeChecklistRuns.completeIfChecked(checklists.getState().get(template.id))).toBeNull();
  });

  it("starts without ticks after a completed run", async () => {
    const phone = await launchGuestPhone();

    completeChecklist(phone, PRE_DEPARTURE);

    expect(phone.stores.activeChecklistRuns.getState().size).toBe(0);
  });

  it("keeps the ticks when the history is full", async () => {
    const phone = await launchPhone({ storedEntries: createHistoryEntries(LIMITS.checklistRuns) });

    expect(() => completeChecklist(phone, PRE_DEPARTURE)).toThrow("Delete one first.");

    expect(phone.stores.activeChecklistRuns.getState().get(PRE_DEPARTURE.id).checkedItemIds).toHaveLength(12);
  });
});

describe("sync", () => {
  it("sends one request for a run of 200 ticks", async () => {
    const phone = await launchSignedInPhone();
    const { activeChecklistRuns, sync } = phone.stores;
    const template = addChecklist(phone, createItemTexts(200));

    for (const { id } of template.items) {
      activeChecklistRuns.toggleItem(template, id);
      activeChecklistRuns.completeIfChecked(template);
      if (sync.outbox.getState().size > 0) await sync.synchronize();
    }

    expect(phone.server.requests.filter((line) => line.startsWith("PUT /checklist-runs"))).toHaveLength(1);
  });

  it.each([
    { name: "three-byte characters", text: "船".repeat(MAX_ITEM_TEXT_LENGTH) },
    { name: "four-byte characters", text: "🚤".repeat(MAX_ITEM_TEXT_LENGTH) },
    { name: "escaped characters", text: '"'.repeat(MAX_ITEM_TEXT_LENGTH) },
  ])("fits the largest run of $name into a request", async ({ text }) => {
    const phone = await launchSignedInPhone();
    const template = addChecklist(
      phone,
      Array(LIMITS.itemsPerChecklist).fill(text),
      "船".repeat(LIMITS.nameLength),
    );

    const run = completeChecklist(phone, template);
    await phone.stores.sync.synchronize();

    expect(await phone.server.readAsUser("/checklist-runs")).toMatchObject([run]);
  });

  it("brings a guest's checklist and run to the account's other phone", async () => {
    const phone = await launchGuestPhone();
    const template = addChecklist(phone);
    const run = completeChecklist(phone, template);

    await phone.signIn();
    const { stores } = await launchSignedInPhone({ server: phone.server });

    expect([...stores.checklists.getState().values()]).toEqual([template]);
    expect([...stores.checklistHistory.getState().values()]).toEqual([run]);
  });

  it("hides a run in progress after sign-out", async () => {
    const { stores } = await launchSignedInPhone();
    stores.activeChecklistRuns.toggleItem(PRE_DEPARTURE, PRE_DEPARTURE.items[0].id);

    await stores.session.signOut();

    expect(stores.activeChecklistRuns.getState().size).toBe(0);
  });
});
