import type { Outing } from "@leeway/contract/outings";
import { MS_PER_HOUR } from "@/domain/units/conversions";
import { createSimulatedBoat, SIMULATED_MODEL } from "./boat";
import { createPlayback } from "./playback";
import { buildSimulatedContext, readBoat } from "./record-boat";
import { OUTBOUND_COURSE_DEG } from "./route";

/** The longest interval that still counts as a live link, which keeps seeding quick. */
const SAMPLE_INTERVAL_S = 4;
const DEPARTURE_HOUR = 10;

const PLANS = [
  { ageDays: 23, turnKm: 6.5, outPct: 42, backPct: 30, currentKn: 0.3, speedRatio: 0.95, alarmCodes: [] },
  { ageDays: 16, turnKm: 3.8, outPct: 58, backPct: 42, currentKn: 0, speedRatio: 0.94, alarmCodes: [] },
  {
    ageDays: 9,
    turnKm: 10.4,
    outPct: 36,
    backPct: 40,
    currentKn: 0.6,
    speedRatio: 0.94,
    alarmCodes: ["B12"],
  },
  { ageDays: 2, turnKm: 5.2, outPct: 30, backPct: 48, currentKn: 0.2, speedRatio: 0.96, alarmCodes: [] },
];

function simulateRoundTrip(
  plan: (typeof PLANS)[number],
  productId: string,
  id: string,
  seasonEndMs: number,
): Outing | null {
  const boat = createSimulatedBoat(
    SIMULATED_MODEL.table.map((row) => ({ ...row, speedKmh: row.speedKmh * plan.speedRatio })),
  );
  const playback = createPlayback(buildSimulatedContext({ productId, createId: () => id }));
  let timeMs = new Date(seasonEndMs - plan.ageDays * 24 * MS_PER_HOUR).setHours(DEPARTURE_HOUR);
  const playNextSample = (alarmCodes: readonly string[]): void => {
    playback.playSample(readBoat(boat, timeMs, alarmCodes));
    boat.step(SAMPLE_INTERVAL_S);
    timeMs += SAMPLE_INTERVAL_S * 1000;
  };
  boat.setBatteryPct(100);
  boat.setConditions({ current: { speedKn: plan.currentKn, towardDeg: OUTBOUND_COURSE_DEG } });
  boat.setThrottle(plan.outPct);
  while (boat.getSettings().routeDistanceKm < plan.turnKm) playNextSample([]);
  boat.turnAround();
  boat.setThrottle(plan.backPct);
  while (boat.readFrame().kw > 0)
    playNextSample(boat.getSettings().routeDistanceKm < 1 ? plan.alarmCodes : []);
  return playback.endOuting();
}

/** In January the outings lead up to New Year, so that they fall into one season. */
function getSeasonEndMs(nowMs: number): number {
  const now = new Date(nowMs);
  return now.getMonth() === 0 ? new Date(now.getFullYear(), 0, 1).getTime() : nowMs;
}

/** Finished round trips from the weeks before `nowMs`, oldest first; enough for a fit. */
export function buildDemoOutings(
  productId: string,
  createId: (index: number) => string,
  nowMs: number,
): Outing[] {
  const endMs = getSeasonEndMs(nowMs);
  return PLANS.flatMap((plan, index) => simulateRoundTrip(plan, productId, createId(index), endMs) ?? []);
}
