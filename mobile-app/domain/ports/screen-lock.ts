import type { Unsubscribe } from "@/domain/ports/subscription";

export interface ScreenLock {
  /** The screen stays on while any `tag` is held. Each holder uses a tag of its own. */
  keepAwake(tag: string): Unsubscribe;
}
