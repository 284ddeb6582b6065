import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from "expo-haptics";

/** For a tick or a confirmation. */
export function playLightHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function playAlarmHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Error);
}
