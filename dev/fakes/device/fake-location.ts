import type { Coordinate } from "@leeway/contract/fields";
import { createEmitter } from "@/domain/emitter";
import type { Position } from "@/domain/geo/position";
import type { BackgroundPositionHandler, LocationService } from "@/domain/ports/location-service";
import type { FakePermission } from "./fake-permission";

export interface FakeLocation {
  service: LocationService;
  /**
   * Becomes the current position, and goes to the watchers and, while tracking runs, to the background handler.
   * Resolves when that handler has finished. The default timestamp is now.
   */
  emitPosition(position: Coordinate & Partial<Position>): Promise<void>;
  /** In the background, watchers receive nothing and tracking cannot start. */
  setInBackground(isInBackground: boolean): void;
  isTracking(): boolean;
  getWatcherCount(): number;
}

export function createFakeLocation(foreground: FakePermission, background: FakePermission): FakeLocation {
  const positions = createEmitter<Position>();
  let currentPosition: Position | null = null;
  let backgroundHandler: BackgroundPositionHandler | undefined;
  let isTracking = false;
  let isInBackground = false;
  const isPermitted = (): boolean => foreground.getStatus() === "granted";

  const service: LocationService = {
    getPermission: async () => foreground.getStatus(),
    requestPermission: foreground.request,
    watchPosition(onPosition, onError) {
      if (isPermitted()) return positions.subscribe(onPosition);
      Promise.resolve(new Error("watchPosition needs the location permission.")).then(onError);
      return () => {};
    },
    getCurrentPosition: async () => (isPermitted() ? currentPosition : null),
    async requestBackgroundPermission() {
      const status = await foreground.request();
      return status === "granted" ? background.request() : status;
    },
    async startBackgroundTracking() {
      if (!isPermitted()) throw new Error("startBackgroundTracking needs the location permission.");
      if (isInBackground) throw new Error("startBackgroundTracking was called in the background.");
      isTracking = true;
    },
    async stopBackgroundTracking() {
      isTracking = false;
    },
    isBackgroundTrackingRunning: async () => isTracking,
    setBackgroundHandler(handler) {
      backgroundHandler = handler;
    },
  };

  return {
    service,
    async emitPosition(position) {
      const fix = { timestampMs: Date.now(), accuracyM: 5, speedKmh: null, courseDeg: null, ...position };
      currentPosition = fix;
      if (!isPermitted()) return;
      if (!isInBackground) positions.emit(fix);
      if (isTracking) await backgroundHandler?.([fix]);
    },
    setInBackground(value) {
      isInBackground = value;
    },
    isTracking: () => isTracking,
    getWatcherCount: positions.getListenerCount,
  };
}
