import type { Outing } from "@leeway/contract/outings";
import type { OutingContext } from "@/domain/outing/active-outing";
import { fitSpeedPowerModel } from "@/domain/return/fit-speed-power-model";
import { createPlayback, type TimedSample } from "./playback";
import { buildSimulatedContext } from "./record-boat";

/** Null where the app shows no value. */
export interface ReplayResult {
  runtimeH: number | null;
  rangeKm: number | null;
  isStale: boolean;
  returnDistanceKm: number | null;
  returnKWh: number | null;
  requiredKWh: number | null;
}

type Outboard = Pick<OutingContext, "batteryCapacityKWh" | "modelTable">;

/** Plays the outings in order, each but the last into the logbook, and reports the final state. */
export function replayOutings(
  { batteryCapacityKWh, modelTable }: Outboard,
  outings: readonly (readonly TimedSample[])[],
): ReplayResult {
  const logbook: Outing[] = [];
  const buildContext = (): OutingContext =>
    buildSimulatedContext({
      batteryCapacityKWh,
      modelTable,
      speedPowerModel: fitSpeedPowerModel(logbook, modelTable),
      lastOuting: logbook.at(-1) ?? null,
    });

  let playback = createPlayback(buildContext());
  for (const samples of outings) {
    playback.endOuting();
    for (const event of playback.getEvents()) {
      if (event.kind === "outing-ended" && event.outing) logbook.push(event.outing);
    }
    playback = createPlayback(buildContext());
    for (const sample of samples) playback.playSample(sample);
  }

  const { runtimeH, rangeKm, isStale } = playback.getTelemetry().estimate;
  const { estimate } = playback.getRecorder();
  const figures = estimate && "figures" in estimate ? estimate.figures : null;
  return {
    runtimeH,
    rangeKm,
    isStale,
    returnDistanceKm:
      estimate?.status === "unavailable" ? estimate.distanceKm : (figures?.distanceKm ?? null),
    returnKWh: figures?.returnKWh ?? null,
    requiredKWh: figures?.requiredKWh ?? null,
  };
}
