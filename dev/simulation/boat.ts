import { findOutboardModel, type ModelTableRow, type OutboardModel } from "@leeway/contract/catalog";
import { interpolateRow } from "@/domain/catalog/model-table";
import { normalizeAngleDeg } from "@/domain/geo/geodesy";
import type { Position } from "@/domain/geo/position";
import { roundTo } from "@/domain/statistics";
import { KMH_PER_KNOT, SECONDS_PER_HOUR } from "@/domain/units/conversions";
import { CALM, type Conditions, getGroundSpeedKmh } from "./physics";
import { locateOnRoute, ROUTE_LENGTH_KM } from "./route";

const WATER_TEMP_C = 18;
const FULL_POWER_TEMP_RISE_C = 62;
const THERMAL_TIME_CONSTANT_S = 240;

function getOutboardModel(name: string): OutboardModel {
  const model = findOutboardModel(name);
  if (!model) throw new Error(`The catalog has no outboard model "${name}"`);
  return model;
}

export const SIMULATED_MODEL = getOutboardModel("Leeway 11");

/** The specification's frame without the module's own fields, `t` and `alm`. */
export interface BoatFrame {
  soc: number;
  kwh: number;
  thr: number;
  kw: number;
  sog: number;
  tmp: number;
  hrs: number;
}

export interface BoatSettings extends Conditions {
  throttlePct: number;
  batteryPct: number;
  direction: "outbound" | "inbound";
  /** From the home harbour, along the route. */
  routeDistanceKm: number;
}

export interface SimulatedBoat {
  /** At either end of the route the boat turns around; at the harbour it also stops. */
  step(durationS: number): void;
  readFrame(): BoatFrame;
  /** Stamped with the present time. */
  getPosition(): Position;
  setThrottle(throttlePct: number): void;
  setBatteryPct(batteryPct: number): void;
  turnAround(): void;
  setConditions(conditions: Partial<Conditions>): void;
  getSettings(): BoatSettings;
  /** Back at the harbour, stopped, in calm water. */
  reset(): void;
}

const INITIAL_SETTINGS: BoatSettings = {
  ...CALM,
  throttlePct: 0,
  batteryPct: 86,
  direction: "outbound",
  routeDistanceKm: 0,
};
const INITIAL_MOTOR = { tempC: WATER_TEMP_C, engineHours: 112.6 };

const clampValue = (value: number, max: number): number => Math.min(max, Math.max(0, value));

/** `hull` is the boat's true speed against power in still water. */
export function createSimulatedBoat(hull: readonly ModelTableRow[] = SIMULATED_MODEL.table): SimulatedBoat {
  const { batteryCapacityKWh, nominalKW, table } = SIMULATED_MODEL;
  let settings = { ...INITIAL_SETTINGS };
  let motor = { ...INITIAL_MOTOR };

  function getMotion(): Omit<Position, "timestampMs" | "accuracyM"> & { speedKmh: number; powerKW: number } {
    const { lat, lon, courseDeg: outboundDeg } = locateOnRoute(settings.routeDistanceKm);
    const courseDeg = normalizeAngleDeg(outboundDeg + (settings.direction === "outbound" ? 0 : 180));
    const powerKW =
      settings.batteryPct > 0 ? interpolateRow(table, "throttlePct", settings.throttlePct).powerKW : 0;
    return { lat, lon, courseDeg, powerKW, speedKmh: getGroundSpeedKmh(hull, powerKW, courseDeg, settings) };
  }

  function moveAlongRoute(distanceKm: number): void {
    const nextKm = settings.routeDistanceKm + (settings.direction === "outbound" ? distanceKm : -distanceKm);
    settings.routeDistanceKm = clampValue(nextKm, ROUTE_LENGTH_KM);
    if (nextKm > ROUTE_LENGTH_KM) settings.direction = "inbound";
    if (nextKm < 0) settings = { ...settings, direction: "outbound", throttlePct: 0 };
  }

  function integrateMotion(durationS: number): void {
    const { powerKW, speedKmh } = getMotion();
    const durationH = durationS / SECONDS_PER_HOUR;
    const steadyTempC = WATER_TEMP_C + FULL_POWER_TEMP_RISE_C * Math.sqrt(powerKW / nominalKW);
    motor.tempC += ((steadyTempC - motor.tempC) * durationS) / THERMAL_TIME_CONSTANT_S;
    if (powerKW > 0) motor.engineHours += durationH;
    settings.batteryPct = clampValue(
      settings.batteryPct - (100 * powerKW * durationH) / batteryCapacityKWh,
      100,
    );
    moveAlongRoute(speedKmh * durationH);
  }

  return {
    step(durationS) {
      for (let remainingS = durationS; remainingS > 0; remainingS--) integrateMotion(Math.min(1, remainingS));
    },
    readFrame() {
      const { powerKW, speedKmh } = getMotion();
      return {
        soc: Math.round(settings.batteryPct),
        kwh: roundTo((batteryCapacityKWh * settings.batteryPct) / 100, 2),
        thr: settings.throttlePct,
        kw: roundTo(powerKW, 2),
        sog: roundTo(speedKmh / KMH_PER_KNOT, 2),
        tmp: Math.round(motor.tempC),
        hrs: roundTo(motor.engineHours, 1),
      };
    },
    getPosition() {
      const { lat, lon, speedKmh, courseDeg } = getMotion();
      return { lat, lon, speedKmh, courseDeg, accuracyM: 5, timestampMs: Date.now() };
    },
    setThrottle(throttlePct) {
      settings.throttlePct = clampValue(throttlePct, 100);
    },
    setBatteryPct(batteryPct) {
      settings.batteryPct = clampValue(batteryPct, 100);
    },
    turnAround() {
      settings.direction = settings.direction === "outbound" ? "inbound" : "outbound";
    },
    setConditions(conditions) {
      settings = { ...settings, ...conditions };
    },
    getSettings: () => ({ ...settings }),
    reset() {
      settings = { ...INITIAL_SETTINGS };
      motor = { ...INITIAL_MOTOR };
    },
  };
}
