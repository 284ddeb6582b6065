import { findOutboardModel } from "@leeway/contract/catalog";
import type { Outing } from "@leeway/contract/outings";
import { createStore } from "zustand/vanilla";
import type { OutingContext } from "@/domain/outing/active-outing";
import type { PairingStore } from "@/stores/outboard/pairing-store";
import type { BoatCurveStore } from "@/stores/outings/boat-curve-store";
import type { LogbookStore } from "@/stores/outings/logbook-store";
import type { ReadableStore } from "@/stores/readable-store";

interface Dependencies {
  pairings: PairingStore;
  logbook: LogbookStore;
  boatCurves: BoatCurveStore;
}

/** What the recorder knows about the active outboard; null without one. Derived here, not on each frame. */
export function createOutingContextStore(
  createId: () => string,
  { pairings, logbook, boatCurves }: Dependencies,
): ReadableStore<OutingContext | null> {
  const store = createStore<OutingContext | null>(() => null);

  function findLastOuting(productId: string): Outing | null {
    let last: Outing | null = null;
    for (const outing of logbook.getState().values()) {
      if (outing.productId === productId && (!last || outing.startedAt > last.startedAt)) last = outing;
    }
    return last;
  }

  function buildContext(): OutingContext | null {
    const outboard = pairings.getState().activeOutboard;
    const modelTable = outboard && findOutboardModel(outboard.model)?.table;
    if (!outboard || !modelTable) return null;
    return {
      createId,
      modelTable,
      productId: outboard.id,
      model: outboard.model,
      batteryCapacityKWh: outboard.batteryCapacityKWh,
      speedPowerModel: boatCurves.getState().get(outboard.id)?.fit?.model ?? null,
      lastOuting: findLastOuting(outboard.id),
    };
  }

  for (const source of [pairings, logbook, boatCurves])
    source.subscribe(() => store.setState(buildContext(), true));
  return store;
}
