import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useId } from "react";
import { useServices } from "@/composition/app-context";

/** Keeps the display on while `isEnabled` and the calling screen is in view. */
export function useKeepAwake(isEnabled: boolean): void {
  const { screenLock } = useServices();
  const tag = useId();
  useFocusEffect(
    useCallback(() => (isEnabled ? screenLock.keepAwake(tag) : undefined), [isEnabled, screenLock, tag]),
  );
}
