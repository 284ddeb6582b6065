import { type ChecklistRun, checklistRunCollection } from "@leeway/contract/checklists";
import type { Ports } from "@/domain/ports/ports";
import { type ActiveRunStore, createActiveRunStore } from "@/stores/checklists/active-run-store";
import { createTemplateStore, type TemplateStore } from "@/stores/checklists/template-store";
import type { CoreStores } from "@/stores/core-stores";
import { createSyncedCollection, type SyncedCollection } from "@/stores/sync/synced-collection";

export interface ChecklistStores {
  checklists: TemplateStore;
  activeChecklistRuns: ActiveRunStore;
  checklistHistory: SyncedCollection<ChecklistRun>;
}

export function createChecklistStores({ createId }: Ports, stores: CoreStores): ChecklistStores {
  const templates = createTemplateStore(stores, createId);
  const checklistHistory = createSyncedCollection(stores, checklistRunCollection, ({ title }) => title);
  const activeChecklistRuns = createActiveRunStore(stores.userStorage, checklistHistory, createId);

  function removeChecklist(id: string): void {
    templates.remove(id);
    activeChecklistRuns.remove(id);
  }

  return { checklists: { ...templates, remove: removeChecklist }, activeChecklistRuns, checklistHistory };
}
