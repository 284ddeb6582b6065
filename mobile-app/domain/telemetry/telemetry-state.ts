import type { ModelTableRow } from "@leeway/contract/catalog";
import { interpolateRow } from "../catalog/model-table";
import { appendHistory, type HistoryPoint } from "./history";
import { EMPTY_READINGS, type HeldReadings, type Readings, updateReadings } from "./readings";
import type { TelemetrySample } from "./sample";
import { addToWindow, getWindowMeans, type SmoothingWindow, type WindowMeans } from "./smoothing-window";

/** Below this power, runtime and range are not estimated. */
const MIN_ESTIMATE_POWER_KW = 0.2;

export interface RangeEstimate {
  runtimeH: number | null;
  rangeKm: number | null;
  /** True while `rangeKm` is kept from an earlier frame. */
  isStale: boolean;
  rangeUpdatedAtMs: number | null;
}

export interface TelemetryState extends HeldReadings {
  estimate: RangeEstimate;
  /** The receive time of the last accepted frame. */
  receivedAtMs: number | null;
  history: readonly HistoryPoint[];
  modelTable: readonly ModelTableRow[];
  window: SmoothingWindow;
}

export function createTelemetryState(modelTable: readonly ModelTableRow[]): TelemetryState {
  return {
    readings: EMPTY_READINGS,
    validAtMs: {},
    estimate: { runtimeH: null, rangeKm: null, isStale: false, rangeUpdatedAtMs: null },
    receivedAtMs: null,
    history: [],
    modelTable,
    window: [],
  };
}

function getRangeSpeedKmh(table: readonly ModelTableRow[], readings: Readings, means: WindowMeans): number {
  if (readings.speedKmh !== null && means.speedKmh !== null) return means.speedKmh;
  return readings.throttlePct === null
    ? interpolateRow(table, "powerKW", means.powerKW).speedKmh
    : interpolateRow(table, "throttlePct", readings.throttlePct).speedKmh;
}

function updateEstimate(
  state: TelemetryState,
  readings: Readings,
  nowMs: number,
): Pick<TelemetryState, "window" | "estimate"> {
  const { powerKW, speedKmh, throttlePct, packKWhRemaining } = readings;
  const isIdle = throttlePct === 0 || powerKW === null || powerKW < MIN_ESTIMATE_POWER_KW;
  const window = isIdle ? state.window : addToWindow(state.window, { powerKW, speedKmh }, nowMs);
  if (isIdle || packKWhRemaining === null) {
    return {
      window,
      estimate: { ...state.estimate, runtimeH: null, isStale: state.estimate.rangeKm !== null },
    };
  }
  const means = getWindowMeans(window);
  const runtimeH = packKWhRemaining / means.powerKW;
  const rangeKm = runtimeH * getRangeSpeedKmh(state.modelTable, readings, means);
  return { window, estimate: { runtimeH, rangeKm, isStale: false, rangeUpdatedAtMs: nowMs } };
}

/** Time and memory per frame are constant. */
export function applySample(
  state: TelemetryState,
  sample: TelemetrySample,
  receivedAtMs: number,
): TelemetryState {
  const { readings, validAtMs } = updateReadings(state, sample, receivedAtMs);
  const { window, estimate } = updateEstimate(state, readings, receivedAtMs);
  return {
    readings,
    validAtMs,
    estimate,
    receivedAtMs,
    history: appendHistory(state.history, readings, receivedAtMs),
    modelTable: state.modelTable,
    window,
  };
}
