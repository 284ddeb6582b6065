import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import type { Position } from "@/domain/geo/position";
import type { LocationService } from "@/domain/ports/location-service";
import type { Listener } from "@/domain/ports/subscription";
import { KMH_PER_METER_PER_SECOND } from "@/domain/units/conversions";
import { type NativeSubscription, subscribeWhenReady } from "@/infrastructure/location/subscribe-when-ready";

const TRACKING_TASK_NAME = "track-position";
const MAX_CACHED_POSITION_AGE_MS = 60_000;
const CURRENT_POSITION_TIMEOUT_MS = 15_000;

/**
 * Android's dialog for location settings sends the app to the background. The return to the foreground restarts the
 * watch, which would show a declined dialog again without end.
 */
const NO_SETTINGS_DIALOG = { mayShowUserSettingsDialog: false };

/** No distance filter, because a boat at rest must not look like a lost position. */
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.Highest, timeInterval: 1_000, distanceInterval: 0 };

export function createExpoLocationService(): LocationService {
  const isTrackingRunning = (): Promise<boolean> =>
    Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME);

  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    watchPosition: (onPosition, onError) => subscribeWhenReady(startPositionWatch, onPosition, onError),
    getCurrentPosition: () =>
      new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), CURRENT_POSITION_TIMEOUT_MS);
        readRecentPosition()
          .then(resolve, () => resolve(null))
          .finally(() => clearTimeout(timer));
      }),
    async requestBackgroundPermission() {
      const foreground = await Location.requestForegroundPermissionsAsync();
      return foreground.granted
        ? (await Location.requestBackgroundPermissionsAsync()).status
        : foreground.status;
    },
    startBackgroundTracking: ({ title, body }) =>
      Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
        ...UPDATE_OPTIONS,
        activityType: Location.ActivityType.OtherNavigation,
        // The native default is true, contrary to the documentation, and iOS does not resume after a pause.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: title, notificationBody: body },
      }),
    async stopBackgroundTracking() {
      if (await isTrackingRunning()) await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    },
    isBackgroundTrackingRunning: isTrackingRunning,
    setBackgroundHandler(handler) {
      TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
        TRACKING_TASK_NAME,
        async ({ data, error }) => {
          // A failed fix still wakes the handler, so that it can notice the lost position and check the battery.
          await handler(error ? [] : data.locations.map(convertToPosition));
        },
      );
    },
  };
}

async function startPositionWatch(
  onPosition: Listener<Position>,
  onError: Listener<Error>,
): Promise<NativeSubscription> {
  const subscription = await Location.watchPositionAsync(
    { ...UPDATE_OPTIONS, ...NO_SETTINGS_DIALOG },
    (location) => onPosition(convertToPosition(location)),
    (reason) => onError(new Error(reason)),
  );
  // With location services off, Android's watch is silent. It delivers positions once they are switched on.
  if (!(await Location.hasServicesEnabledAsync())) onError(new Error("Location services are off."));
  return subscription;
}

async function readRecentPosition(): Promise<Position> {
  const cached = await Location.getLastKnownPositionAsync({ maxAge: MAX_CACHED_POSITION_AGE_MS });
  // A lower accuracy relies on Wi-Fi and cell towers, which open water lacks.
  const options = { accuracy: Location.Accuracy.High, ...NO_SETTINGS_DIALOG };
  return convertToPosition(cached ?? (await Location.getCurrentPositionAsync(options)));
}

function convertToPosition({ coords, timestamp }: Location.LocationObject): Position {
  const speedMetersPerSecond = readMeasurement(coords.speed);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: readMeasurement(coords.accuracy),
    speedKmh: speedMetersPerSecond === null ? null : speedMetersPerSecond * KMH_PER_METER_PER_SECOND,
    courseDeg: readMeasurement(coords.heading),
  };
}

/** An unknown value is negative on iOS and 0 on Android. */
function readMeasurement(value: number | null): number | null {
  if (value === null || value < 0) return null;
  return Platform.OS === "android" && value === 0 ? null : value;
}
