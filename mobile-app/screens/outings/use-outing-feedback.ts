import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useStores } from "@/composition/app-context";
import { playAlarmHaptic, useSnackbar } from "@/design-system";

/** Vibrates for each warning, and shows it over any screen that covers the calling one. */
export function useOutingFeedback(): void {
  const navigation = useNavigation();
  const { outingAlerts } = useStores();
  const showMessage = useSnackbar();
  useEffect(
    () =>
      outingAlerts.onForegroundAlert(({ title }) => {
        playAlarmHaptic();
        if (navigation.isFocused()) AccessibilityInfo.announceForAccessibility(title);
        else showMessage(title);
      }),
    [outingAlerts, navigation, showMessage],
  );
}
