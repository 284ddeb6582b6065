import { type ChecklistItem, type ChecklistTemplate, checklistCollection } from "@leeway/contract/checklists";
import { moveItem, numberItems, sortItems } from "@/domain/checklists/checklist-items";
import { INVASIVE_SPECIES, PRE_DEPARTURE } from "@/stores/checklists/built-in-checklists";
import type { ReadableStore } from "@/stores/readable-store";
import type { SyncDependencies } from "@/stores/sync/replica";
import { createSyncedCollection } from "@/stores/sync/synced-collection";

type CustomTemplates = ReadonlyMap<string, ChecklistTemplate>;

/** The user's own checklists. A write throws `UserInputError` for invalid text or past a limit. */
export interface TemplateStore extends ReadableStore<CustomTemplates> {
  /** Starts with copies of `items`. */
  create(title: string, items?: readonly ChecklistItem[]): ChecklistTemplate;
  rename(id: string, title: string): void;
  remove(id: string): void;
  addItem(id: string, text: string): void;
  editItem(id: string, itemId: string, text: string): void;
  moveItem(id: string, itemId: string, toIndex: number): void;
  removeItem(id: string, itemId: string): void;
  getRecordPath(id: string): string;
}

/** Finds a built-in or a custom checklist. */
export function findTemplate(templates: CustomTemplates, id: string): ChecklistTemplate | undefined {
  return [PRE_DEPARTURE, INVASIVE_SPECIES].find((template) => template.id === id) ?? templates.get(id);
}

export function listTemplates(templates: CustomTemplates): ChecklistTemplate[] {
  return [...templates.values()].sort((a, b) => a.title.localeCompare(b.title));
}

export function createTemplateStore(dependencies: SyncDependencies, createId: () => string): TemplateStore {
  const templates = createSyncedCollection(dependencies, checklistCollection, ({ title }) => title);

  function updateItems(id: string, update: (items: ChecklistItem[]) => Omit<ChecklistItem, "order">[]): void {
    const template = templates.getState().get(id);
    if (template) templates.save({ ...template, items: numberItems(update(sortItems(template.items))) });
  }

  return {
    ...templates,
    create: (title, items = []) =>
      templates.save({
        id: createId(),
        title,
        builtIn: false,
        items: items.map((item) => ({ ...item, id: createId() })),
      }),
    rename(id, title) {
      const template = templates.getState().get(id);
      if (template) templates.save({ ...template, title });
    },
    addItem: (id, text) => updateItems(id, (items) => [...items, { id: createId(), text }]),
    editItem: (id, itemId, text) =>
      updateItems(id, (items) => items.map((item) => (item.id === itemId ? { ...item, text } : item))),
    moveItem: (id, itemId, toIndex) => updateItems(id, (items) => moveItem(items, itemId, toIndex)),
    removeItem: (id, itemId) => updateItems(id, (items) => items.filter((item) => item.id !== itemId)),
  };
}
