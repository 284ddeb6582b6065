import { createStore } from "zustand/vanilla";
import { createEmitter } from "@/domain/emitter";
import type { Position } from "@/domain/geo/position";
import type { LocationService } from "@/domain/ports/location-service";
import type { PermissionStatus } from "@/domain/ports/permission";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { ReadableStore } from "@/stores/readable-store";
import type { SystemStatusStore } from "@/stores/system-status-store";

export interface LocationState {
  permission: PermissionStatus;
  /** The newest fix, which can be old: check its `timestampMs`. */
  position: Position | null;
  /** The phone cannot provide a position, as with location services off. */
  isUnavailable: boolean;
}

export interface LocationStore extends ReadableStore<LocationState> {
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<PermissionStatus>;
  /** The GPS runs while anyone holds a watch, the permission is granted and the app is in the foreground. */
  watch(): Unsubscribe;
  /** Adds a fix from outside the foreground watch. */
  addPosition(position: Position): void;
  onPosition(listener: Listener<Position>): Unsubscribe;
}

export function createLocationStore(
  location: LocationService,
  systemStatus: SystemStatusStore,
): LocationStore {
  const store = createStore<LocationState>(() => ({
    permission: "undetermined",
    position: null,
    isUnavailable: false,
  }));
  const positions = createEmitter<Position>();
  let watcherCount = 0;
  let stopWatch: Unsubscribe | undefined;

  function addPosition(position: Position): void {
    store.setState({ position, isUnavailable: false });
    positions.emit(position);
  }

  function updateWatch(): void {
    if (
      watcherCount > 0 &&
      store.getState().permission === "granted" &&
      systemStatus.getState().isForeground
    ) {
      stopWatch ??= location.watchPosition(addPosition, () => store.setState({ isUnavailable: true }));
    } else {
      stopWatch?.();
      stopWatch = undefined;
    }
  }

  function setPermission(permission: PermissionStatus): PermissionStatus {
    store.setState(permission === "granted" ? { permission } : { permission, position: null });
    updateWatch();
    return permission;
  }

  async function refreshPermission(): Promise<void> {
    setPermission(await location.getPermission());
  }

  systemStatus.subscribe(updateWatch);
  // The user may have changed the permission in the phone's settings.
  systemStatus.onForeground(refreshPermission);

  return {
    ...store,
    addPosition,
    refreshPermission,
    onPosition: positions.subscribe,
    requestPermission: async () => setPermission(await location.requestPermission()),
    watch() {
      watcherCount += 1;
      updateWatch();
      return () => {
        watcherCount -= 1;
        updateWatch();
      };
    },
  };
}
