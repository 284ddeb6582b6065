import * as Location from "expo-location";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { createExpoLocationService } from "@/infrastructure/location/expo-location-service";

jest.mock("expo-location");
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

const library = jest.mocked(Location);
const service = createExpoLocationService();
const POSITION = { lat: 47.6, lon: 9.4, timestampMs: 1_000, accuracyM: 4, speedKmh: 18, courseDeg: 270 };

function buildLocation(overrides = {}) {
  const coords = { latitude: 47.6, longitude: 9.4, accuracy: 4, speed: 5, heading: 270, ...overrides };
  return { timestamp: 1_000, coords } as Location.LocationObject;
}

function runTask(body: object) {
  const [, executor] = jest.mocked(TaskManager.defineTask).mock.calls[0];
  return executor(body as TaskManager.TaskManagerTaskBody);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

describe("watchPosition", () => {
  function watchLocation(location: Location.LocationObject) {
    const onPosition = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    service.watchPosition(onPosition, jest.fn());
    library.watchPositionAsync.mock.calls[0][1](location);
    return onPosition.mock.calls[0][0];
  }

  it("converts speed to km/h", () => {
    expect(watchLocation(buildLocation())).toEqual(POSITION);
  });

  it("turns the platform's value for an unknown speed and course into null", () => {
    const unknownValue = Platform.OS === "ios" ? -1 : 0;

    const position = watchLocation(buildLocation({ speed: unknownValue, heading: unknownValue }));

    expect(position).toMatchObject({ speedKmh: null, courseDeg: null });
  });

  it("removes a watch that was unsubscribed before it had started", async () => {
    const remove = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove });

    service.watchPosition(jest.fn(), jest.fn())();
    await jest.runAllTimersAsync();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it("does not open Android's dialog for location settings", () => {
    watchLocation(buildLocation());

    expect(library.watchPositionAsync.mock.calls[0][0]).toMatchObject({ mayShowUserSettingsDialog: false });
  });

  it("reports that location services are off", async () => {
    const onError = jest.fn();
    library.watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    service.watchPosition(jest.fn(), onError);
    await jest.runAllTimersAsync();

    expect(onError).toHaveBeenCalledWith(new Error("Location services are off."));
  });

  it("reports a watch that could not start", async () => {
    const onError = jest.fn();
    library.watchPositionAsync.mockRejectedValue(new Error("Location services are disabled"));

    service.watchPosition(jest.fn(), onError);
    await jest.runAllTimersAsync();

    expect(onError).toHaveBeenCalledWith(new Error("Location services are disabled"));
  });
});

describe("getCurrentPosition", () => {
  it("uses a recent fix without waiting for a new one", async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(buildLocation());
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    expect(await service.getCurrentPosition()).toEqual(POSITION);
  });

  it("is null without the permission", async () => {
    library.getLastKnownPositionAsync.mockRejectedValue(new Error("Not authorized"));

    expect(await service.getCurrentPosition()).toBeNull();
  });

  it("is null after 15 s without a fix", async () => {
    library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = service.getCurrentPosition();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await position).toBeNull();
  });
});

describe("background tracking", () => {
  it("does not ask for the background permission when the foreground one is denied", async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue({
      granted: false,
      status: "denied",
    } as never);

    expect(await service.requestBackgroundPermission()).toBe("denied");
    expect(library.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("starts the defined task as a foreground service that never pauses", async () => {
    service.setBackgroundHandler(jest.fn());

    await service.startBackgroundTracking({ title: "Tracking", body: "Recording your route" });

    expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
      jest.mocked(TaskManager.defineTask).mock.calls[0][0],
      expect.objectContaining({
        pausesUpdatesAutomatically: false,
        foregroundService: { notificationTitle: "Tracking", notificationBody: "Recording your route" },
      }),
    );
  });

  it("does not stop a task that is not running", async () => {
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

    await service.stopBackgroundTracking();

    expect(library.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  });

  it("keeps the task alive until the handler has processed its positions", async () => {
    const events: unknown[] = [];
    service.setBackgroundHandler(async (positions) => {
      await new Promise((resolve) => setTimeout(resolve, 100));
      events.push(positions);
    });

    runTask({ data: { locations: [buildLocation()] }, error: null }).then(() => events.push("finished"));
    await jest.runAllTimersAsync();

    expect(events).toEqual([[POSITION], "finished"]);
  });

  it("wakes the handler with no positions after a failed fix", async () => {
    const handler = jest.fn();
    service.setBackgroundHandler(handler);

    await runTask({ data: null, error: { code: 0, message: "kCLErrorDomain" } });

    expect(handler).toHaveBeenCalledWith([]);
  });
});
