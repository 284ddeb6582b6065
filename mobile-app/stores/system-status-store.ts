import { createStore } from "zustand/vanilla";
import { createEmitter } from "@/domain/emitter";
import type { Ports } from "@/domain/ports/ports";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { ReadableStore } from "@/stores/readable-store";

export interface SystemStatus {
  isOnline: boolean;
  isForeground: boolean;
}

export interface SystemStatusStore extends ReadableStore<SystemStatus> {
  onForeground(listener: Listener<void>): Unsubscribe;
  onOnline(listener: Listener<void>): Unsubscribe;
}

export function createSystemStatusStore({
  network,
  foreground,
}: Pick<Ports, "network" | "foreground">): SystemStatusStore {
  const store = createStore<SystemStatus>(() => ({ isOnline: true, isForeground: true }));
  const foregroundEvents = createEmitter();
  const onlineEvents = createEmitter();

  store.subscribe((status, previous) => {
    if (status.isForeground && !previous.isForeground) foregroundEvents.emit();
    if (status.isOnline && !previous.isOnline) onlineEvents.emit();
  });
  network.watch((isOnline) => store.setState({ isOnline }));
  foreground.watch((isForeground) => store.setState({ isForeground }));

  return { ...store, onForeground: foregroundEvents.subscribe, onOnline: onlineEvents.subscribe };
}
