import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { listCheckedIds } from "@/domain/checklists/checklist-runs";
import { t } from "@/i18n";

/** Such as "4 of 12 checked", or null without a run in progress. */
export function useProgressText({ id, items }: ChecklistTemplate): string | null {
  const run = useStore(useStores().activeChecklistRuns, (runs) => runs.get(id));
  const checkedCount = listCheckedIds(items, run).length;
  return checkedCount === 0 ? null : t("checklists.progress", { checkedCount, itemCount: items.length });
}
