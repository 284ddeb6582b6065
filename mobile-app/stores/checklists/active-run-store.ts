import type { ChecklistRun, ChecklistTemplate } from "@leeway/contract/checklists";
import {
  type ActiveRun,
  activeRunSchema,
  isFullyChecked,
  listCheckedIds,
} from "@/domain/checklists/checklist-runs";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { SyncedCollection } from "@/stores/sync/synced-collection";

/** Runs in progress by template id. They stay on this phone, so a tick sends no request. */
export interface ActiveRunStore extends ReadableStore<ReadonlyMap<string, ActiveRun>> {
  /** The first tick starts a run, and removing the last one ends it. */
  toggleItem(template: ChecklistTemplate, itemId: string): void;
  /**
   * Moves the run to the history, or returns null while an item is unchecked.
   * Throws `UserInputError` and keeps the ticks if the history is full.
   */
  completeIfChecked(template: ChecklistTemplate): ChecklistRun | null;
  remove(templateId: string): void;
}

export function createActiveRunStore(
  userStorage: StorageScope,
  history: SyncedCollection<ChecklistRun>,
  createId: () => string,
): ActiveRunStore {
  const activeRuns = userStorage.createCollection("active-checklist-runs", activeRunSchema);

  return {
    ...activeRuns,
    toggleItem({ id, items }, itemId) {
      const run = activeRuns.getState().get(id);
      const checkedIds = new Set(listCheckedIds(items, run));
      if (!checkedIds.delete(itemId)) checkedIds.add(itemId);
      const startedAt = run?.startedAt ?? new Date().toISOString();
      if (checkedIds.size === 0) activeRuns.remove(id);
      else activeRuns.put(id, { startedAt, checkedItemIds: [...checkedIds] });
    },
    completeIfChecked({ id: templateId, title, items }) {
      const run = activeRuns.getState().get(templateId);
      if (!run || !isFullyChecked(items, run)) return null;
      const completedRun = history.save({
        id: createId(),
        templateId,
        title,
        items,
        checkedItemIds: listCheckedIds(items, run),
        startedAt: run.startedAt,
        completedAt: new Date().toISOString(),
      });
      activeRuns.remove(templateId);
      return completedRun;
    },
  };
}
