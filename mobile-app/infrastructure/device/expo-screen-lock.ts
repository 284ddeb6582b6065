import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { ScreenLock } from "@/domain/ports/screen-lock";

export function createExpoScreenLock(): ScreenLock {
  return {
    keepAwake(tag) {
      activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
      return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    },
  };
}

/** Android rejects both calls when there is no activity, and so no screen to keep on. */
function ignoreMissingActivity(): void {}
