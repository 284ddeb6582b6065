import { type ChecklistItem, type ChecklistRun, checklistRunSchema } from "@leeway/contract/checklists";
import type * as z from "zod";

/** A run in progress. It holds no items, so it follows edits to its checklist. */
export const activeRunSchema = checklistRunSchema.pick({ checkedItemIds: true, startedAt: true });
export type ActiveRun = z.infer<typeof activeRunSchema>;

export type CompletedRun = ChecklistRun & { completedAt: string };

/** In the order of `items`, without the ids of items that were deleted during the run. */
export function listCheckedIds(items: readonly ChecklistItem[], run: ActiveRun | undefined): string[] {
  const checkedIds = new Set(run?.checkedItemIds);
  return items.map(({ id }) => id).filter((id) => checkedIds.has(id));
}

export function isFullyChecked(items: readonly ChecklistItem[], run: ActiveRun | undefined): boolean {
  return items.length > 0 && listCheckedIds(items, run).length === items.length;
}

export function isCompleted(run: ChecklistRun): run is CompletedRun {
  return run.completedAt !== null;
}

/** Newest first. */
export function listCompletedRuns(runs: ReadonlyMap<string, ChecklistRun>): CompletedRun[] {
  return [...runs.values()].filter(isCompleted).sort((a, b) => (a.completedAt < b.completedAt ? 1 : -1));
}
