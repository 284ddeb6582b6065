import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { Notifier } from "@/domain/ports/notifier";

/** Android fixes a channel's importance and vibration at creation: a change to them needs a new id. */
const CHANNEL_ID = "alerts";
const VIBRATION_PATTERN_MS = [0, 600, 250, 600, 250, 600];

export function createExpoNotifier(): Notifier {
  // Without a handler, a notification raised in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermission() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return "granted";
      // Android 13 reports the status `denied` before the first request.
      return canAskAgain ? "undetermined" : "denied";
    },
    async requestPermission(channelName) {
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
          enableVibrate: true,
          vibrationPattern: VIBRATION_PATTERN_MS,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? "granted" : "denied";
    },
    async notify({ title, body }) {
      if (!(await Notifications.getPermissionsAsync()).granted) return;
      await Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, priority: Notifications.AndroidNotificationPriority.HIGH },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      });
    },
  };
}
