import type { Position } from "@/domain/geo/position";
import type { NotificationText } from "@/domain/ports/notifier";
import type { PermissionStatus } from "@/domain/ports/permission";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";

/** `positions` is empty when the phone reports a failed fix. */
export type BackgroundPositionHandler = (positions: Position[]) => Promise<void>;

export interface LocationService {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Foreground only, about once a second. Needs the permission; `onError` reports a watch that failed. */
  watchPosition(onPosition: Listener<Position>, onError: Listener<Error>): Unsubscribe;
  /** Null without the permission, with location services off, or when no fix arrives in time. */
  getCurrentPosition(): Promise<Position | null>;
  /** Asks for the foreground permission first. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Call in the foreground. Android shows `notification` for as long as tracking runs. */
  startBackgroundTracking(notification: NotificationText): Promise<void>;
  /** Does nothing when tracking is not running. */
  stopBackgroundTracking(): Promise<void>;
  /** Tracking outlives the process, so this can be true at launch. */
  isBackgroundTrackingRunning(): Promise<boolean>;
  /** Call once, at module scope. The task awaits `handler`, and also runs while the app is in the foreground. */
  setBackgroundHandler(handler: BackgroundPositionHandler): void;
}
