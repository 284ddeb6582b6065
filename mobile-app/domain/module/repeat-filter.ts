import type { TelemetrySample } from "@/domain/telemetry/sample";

/**
 * Returns a predicate that is false for a copy of the previous sample. Times are never ordered, so a
 * clock reset blocks nothing. Without a time, equal samples are steady readings and all pass.
 */
export function createRepeatFilter(): (bleId: string, sample: TelemetrySample) => boolean {
  let previousKey: string | null = null;
  return (bleId, sample) => {
    const key = JSON.stringify([bleId, sample]);
    const isRepeat = sample.moduleTimeS !== undefined && key === previousKey;
    previousKey = key;
    return !isRepeat;
  };
}
