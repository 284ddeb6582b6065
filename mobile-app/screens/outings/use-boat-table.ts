import type { ModelTableRow } from "@leeway/contract/catalog";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";

/** The model table with the boat's own speeds; null until the fit exists. */
export function useBoatTable(productId: string | null | undefined): ModelTableRow[] | null {
  return useStore(useStores().boatCurves, (curves) =>
    productId ? (curves.get(productId)?.fit?.table ?? null) : null,
  );
}
