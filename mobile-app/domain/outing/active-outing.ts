import type { ModelTableRow } from "@leeway/contract/catalog";
import type { Outing } from "@leeway/contract/outings";
import { type AdviceMemory, INITIAL_ADVICE_MEMORY } from "../return/advice";
import { INITIAL_PROGRESS, type Progress } from "../return/progress";
import type { ReturnRoute } from "../return/return-route";
import type { SpeedPowerModel } from "../return/speed-power-model";
import type { SteadyRun, TrackNode } from "../return/track-graph";
import type { WindowMeans } from "../telemetry/smoothing-window";
import { type CruiseTracker, createCruiseTracker } from "./cruise";
import type { OutingSummary } from "./outing-summary";

/** What the recorder needs to know about the outboard. */
export interface OutingContext {
  productId: string;
  model: string;
  batteryCapacityKWh: number;
  modelTable: readonly ModelTableRow[];
  /** Keep its identity between calls: a new object makes the recorder plan the return again. */
  speedPowerModel: SpeedPowerModel | null;
  /** The outboard's most recent finished outing. */
  lastOuting: Outing | null;
  createId: () => string;
}

export interface ActiveOuting {
  summary: OutingSummary;
  /** One for each point of the track. */
  nodes: readonly TrackNode[];
  /** The steady running since the last node. */
  legRun: SteadyRun | null;
  cruiseTracker: CruiseTracker;
  progress: Progress;
  adviceMemory: AdviceMemory;
  /** Null without a position or a return point. */
  route: ReturnRoute | null;
}

export function createActiveOuting(
  { createId, productId, model }: OutingContext,
  { cruise, isUnderWay }: { cruise: WindowMeans; isUnderWay: boolean },
  nowMs: number,
): ActiveOuting {
  return {
    summary: {
      id: createId(),
      productId,
      model,
      startedAtMs: nowMs,
      hasStartedUnderWay: isUnderWay,
      returnPoint: { kind: "unknown" },
      lastFrameAtMs: nowMs,
      wasPowered: true,
      activeAtMs: nowMs,
      boatPosition: null,
      lastRemainingKWh: null,
      energyKWh: 0,
      poweredDurationS: 0,
      loggedDistanceKm: 0,
      maxSpeedKmh: 0,
      alarms: [],
    },
    nodes: [],
    legRun: null,
    cruiseTracker: createCruiseTracker(cruise, false),
    progress: INITIAL_PROGRESS,
    adviceMemory: INITIAL_ADVICE_MEMORY,
    route: null,
  };
}
