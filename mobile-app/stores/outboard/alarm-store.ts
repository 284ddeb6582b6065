import { createStore } from "zustand/vanilla";
import {
  type AlarmEvent,
  alarmEventSchema,
  listActiveEvents,
  listClearedEvents,
  needsAttention,
} from "@/domain/alarms/alarm-events";
import type { Ports } from "@/domain/ports/ports";
import { getAlarmWording } from "@/i18n/alarm-wording";
import type { ConnectionStore, ReceivedSample } from "@/stores/outboard/connection-store";
import type { PairingStore } from "@/stores/outboard/pairing-store";
import type { ProductStore } from "@/stores/product-store";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { SystemStatusStore } from "@/stores/system-status-store";

/** Per outboard. */
const MAX_HISTORY_LENGTH = 500;

export interface AlarmState {
  active: readonly AlarmEvent[];
  history: readonly AlarmEvent[];
}

/** The active outboard's alarms. */
export interface AlarmStore extends ReadableStore<AlarmState> {
  acknowledge(eventId: string): void;
}

interface Dependencies {
  userStorage: StorageScope;
  products: ProductStore;
  pairings: PairingStore;
  connection: ConnectionStore;
  systemStatus: SystemStatusStore;
}

export function createAlarmStore(
  { notifier, createId }: Pick<Ports, "notifier" | "createId">,
  { userStorage, products, pairings, connection, systemStatus }: Dependencies,
): AlarmStore {
  const events = userStorage.createCollection("alarm-events", alarmEventSchema);
  const store = createStore<AlarmState>(() => ({ active: [], history: [] }));

  function deriveState(): void {
    const activeId = pairings.getState().activeOutboard?.id;
    const ownEvents = [...events.getState().values()].filter((event) => event.productId === activeId);
    store.setState({ active: listActiveEvents(ownEvents), history: listClearedEvents(ownEvents) });
  }

  function notifyInBackground(): void {
    if (systemStatus.getState().isForeground) return;
    for (const event of store.getState().active) {
      if (!needsAttention(event) || event.isNotified) continue;
      events.put(event.id, { ...event, isNotified: true });
      const { title, explanation } = getAlarmWording(event.code);
      void notifier.notify({ title, body: explanation });
    }
  }

  // Only a frame with a valid alarm list clears an alarm; a disconnection or a restart does not.
  function applyAlarmCodes({ productId, sample: { alarmCodes }, receivedAtMs }: ReceivedSample): void {
    if (!alarmCodes) return;
    const { active } = store.getState();
    const clearedEvents = active.filter((event) => !alarmCodes.includes(event.code));
    const raisedCodes = alarmCodes.filter((code) => !active.some((event) => event.code === code));
    if (clearedEvents.length === 0 && raisedCodes.length === 0) return;

    const timestamp = new Date(receivedAtMs).toISOString();
    for (const event of clearedEvents) events.put(event.id, { ...event, clearedAt: timestamp });
    for (const code of new Set(raisedCodes)) {
      const id = createId();
      events.put(id, {
        id,
        productId,
        code,
        raisedAt: timestamp,
        clearedAt: null,
        isAcknowledged: false,
        isNotified: false,
      });
    }
    for (const event of store.getState().history.slice(MAX_HISTORY_LENGTH)) events.remove(event.id);
    notifyInBackground();
  }

  events.subscribe(deriveState);
  pairings.subscribe(deriveState);
  products.onDeletion((isDeleted) => events.removeWhere((event) => isDeleted(event.productId)));
  connection.onSample(applyAlarmCodes);
  systemStatus.subscribe(notifyInBackground);

  return {
    ...store,
    acknowledge(eventId) {
      const event = events.getState().get(eventId);
      if (event && !event.isAcknowledged) events.put(eventId, { ...event, isAcknowledged: true });
    },
  };
}
