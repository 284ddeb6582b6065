import type { PermissionStatus } from "@/domain/ports/permission";

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  /** Call also when already granted: it creates the Android channel, which the settings list as `channelName`. */
  requestPermission(channelName: string): Promise<PermissionStatus>;
  /** Shows a local notification with sound and vibration at once. Does nothing without the permission. */
  notify(notification: NotificationText): Promise<void>;
}
