import type { TelemetrySample } from "@/domain/telemetry/sample";

/**
 * Returns a predicate that is false for a copy of the previous sample. Times are never ordered, so a
 * clock reset blocks nothing. Without a time, equal samples are steady readings and all pass.
 */
export function createRepeatFilter(): (bleId: string, sample: TelemetrySample) => boolean {
  let previous: { bleId: string; sample: TelemetrySample } | null = null;
  return (bleId, sample) => {
    const current = { bleId, sample };
    const hasSameTime =
      sample.moduleTimeS !== undefined && sample.moduleTimeS === previous?.sample.moduleTimeS;
    const isRepeat = hasSameTime && JSON.stringify(current) === JSON.stringify(previous);
    previous = current;
    return !isRepeat;
  };
}
