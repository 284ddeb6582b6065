import { findOutboardModel } from "@leeway/contract/catalog";
import type { Product } from "@leeway/contract/products";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { applySample, createTelemetryState, type TelemetryState } from "@/domain/telemetry/telemetry-state";
import type { ConnectionStore } from "@/stores/outboard/connection-store";
import type { PairingStore } from "@/stores/outboard/pairing-store";
import type { ProductStore } from "@/stores/product-store";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";

const SAVE_INTERVAL_MS = 30_000;

const readingSchema = z.number().nullable();

const lastReadingSchema = z.object({
  socPct: readingSchema,
  packKWhRemaining: readingSchema,
  engineHours: readingSchema,
  receivedAtMs: z.number(),
});
export type LastReading = z.infer<typeof lastReadingSchema>;

/** The active outboard's telemetry. It is live only while the connection's status is "connected". */
export interface TelemetryStore extends ReadableStore<TelemetryState> {
  /** By product id. These survive a restart. */
  lastReadings: ReadableStore<ReadonlyMap<string, LastReading>>;
}

interface Dependencies {
  userStorage: StorageScope;
  products: ProductStore;
  pairings: PairingStore;
  connection: ConnectionStore;
}

export function createTelemetryStore({
  userStorage,
  products,
  pairings,
  connection,
}: Dependencies): TelemetryStore {
  const store = createStore<TelemetryState>(() => createTelemetryState([]));
  const lastReadings = userStorage.createCollection("last-readings", lastReadingSchema);

  function saveLastReading(productId: string): void {
    const { readings, receivedAtMs } = store.getState();
    const { socPct, packKWhRemaining, engineHours } = readings;
    if (receivedAtMs !== null)
      lastReadings.put(productId, { socPct, packKWhRemaining, engineHours, receivedAtMs });
  }

  function resetTelemetry(outboard: Product | null): void {
    const state = createTelemetryState((outboard && findOutboardModel(outboard.model)?.table) ?? []);
    const lastReading = outboard && lastReadings.getState().get(outboard.id);
    const { receivedAtMs = null, ...readings } = lastReading ?? {};
    store.setState({ ...state, receivedAtMs, readings: { ...state.readings, ...readings } }, true);
  }

  pairings.subscribe(({ activeOutboard }, previous) => {
    if (activeOutboard?.id !== previous.activeOutboard?.id) resetTelemetry(activeOutboard);
  });
  userStorage.subscribe(() => resetTelemetry(pairings.getState().activeOutboard));
  products.onDeletion((isDeleted) => lastReadings.removeWhere((_, productId) => isDeleted(productId)));
  connection.onSample(({ productId, sample, receivedAtMs }) => {
    store.setState(applySample(store.getState(), sample, receivedAtMs), true);
    const savedAtMs = lastReadings.getState().get(productId)?.receivedAtMs ?? 0;
    if (Math.abs(receivedAtMs - savedAtMs) >= SAVE_INTERVAL_MS) saveLastReading(productId);
  });
  connection.subscribe(({ status }) => {
    const { activeOutboard } = pairings.getState();
    if (status === "retrying" && activeOutboard) saveLastReading(activeOutboard.id);
  });

  return { ...store, lastReadings };
}
