import type { OutingContext } from "@/domain/outing/active-outing";
import { SIMULATED_MODEL, type SimulatedBoat } from "./boat";
import type { TimedSample } from "./playback";

const SIMULATION_ID = "00000000-0000-4000-8000-000000000001";

/** The recorder's context for the simulated outboard, by default without a fit. */
export function buildSimulatedContext(overrides: Partial<OutingContext> = {}): OutingContext {
  return {
    productId: SIMULATION_ID,
    model: SIMULATED_MODEL.model,
    batteryCapacityKWh: SIMULATED_MODEL.batteryCapacityKWh,
    modelTable: SIMULATED_MODEL.table,
    speedPowerModel: null,
    lastOuting: null,
    createId: () => SIMULATION_ID,
    ...overrides,
  };
}

/** What the phone would receive from `boat` at `timeMs`. */
export function readBoat(
  boat: SimulatedBoat,
  timeMs: number,
  alarmCodes: readonly string[] = [],
): TimedSample {
  return {
    timeMs,
    frame: { t: Math.floor(timeMs / 1000), ...boat.readFrame(), alm: alarmCodes },
    position: { ...boat.getPosition(), timestampMs: timeMs },
  };
}
