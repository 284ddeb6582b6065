import type { ModelTableRow } from "@leeway/contract/catalog";
import { MAX_OUTING_ALARM_COUNT, type OutingAlarm, outingAlarmSchema } from "@leeway/contract/outings";
import { SECONDS_PER_HOUR } from "@/domain/units/conversions";
import { interpolateRow } from "../catalog/model-table";
import type { SteadyRun } from "../return/track-graph";
import type { Readings } from "../telemetry/readings";
import type { ActiveOuting } from "./active-outing";
import { isCruising, type PoweredFrame, updateCruise } from "./cruise";

/** Frames further apart than this are not integrated; the battery's own count bridges the gap. */
const MAX_FRAME_INTERVAL_S = 10;

export type Propulsion = Omit<PoweredFrame, "durationS">;

/**
 * Null while idle, which here means throttle 0: slow cruising can draw so little that the reported
 * power rounds to zero. The model table stands in for a missing power or throttle.
 */
export function getPropulsion(readings: Readings, table: readonly ModelTableRow[]): Propulsion | null {
  const reportedKW = readings.powerKW ?? 0;
  const throttlePct = readings.throttlePct ?? interpolateRow(table, "powerKW", reportedKW).throttlePct;
  const powerKW = reportedKW > 0 ? reportedKW : interpolateRow(table, "throttlePct", throttlePct).powerKW;
  return throttlePct > 0 && powerKW > 0 ? { throttlePct, powerKW, speedKmh: readings.speedKmh } : null;
}

function addAlarms(alarms: OutingAlarm[], codes: readonly string[], nowMs: number): OutingAlarm[] {
  return codes.reduce((known, code) => {
    if (known.length >= MAX_OUTING_ALARM_COUNT || known.some((alarm) => alarm.code === code.trim()))
      return known;
    // A code that the contract refuses would keep the whole outing from being saved.
    const { data } = outingAlarmSchema.safeParse({ code, raisedAt: new Date(nowMs).toISOString() });
    return data ? known.concat(data) : known;
  }, alarms);
}

function extendRun(run: SteadyRun | null, { durationS, powerKW, speedKmh }: PoweredFrame): SteadyRun | null {
  if (speedKmh === null || durationS === 0) return run;
  if (!run) return { durationS, powerKW, speedKmh };
  const weight = durationS / (run.durationS + durationS);
  return {
    durationS: run.durationS + durationS,
    powerKW: run.powerKW + weight * (powerKW - run.powerKW),
    speedKmh: run.speedKmh + weight * (speedKmh - run.speedKmh),
  };
}

interface RecordedFrame {
  propulsion: Propulsion | null;
  readings: Readings;
  alarmCodes: readonly string[];
}

export function recordFrame(
  outing: ActiveOuting,
  { propulsion, readings, alarmCodes }: RecordedFrame,
  nowMs: number,
): ActiveOuting {
  const { summary } = outing;
  const intervalS = (nowMs - summary.lastFrameAtMs) / 1000;
  const isContinuous = intervalS >= 0 && intervalS <= MAX_FRAME_INTERVAL_S;
  const durationS = propulsion && isContinuous ? intervalS : 0;
  const frame = propulsion && { ...propulsion, durationS };
  const remainingKWh = readings.packKWhRemaining ?? summary.lastRemainingKWh;
  const usedKWh = isContinuous
    ? ((propulsion?.powerKW ?? 0) * durationS) / SECONDS_PER_HOUR
    : Math.max(0, (summary.lastRemainingKWh ?? 0) - (remainingKWh ?? 0));
  const speedKmh = propulsion?.speedKmh ?? 0;
  const previousTracker = isContinuous
    ? outing.cruiseTracker
    : updateCruise(outing.cruiseTracker, null, nowMs);
  const cruiseTracker = updateCruise(previousTracker, frame, nowMs);
  return {
    ...outing,
    cruiseTracker,
    legRun: frame && isCruising(cruiseTracker) ? extendRun(outing.legRun, frame) : outing.legRun,
    summary: {
      ...summary,
      lastFrameAtMs: nowMs,
      wasPowered: propulsion !== null,
      activeAtMs: propulsion ? nowMs : summary.activeAtMs,
      lastRemainingKWh: remainingKWh,
      energyKWh: summary.energyKWh + usedKWh,
      poweredDurationS: summary.poweredDurationS + durationS,
      loggedDistanceKm: summary.loggedDistanceKm + (speedKmh * durationS) / SECONDS_PER_HOUR,
      maxSpeedKmh: Math.max(summary.maxSpeedKmh, speedKmh),
      alarms: addAlarms(summary.alarms, alarmCodes, nowMs),
    },
  };
}
