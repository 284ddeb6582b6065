import type { SpeedPowerModel } from "@/domain/return/speed-power-model";
import { SIMULATED_MODEL, type SimulatedBoat } from "./boat";
import { createPlayback, type TimedSample } from "./playback";
import { buildSimulatedContext, readBoat } from "./record-boat";
import { OUTBOUND_COURSE_DEG } from "./route";

/** The first warning comes 10 minutes before the turn. */
const FINAL_MINUTES_UNTIL_TURN = 11;

function leaveHarbour(boat: SimulatedBoat): void {
  boat.reset();
  boat.setConditions({ current: { speedKn: 1, towardDeg: OUTBOUND_COURSE_DEG } });
}

function advanceOneSecond(boat: SimulatedBoat): void {
  boat.setThrottle(SIMULATED_MODEL.planningRow.throttlePct);
  boat.step(1);
}

function findDurationS(boat: SimulatedBoat, speedPowerModel: SpeedPowerModel | null): number {
  const playback = createPlayback(buildSimulatedContext({ speedPowerModel }));
  leaveHarbour(boat);
  for (let elapsedS = 1; ; elapsedS++) {
    advanceOneSecond(boat);
    playback.playSample(readBoat(boat, elapsedS * 1000));
    const { estimate } = playback.getRecorder();
    if (estimate?.status !== "ready" || estimate.advice.kind !== "enough") return elapsedS;
    if ((estimate.advice.minutesUntilTurn ?? 0) <= FINAL_MINUTES_UNTIL_TURN) return elapsedS;
  }
}

/**
 * One sample a second, from the berth up to `endMs`, of an outing down a 1 kn current that is then
 * about a minute from its first warning. `speedPowerModel` is the fit that the app holds, on which
 * that moment depends. Leaves `boat` cruising in the state of the last sample.
 */
export function simulateDownstreamOuting(
  boat: SimulatedBoat,
  speedPowerModel: SpeedPowerModel | null,
  endMs: number,
): TimedSample[] {
  const durationS = findDurationS(boat, speedPowerModel);
  leaveHarbour(boat);
  return Array.from({ length: durationS + 1 }, (_, elapsedS) => {
    if (elapsedS > 0) advanceOneSecond(boat);
    return readBoat(boat, endMs - (durationS - elapsedS) * 1000);
  });
}
