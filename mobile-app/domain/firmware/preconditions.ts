/** For the outboard's battery and the phone's. */
export const MIN_BATTERY_PCT = 30;

export const PRECONDITION_NAMES = ["connection", "outboardBattery", "throttle", "phoneBattery"] as const;
export type PreconditionName = (typeof PRECONDITION_NAMES)[number];

/** Null is an unknown value, which does not pass. */
export interface UpdateConditions {
  isConnected: boolean;
  socPct: number | null;
  throttlePct: number | null;
  phoneBatteryPct: number | null;
}

export interface Precondition {
  name: PreconditionName;
  status: "met" | "unmet" | "unknown";
  valuePct: number | null;
}

function checkValue(
  name: PreconditionName,
  valuePct: number | null,
  isMet: (valuePct: number) => boolean,
): Precondition {
  if (valuePct === null) return { name, valuePct, status: "unknown" };
  return { name, valuePct, status: isMet(valuePct) ? "met" : "unmet" };
}

function isCharged(levelPct: number): boolean {
  return levelPct >= MIN_BATTERY_PCT;
}

/** Without a connection, the outboard's readings are outdated and count as unknown. */
export function checkPreconditions({
  isConnected,
  socPct,
  throttlePct,
  phoneBatteryPct,
}: UpdateConditions): Precondition[] {
  return [
    { name: "connection", valuePct: null, status: isConnected ? "met" : "unmet" },
    checkValue("outboardBattery", isConnected ? socPct : null, isCharged),
    checkValue("throttle", isConnected ? throttlePct : null, (valuePct) => valuePct === 0),
    checkValue("phoneBattery", phoneBatteryPct, isCharged),
  ];
}
