import { type EnergyBudget, RECOVERY_MARGIN_RATIO } from "./advice";
import { type ConsumptionBasis, evaluatePower } from "./consumption";

/** The way along the track, when the advice relies on a direct line and the track would use the reserve. */
export interface LongTrack {
  distanceKm: number;
  /** The current follows the boat, so the direct line probably crosses the land inside a river bend. */
  isDownstream: boolean;
}

/** `previous` is the last result, which holds until the track fits by a margin. */
export function findLongTrack(
  consumption: ConsumptionBasis,
  { remainingKWh, reserveKWh, capacityKWh, present }: EnergyBudget,
  previous: LongTrack | null,
): LongTrack | null {
  const { alongTrack, pathKm } = consumption.route;
  if (!alongTrack) return null;
  const route = { ...consumption.route, drift: alongTrack.drift };
  const requiredKWh = pathKm * evaluatePower({ ...consumption, route }, present.powerKW).requiredKWhPerKm;
  const marginKWh = previous ? RECOVERY_MARGIN_RATIO * capacityKWh : 0;
  if (requiredKWh + reserveKWh + marginKWh <= remainingKWh) return null;
  return { distanceKm: pathKm, isDownstream: alongTrack.isDownstream || previous?.isDownstream === true };
}
