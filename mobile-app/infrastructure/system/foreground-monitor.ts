import { AppState } from "react-native";
import type { ForegroundMonitor } from "@/domain/ports/system-status";

export function createForegroundMonitor(): ForegroundMonitor {
  return {
    watch(listener) {
      // iOS is "inactive" under a system prompt, when the app is still visible and running.
      listener(AppState.currentState !== "background");
      const subscription = AppState.addEventListener("change", (state) => listener(state !== "background"));
      return () => subscription.remove();
    },
  };
}
