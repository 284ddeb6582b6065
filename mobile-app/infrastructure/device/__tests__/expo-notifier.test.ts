import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createExpoNotifier } from "@/infrastructure/device/expo-notifier";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const library = jest.mocked(Notifications);
const ALARM = { title: "Motor is too hot", body: "Slow to idle." };

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expectedStatus) => {
  library.getPermissionsAsync.mockResolvedValue(response as never);

  expect(await createExpoNotifier().getPermission()).toBe(expectedStatus);
});

it("has created Android's vibrating channel by the time it asks for the permission", async () => {
  let channelsAtRequest: unknown[] = [];
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtRequest = library.setNotificationChannelAsync.mock.calls.map(([, channel]) => channel);
    return { granted: true } as never;
  });

  await createExpoNotifier().requestPermission("Alarms");

  const channel = { name: "Alarms", importance: Notifications.AndroidImportance.HIGH, enableVibrate: true };
  expect(channelsAtRequest).toMatchObject(Platform.OS === "android" ? [channel] : []);
});

it("notifies at once with the platform's immediate trigger", async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: true } as never);

  await createExpoNotifier().notify(ALARM);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: expect.objectContaining(ALARM),
    trigger: Platform.OS === "android" ? { channelId: "alerts" } : null,
  });
});

it("does not notify without the permission", async () => {
  library.getPermissionsAsync.mockResolvedValue({ granted: false } as never);

  await createExpoNotifier().notify(ALARM);

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});
