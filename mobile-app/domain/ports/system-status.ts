import type { UnitSystem } from "@leeway/contract/account";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";

export interface NetworkMonitor {
  /** Reports the current state, then every change. A connection does not prove that the API is reachable. */
  watch(listener: Listener<boolean>): Unsubscribe;
}

export interface ForegroundMonitor {
  /** Reports whether the app is in the foreground now, then every change. */
  watch(listener: Listener<boolean>): Unsubscribe;
}

export interface RegionSettings {
  units: UnitSystem;
  uses24HourClock: boolean;
}
