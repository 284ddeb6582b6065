import type { Listener, Unsubscribe } from "@/domain/ports/subscription";

export interface Heading {
  /** Clockwise from magnetic north, from 0 up to but excluding 360. */
  magneticDeg: number;
  /** False when the compass needs calibration. It can flap, so debounce a prompt. */
  isAccurate: boolean;
}

export interface HeadingSensor {
  /** Foreground only; works without the location permission. `onUnavailable` reports a phone without a compass. */
  watchHeading(onHeading: Listener<Heading>, onUnavailable: Listener<void>): Unsubscribe;
}
