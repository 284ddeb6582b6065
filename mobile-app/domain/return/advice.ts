import * as z from "zod";
import type { SpeedOption, SpeedSearch } from "./consumption";

const TURN_SOON_MINUTES = 10;
const TURN_NOW_MINUTES = 2;
/** A warning is lowered only when it would stay lowered with this much less of the capacity... */
export const RECOVERY_MARGIN_RATIO = 0.02;
/** ...for this long. */
const RECOVERY_DURATION_MS = 30_000;

/** From the least to the most urgent. */
const ESCALATION_ORDER = ["enough", "turn-soon", "turn-now", "change-speed", "not-enough"] as const;
export type AdviceLevel = (typeof ESCALATION_ORDER)[number];

export type Advice =
  /** `minutesUntilTurn` is null once the boat is heading back. */
  | { kind: "enough"; minutesUntilTurn: number | null }
  | { kind: "turn-soon"; minutesUntilTurn: number }
  /** `speed` is the one to keep on the way back. */
  | { kind: "turn-now"; speed: SpeedOption }
  /** `faster` applies to a boat that is barely stemming a current. */
  | { kind: "change-speed"; speed: SpeedOption; direction: "slower" | "faster" }
  /** `speed` is the cheapest one; it may still reach the return point by using up the reserve. */
  | { kind: "not-enough"; speed: SpeedOption; isReachableOnReserve: boolean };

export const adviceMemorySchema = z.object({
  level: z.enum(ESCALATION_ORDER),
  recoveringSinceMs: z.number().nullable(),
  /** The power last named by `change-speed`, which is not raised while that advice stands. */
  namedPowerKW: z.number().nullable(),
});
export type AdviceMemory = z.infer<typeof adviceMemorySchema>;

export const INITIAL_ADVICE_MEMORY: AdviceMemory = {
  level: "enough",
  recoveringSinceMs: null,
  namedPowerKW: null,
};

export interface EnergyBudget {
  distanceKm: number;
  remainingKWh: number;
  reserveKWh: number;
  capacityKWh: number;
  isHeadingBack: boolean;
  /** Over ground, on the present course. */
  speedKmh: number;
  present: SpeedOption;
  isTooSlow: boolean;
  searchSpeeds: () => SpeedSearch;
}

export function isEscalation(from: AdviceLevel, to: AdviceLevel): boolean {
  return ESCALATION_ORDER.indexOf(to) > ESCALATION_ORDER.indexOf(from);
}

function getSpareKWh(budget: EnergyBudget, option: SpeedOption): number {
  return budget.remainingKWh - budget.reserveKWh - option.requiredKWhPerKm * budget.distanceKm;
}

/** A boat that trolls downstream is not expected to return at a speed that cannot stem the current. */
function getPlannedOption({ present, isTooSlow, isHeadingBack, searchSpeeds }: EnergyBudget): SpeedOption {
  return isTooSlow && !isHeadingBack ? searchSpeeds().cheapest : present;
}

/** Going on costs energy twice: now, and again on the longer way back. */
function getMinutesUntilTurn(budget: EnergyBudget): number {
  const planned = getPlannedOption(budget);
  const drainKW = budget.present.powerKW + planned.requiredKWhPerKm * budget.speedKmh;
  return Math.max(0, (60 * getSpareKWh(budget, planned)) / drainKW);
}

function classifyBudget(budget: EnergyBudget): AdviceLevel {
  if (getSpareKWh(budget, getPlannedOption(budget)) < 0) {
    return getSpareKWh(budget, budget.searchSpeeds().cheapest) < 0 ? "not-enough" : "change-speed";
  }
  if (budget.isHeadingBack) return "enough";
  const minutesUntilTurn = getMinutesUntilTurn(budget);
  if (minutesUntilTurn <= TURN_NOW_MINUTES) return "turn-now";
  return minutesUntilTurn <= TURN_SOON_MINUTES ? "turn-soon" : "enough";
}

function applyHysteresis(
  budget: EnergyBudget,
  memory: AdviceMemory,
  nowMs: number,
): Omit<AdviceMemory, "namedPowerKW"> {
  const level = classifyBudget(budget);
  const hasTurned = budget.isHeadingBack && (memory.level === "turn-soon" || memory.level === "turn-now");
  if (hasTurned || !isEscalation(level, memory.level)) return { level, recoveringSinceMs: null };
  const marginKWh = RECOVERY_MARGIN_RATIO * budget.capacityKWh;
  const cautiousLevel = classifyBudget({ ...budget, remainingKWh: budget.remainingKWh - marginKWh });
  if (!isEscalation(cautiousLevel, memory.level)) return { level: memory.level, recoveringSinceMs: null };
  const recoveringSinceMs = memory.recoveringSinceMs ?? nowMs;
  return nowMs - recoveringSinceMs >= RECOVERY_DURATION_MS
    ? { level: cautiousLevel, recoveringSinceMs: null }
    : { level: memory.level, recoveringSinceMs };
}

/** The fastest option that leaves enough to spare for the warning to clear once the owner follows it. */
function findAdvisedOption(budget: EnergyBudget, namedPowerKW: number | null): SpeedOption {
  const { options, cheapest } = budget.searchSpeeds();
  const maxPowerKW = Math.min(budget.present.powerKW, namedPowerKW ?? Number.POSITIVE_INFINITY);
  const minSpareKWh = 2 * RECOVERY_MARGIN_RATIO * budget.capacityKWh;
  const affordable = options.filter(
    (option) =>
      option.powerKW > cheapest.powerKW &&
      option.powerKW <= maxPowerKW &&
      getSpareKWh(budget, option) >= minSpareKWh,
  );
  return affordable.at(-1) ?? cheapest;
}

function buildAdvice(kind: AdviceLevel, budget: EnergyBudget, namedPowerKW: number | null): Advice {
  switch (kind) {
    case "enough":
      return { kind, minutesUntilTurn: budget.isHeadingBack ? null : getMinutesUntilTurn(budget) };
    case "turn-soon":
      return { kind, minutesUntilTurn: getMinutesUntilTurn(budget) };
    case "turn-now":
      return { kind, speed: getPlannedOption(budget) };
    case "change-speed": {
      const speed = findAdvisedOption(budget, namedPowerKW);
      return { kind, speed, direction: speed.powerKW > budget.present.powerKW ? "faster" : "slower" };
    }
    case "not-enough": {
      const speed = budget.searchSpeeds().cheapest;
      return { kind, speed, isReachableOnReserve: getSpareKWh(budget, speed) >= -budget.reserveKWh };
    }
  }
}

/** Escalates at once, and lowers a warning only after a sustained recovery. */
export function decideAdvice(
  budget: EnergyBudget,
  memory: AdviceMemory,
  nowMs: number,
): { advice: Advice; memory: AdviceMemory } {
  const settled = applyHysteresis(budget, memory, nowMs);
  const advice = buildAdvice(settled.level, budget, memory.namedPowerKW);
  const namedPowerKW = advice.kind === "change-speed" ? advice.speed.powerKW : null;
  return { advice, memory: { ...settled, namedPowerKW } };
}
