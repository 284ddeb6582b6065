import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { serializeValue } from "@/stores/storage/stored-format";
import type { TestPhone } from "./test-phone";

export function createItemTexts(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => `Item ${index + 1}`);
}

export function addChecklist({ stores }: TestPhone, texts = ["Rope", "Fenders", "Hat"], title = "Day trip") {
  return stores.checklists.create(
    title,
    texts.map((text, order) => ({ id: "", text, order })),
  );
}

export function completeChecklist({ stores }: TestPhone, template: ChecklistTemplate) {
  for (const { id } of template.items) stores.activeChecklistRuns.toggleItem(template, id);
  return stores.activeChecklistRuns.completeIfChecked(template);
}

/** The `storedEntries` of a guest whose history holds "Run 1" (the newest) to "Run <runCount>". */
export function createHistoryEntries(runCount: number) {
  const item = { id: crypto.randomUUID(), text: "Rope", order: 0 };
  const runs = Array.from({ length: runCount }, (_, index) => {
    const timestamp = new Date(Date.now() - index * 60_000).toISOString();
    return {
      id: crypto.randomUUID(),
      templateId: item.id,
      title: `Run ${index + 1}`,
      items: [item],
      checkedItemIds: [item.id],
      startedAt: timestamp,
      completedAt: timestamp,
      updatedAt: timestamp,
    };
  });
  return new Map(runs.map((run) => [`guest/checklist-runs/${run.id}`, serializeValue(run)]));
}
