import type { Outing } from "@leeway/contract/outings";
import { getDestination } from "../../geo/geodesy";
import type { Position } from "../../geo/position";
import { EMPTY_READINGS } from "../../telemetry/readings";
import type { OutingContext } from "../active-outing";
import { updateRecorder } from "../recorder";
import { INITIAL_RECORDER_STATE, type RecorderEvent, type RecorderInput } from "../recorder-state";
import { restoreRecorder, savedOutingSchema, serializeOuting } from "../saved-outing";

const ID = "00000000-0000-4000-8000-000000000001";
export const START = { lat: 60, lon: 179.99 };
/** 10 km/h at 2 kW, with power rising as the cube of speed. */
const getPowerKW = (speedKmh: number) => 2 * (speedKmh / 10) ** 3;
export const TABLE = [2, 5, 10, 20].map((speedKmh) => ({
  throttlePct: speedKmh * 5,
  powerKW: getPowerKW(speedKmh),
  speedKmh,
}));
const EXACT_FIT = { table: TABLE, scale: 1, exponentOffset: 0, referencePowerKW: 2, outingCount: 1 };

/** Drives the recorder at 1 Hz. `speedKmh` is through the water; `driftKmh` adds to it. */
export function createVoyage({
  remainingKWh = 10,
  ...overrides
}: Partial<OutingContext> & { remainingKWh?: number } = {}) {
  const context = {
    productId: ID,
    model: "Leeway 11",
    batteryCapacityKWh: 10,
    modelTable: TABLE,
    speedPowerModel: EXACT_FIT,
    lastOuting: null,
    createId: () => ID,
    ...overrides,
  };
  let coordinate = START;
  let nowMs = Date.UTC(2026, 5, 1);
  const pending: Position[] = [];
  const voyage = {
    state: INITIAL_RECORDER_STATE,
    events: [] as RecorderEvent[],
    remainingKWh,
    send(input: RecorderInput) {
      const update = updateRecorder(voyage.state, input, context, nowMs);
      voyage.state = update.state;
      voyage.events.push(...update.events);
      return voyage;
    },
    run(
      durationS: number,
      {
        courseDeg = 90,
        speedKmh = 10,
        driftKmh = 0,
        hasLink = true,
        hasPosition = true,
        hasSpeed = true,
        batchSize = 1,
        alarmCodes = [] as string[],
      } = {},
    ) {
      for (let second = 0; second < durationS; second++) {
        nowMs += 1000;
        coordinate = getDestination(coordinate, (speedKmh + driftKmh) / 3600, courseDeg);
        const powerKW = getPowerKW(speedKmh);
        voyage.remainingKWh -= powerKW / 3600;
        if (hasPosition)
          pending.push({ ...coordinate, timestampMs: nowMs, accuracyM: 5, speedKmh: null, courseDeg: null });
        if (pending.length >= batchSize) voyage.send({ kind: "positions", positions: pending.splice(0) });
        const readings = {
          ...EMPTY_READINGS,
          powerKW,
          throttlePct: speedKmh * 5,
          speedKmh: hasSpeed ? speedKmh + driftKmh : null,
          packKWhRemaining: voyage.remainingKWh,
        };
        if (hasLink) voyage.send({ kind: "frame", readings, alarmCodes });
      }
      return voyage;
    },
    waitMinutes(minutes: number) {
      nowMs += minutes * 60_000;
      return voyage.send({ kind: "tick" });
    },
    restart() {
      if (!voyage.state.outing) throw new Error("No outing is in progress");
      voyage.state = restoreRecorder(
        savedOutingSchema.parse(JSON.parse(JSON.stringify(serializeOuting(voyage.state.outing)))),
      );
      return voyage;
    },
    getEstimate() {
      const { estimate } = voyage.state;
      if (estimate?.status !== "ready") throw new Error(`Expected a ready estimate, got ${estimate?.status}`);
      return estimate;
    },
    listEscalations: () =>
      voyage.events.flatMap((event) => (event.kind === "advice-escalated" ? [event.advice.kind] : [])),
    finish(): Outing {
      voyage.send({ kind: "end-outing" });
      const [outing] = voyage.events.flatMap((event) =>
        event.kind === "outing-ended" ? [event.outing] : [],
      );
      if (!outing) throw new Error("No outing was finished");
      return outing;
    },
  };
  return voyage;
}

export const IDLE = { speedKmh: 0 };
export const BACK = { courseDeg: 270 };
export const leaveBerth = (options?: Parameters<typeof createVoyage>[0]) =>
  createVoyage(options).run(2, IDLE);
