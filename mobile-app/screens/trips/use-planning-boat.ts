import type { ModelTableRow } from "@leeway/contract/catalog";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { getPlanningBoat, type PlanningBoat } from "@/domain/trips/planning-boat";
import { useBoatTable } from "@/screens/outings/use-boat-table";
import { listOutboards } from "@/stores/product-store";

export interface PlanningBoatWithTable extends PlanningBoat {
  /** The boat's own figures if the user chose them, else the model's. */
  table: readonly ModelTableRow[];
  hasBoatFigures: boolean;
}

export function usePlanningBoat(): PlanningBoatWithTable {
  const { products, pairings, mapSettings } = useStores();
  const { modelName, usesBoatFigures } = useStore(mapSettings);
  const activeOutboard = useStore(pairings, (state) => state.activeOutboard);
  const boat = getPlanningBoat(listOutboards(useStore(products)), activeOutboard, modelName);
  const boatTable = useBoatTable(boat.outboard?.id);
  return {
    ...boat,
    table: usesBoatFigures && boatTable ? boatTable : boat.model.table,
    hasBoatFigures: boatTable !== null,
  };
}
