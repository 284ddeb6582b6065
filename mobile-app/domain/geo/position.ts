import type { Coordinate } from "@leeway/contract/fields";

/** One fix from the phone. Optional values are null where the phone reports none. */
export interface Position extends Coordinate {
  timestampMs: number;
  accuracyM: number | null;
  speedKmh: number | null;
  courseDeg: number | null;
}
