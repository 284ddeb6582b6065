import { BleManager, type BleManagerOptions, State } from "react-native-ble-plx";
import { createEmitter } from "@/domain/emitter";
import { ModuleLinkError } from "@/domain/module/link-error";
import type { BluetoothState } from "@/domain/ports/module-link";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import { type BleActivity, hasPermissions } from "@/infrastructure/ble/ble-permissions";

/** `Unknown` and `Resetting` are transitional, and are followed by one of these. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: "ready",
  [State.PoweredOff]: "poweredOff",
  [State.Unauthorized]: "permissionDenied",
  [State.Unsupported]: "unsupported",
};

const RESTORATION_OPTIONS: BleManagerOptions = {
  restoreStateIdentifier: "leeway-module-link",
  // The library requires the callback. The connection that the app makes at launch takes over the peripheral.
  restoreStateFunction: () => {},
};

export interface BleAdapter {
  getState(activity: BleActivity): Promise<BluetoothState>;
  /** Rejects with the state as its reason unless the adapter is ready. */
  getReadyManager(activity: BleActivity): Promise<BleManager>;
  onStateChange(listener: Listener<BluetoothState>): Unsubscribe;
}

export function createBleAdapter(isModulePaired: () => boolean): BleAdapter {
  const stateChanges = createEmitter<BluetoothState>();
  let manager: BleManager | null = null;

  // Construction shows the iOS permission prompt, so it waits for the first use.
  function getManager(): BleManager {
    if (manager) return manager;
    manager = new BleManager(isModulePaired() ? RESTORATION_OPTIONS : {});
    manager.onStateChange((state) => {
      const settledState = SETTLED_STATES[state];
      if (settledState) stateChanges.emit(settledState);
    });
    return manager;
  }

  async function getState(activity: BleActivity): Promise<BluetoothState> {
    if (!(await hasPermissions(activity))) return "permissionDenied";
    return new Promise((resolve) => {
      const subscription = getManager().onStateChange((state) => {
        const settledState = SETTLED_STATES[state];
        if (!settledState) return;
        subscription.remove();
        resolve(settledState);
      }, true);
    });
  }

  return {
    getState,
    async getReadyManager(activity) {
      const state = await getState(activity);
      if (state !== "ready") throw new ModuleLinkError(state);
      return getManager();
    },
    onStateChange: stateChanges.subscribe,
  };
}
