import { randomUUID } from "node:crypto";
import { outingSchema } from "@leeway/contract/outings";
import { isPointInPolygon } from "geolib";
import { describe, expect, it } from "vitest";
import { fitSpeedPowerModel } from "@/domain/return/fit-speed-power-model";
import { createSimulatedBoat, SIMULATED_MODEL } from "../boat";
import { buildDemoOutings } from "../demo-outings";
import { simulateDownstreamOuting } from "../downstream-outing";
import { SHORELINES } from "../lake";
import { createPlayback } from "../playback";
import { buildSimulatedContext, readBoat } from "../record-boat";
import { replayFile } from "../replay-file";
import { locateOnRoute, ROUTE_LENGTH_KM } from "../route";

const NOW_MS = Date.UTC(2026, 5, 1);
const outings = buildDemoOutings(randomUUID(), () => randomUUID(), NOW_MS);
const fit = fitSpeedPowerModel(outings, SIMULATED_MODEL.table);

describe("simulation", () => {
  it("keeps the route on the water", () => {
    const points = Array.from({ length: 200 }, (_, index) => locateOnRoute((index * ROUTE_LENGTH_KM) / 199));
    expect(points.filter((point) => !isPointInPolygon(point, [...SHORELINES[0]]))).toEqual([]);
  });

  it("builds valid demo outings that reveal the demo boat's hull", () => {
    expect(outingSchema.array().parse(outings)).toHaveLength(4);
    expect(fit?.scale).toBeCloseTo(0.94, 1);
  });

  it.each([
    ["with", fit],
    ["without", null],
  ])("ends the downstream outing a minute before its warning %s a fit", (_, speedPowerModel) => {
    const boat = createSimulatedBoat();
    const playback = createPlayback(buildSimulatedContext({ speedPowerModel }));
    simulateDownstreamOuting(boat, speedPowerModel, NOW_MS).forEach(playback.playSample);
    let elapsedS = 0;
    while (!playback.getEvents().some((event) => event.kind === "advice-escalated")) {
      boat.step(1);
      playback.playSample(readBoat(boat, NOW_MS + ++elapsedS * 1000));
    }
    expect(Math.abs(elapsedS - 60)).toBeLessThan(20);
  });
});

describe("replayFile", () => {
  const outboard = { batteryCapacityKWh: 5.4, modelTable: SIMULATED_MODEL.table };

  it("gives a range but no return estimate without positions", () => {
    const samples = [{ frame: { t: 1, kwh: 4, thr: 42, kw: 2 }, position: null }];
    expect(replayFile(JSON.stringify({ ...outboard, outings: [{ forecast: null, samples }] }))).toEqual({
      runtimeH: 2,
      rangeKm: 20,
      isStale: false,
      returnDistanceKm: null,
      returnKWh: null,
      requiredKWh: null,
    });
  });

  it("names the invalid field", () => {
    expect(() => replayFile(JSON.stringify({ ...outboard, outings: [{}] }))).toThrow("outings[0].samples");
  });
});
