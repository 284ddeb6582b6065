/** Below this level, the rounding of the percentage makes the inferred capacity unreliable. */
const MIN_INFERENCE_SOC_PCT = 10;

interface BatteryReading {
  socPct: number | null;
  packKWhRemaining: number | null;
}

interface BatteryLevel {
  batteryPct: number;
  remainingKWh: number;
}

export type PlanningBattery = BatteryLevel &
  ({ source: "live" | "chosen" | "full" } | { source: "lastKnown"; receivedAtMs: number });

interface PlanningBatteryInputs {
  modelCapacityKWh: number;
  liveReading: BatteryReading | null;
  lastReading: (BatteryReading & { receivedAtMs: number }) | null;
  chosenPct: number | null;
}

/** A reading includes extra packs, which the model's own capacity does not. */
function inferCapacityKWh({ socPct, packKWhRemaining }: BatteryReading): number | null {
  return packKWhRemaining && socPct !== null && socPct >= MIN_INFERENCE_SOC_PCT
    ? (packKWhRemaining * 100) / socPct
    : null;
}

function getLevel({ socPct, packKWhRemaining }: BatteryReading, capacityKWh: number): BatteryLevel | null {
  if (packKWhRemaining !== null) {
    const batteryPct = socPct ?? Math.min((packKWhRemaining / capacityKWh) * 100, 100);
    return { batteryPct, remainingKWh: packKWhRemaining };
  }
  return socPct === null ? null : { batteryPct: socPct, remainingKWh: (capacityKWh * socPct) / 100 };
}

/** Live data, else the level that the user chose, else the last known one, else a full battery. */
export function getPlanningBattery({
  modelCapacityKWh,
  liveReading,
  lastReading,
  chosenPct,
}: PlanningBatteryInputs): PlanningBattery {
  const capacityKWh = (lastReading && inferCapacityKWh(lastReading)) ?? modelCapacityKWh;
  const liveLevel = liveReading && getLevel(liveReading, capacityKWh);
  if (liveLevel) return { source: "live", ...liveLevel };
  if (chosenPct !== null)
    return { source: "chosen", batteryPct: chosenPct, remainingKWh: (capacityKWh * chosenPct) / 100 };
  const lastLevel = lastReading && getLevel(lastReading, capacityKWh);
  if (lastLevel) return { source: "lastKnown", receivedAtMs: lastReading.receivedAtMs, ...lastLevel };
  return { source: "full", batteryPct: 100, remainingKWh: capacityKWh };
}
