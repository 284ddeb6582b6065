import { createStore } from "zustand/vanilla";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { ForegroundMonitor, NetworkMonitor } from "@/domain/ports/system-status";
import type { Fetch } from "@/infrastructure/api/http-api-client";

export interface FakeSystem {
  network: NetworkMonitor;
  foreground: ForegroundMonitor;
  /** Fails while offline. */
  fetch: Fetch;
  setOnline(isOnline: boolean): void;
  setForeground(isForeground: boolean): void;
  isOnline(): boolean;
}

function createFlag(): {
  get(): boolean;
  set(value: boolean): void;
  watch(listener: Listener<boolean>): Unsubscribe;
} {
  const store = createStore(() => true);
  return {
    get: store.getState,
    set: store.setState,
    watch(listener) {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}

/** The phone's network and app state. It starts online and in the foreground. */
export function createFakeSystem(fetch: Fetch): FakeSystem {
  const online = createFlag();
  const foreground = createFlag();
  return {
    network: online,
    foreground,
    setOnline: online.set,
    setForeground: foreground.set,
    isOnline: online.get,
    fetch: (url, init) =>
      online.get() ? fetch(url, init) : Promise.reject(new TypeError("the phone is offline")),
  };
}
