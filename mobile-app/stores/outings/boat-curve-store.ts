import { findOutboardModel, type ModelTableRow } from "@leeway/contract/catalog";
import type { Outing } from "@leeway/contract/outings";
import type { Product } from "@leeway/contract/products";
import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import { fitSpeedPowerModel, selectCurveOutings } from "@/domain/return/fit-speed-power-model";
import { convertToModelTable, type SpeedPowerModel } from "@/domain/return/speed-power-model";
import type { LogbookStore } from "@/stores/outings/logbook-store";
import { listOutboards, type ProductStore } from "@/stores/product-store";
import type { ReadableStore } from "@/stores/readable-store";

export interface BoatCurve {
  /** The outboard's outings since the last reset. */
  outings: readonly Outing[];
  /** Null while the app is still learning the boat. */
  fit: { model: SpeedPowerModel; table: ModelTableRow[] } | null;
}

/** By product id. A curve keeps its identity until its outings change. */
export interface BoatCurveStore extends ReadableStore<ReadonlyMap<string, BoatCurve>> {
  reset(productId: string): void;
}

export function createBoatCurveStore(products: ProductStore, logbook: LogbookStore): BoatCurveStore {
  const store = createStore<ReadonlyMap<string, BoatCurve>>(() => new Map());

  function deriveCurve(outboard: Product): BoatCurve {
    const outings = selectCurveOutings([...logbook.getState().values()], outboard);
    const previous = store.getState().get(outboard.id);
    if (previous && shallow(previous.outings, outings)) return previous;
    const table = findOutboardModel(outboard.model)?.table;
    const model = table && fitSpeedPowerModel(outings, table);
    return { outings, fit: model ? { model, table: convertToModelTable(model) } : null };
  }

  function deriveState(): void {
    const outboards = listOutboards(products.getState());
    store.setState(new Map(outboards.map((outboard) => [outboard.id, deriveCurve(outboard)])), true);
  }

  products.subscribe(deriveState);
  logbook.subscribe(deriveState);

  return {
    ...store,
    reset: (productId) => products.update(productId, { curveResetAt: new Date().toISOString() }),
  };
}
