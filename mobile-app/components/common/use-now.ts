import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

/** The current time in ms, updated every `intervalMs` while the screen is in view. */
export function useNow(intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const updateTime = (): void => setNowMs(Date.now());
      updateTime();
      const timer = setInterval(updateTime, intervalMs);
      return () => clearInterval(timer);
    }, [intervalMs]),
  );
  return nowMs;
}
