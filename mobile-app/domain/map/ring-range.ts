import type { RangeEstimate } from "../telemetry/telemetry-state";

const MAX_LIVE_AGE_MS = 60_000;

export interface RingRange {
  source: "live" | "old" | "planned";
  radiusKm: number;
}

interface RingRangeInputs {
  estimate: Pick<RangeEstimate, "rangeKm" | "rangeUpdatedAtMs">;
  planningRangeKm: number;
  /** The user has set a speed or a battery level, which then outranks an old estimate. */
  hasPlanningInput: boolean;
  isRoundTrip: boolean;
  nowMs: number;
}

export function getRingRange(inputs: RingRangeInputs): RingRange {
  const { rangeKm, rangeUpdatedAtMs } = inputs.estimate;
  const ratio = inputs.isRoundTrip ? 0.5 : 1;
  if (rangeKm !== null && rangeUpdatedAtMs !== null) {
    const radiusKm = rangeKm * ratio;
    if (inputs.nowMs - rangeUpdatedAtMs <= MAX_LIVE_AGE_MS) return { source: "live", radiusKm };
    if (!inputs.hasPlanningInput) return { source: "old", radiusKm };
  }
  return { source: "planned", radiusKm: inputs.planningRangeKm * ratio };
}
