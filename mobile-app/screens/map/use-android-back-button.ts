import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** While `isEnabled` and the screen is in view, the back button calls `onPress` in place of navigating. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android" || !isEnabled) return;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [isEnabled, onPress]),
  );
}
