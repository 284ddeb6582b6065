import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { parseSample, type TelemetrySample } from "../sample";
import { applySample, createTelemetryState } from "../telemetry-state";

const TABLE = [{ throttlePct: 50, powerKW: 2, speedKmh: 12 }];
const CRUISE = { packKWhRemaining: 4, throttlePct: 50, powerKW: 2, speedKn: 10 / 1.852 };

function playPhases(...phases: [TelemetrySample, number][]) {
  return phases
    .flatMap(([sample, durationS]) => Array.from({ length: durationS }, () => sample))
    .reduce((state, sample, index) => applySample(state, sample, index * 1000), createTelemetryState(TABLE));
}

describe("applySample", () => {
  it("gives 2 h and 20 km for 4 kWh at 2 kW and 10 km/h", () => {
    const { estimate } = playPhases([CRUISE, 60]);
    expect(estimate.runtimeH).toBe(2);
    expect(estimate.rangeKm).toBeCloseTo(20, 9);
  });

  it("matches a published table within 3 %", () => {
    const { estimate } = playPhases([
      { ...CRUISE, packKWhRemaining: 1.276, powerKW: 1, speedKn: 6.2 * 0.868976 },
      60,
    ]);
    expect(Math.abs(Number(estimate.runtimeH) / 1.25 - 1)).toBeLessThan(0.03);
    expect(Math.abs(Number(estimate.rangeKm) / 1.609344 / 7.8 - 1)).toBeLessThan(0.03);
  });

  it("averages power over the last 60 s", () => {
    const { estimate } = playPhases([{ ...CRUISE, powerKW: 6 }, 90], [CRUISE, 30]);
    expect(estimate.runtimeH).toBe(1);
  });

  it("keeps the range as stale while idle", () => {
    const { estimate } = playPhases([CRUISE, 10], [{ ...CRUISE, powerKW: 0.1 }, 1]);
    expect(estimate).toEqual({
      runtimeH: null,
      rangeKm: expect.closeTo(20),
      isStale: true,
      rangeUpdatedAtMs: 9000,
    });
  });

  it("leaves idle frames out of the average", () => {
    expect(playPhases([CRUISE, 10], [{ ...CRUISE, powerKW: 0 }, 30], [CRUISE, 1]).estimate.runtimeH).toBe(2);
  });

  it.each([
    [null, 24],
    [0, 0],
  ])("with a speed of %s gives %s km", (speedKn, rangeKm) => {
    expect(playPhases([{ ...CRUISE, speedKn }, 5]).estimate.rangeKm).toBe(rangeKm);
  });

  it.each([
    [5, 31],
    [6, null],
  ])("after %s s of an invalid field shows %s", (durationS, expected) => {
    expect(playPhases([{ motorTempC: 31 }, 1], [CRUISE, durationS]).readings.motorTempC).toBe(expected);
  });

  it("bounds the history to 30 minutes", () => {
    expect(playPhases([CRUISE, 4000]).history).toHaveLength(361);
  });

  it("never yields a negative or non-finite estimate", () => {
    const value = fc.oneof(
      fc.double(),
      fc.double({ min: 0, max: 100 }),
      fc.integer({ min: -1, max: 100 }),
      fc.constant(null),
    );
    const frame = fc.record(
      { t: value, kwh: value, thr: value, kw: value, sog: value },
      { requiredKeys: [] },
    );
    const property = fc.property(fc.array(fc.tuple(frame, fc.nat(200_000)), { size: "medium" }), (frames) => {
      let state = createTelemetryState(TABLE);
      return frames.every(([rawFrame, timeMs]) => {
        const sample = parseSample(rawFrame);
        if (sample) state = applySample(state, sample, timeMs);
        return [state.estimate.runtimeH ?? 0, state.estimate.rangeKm ?? 0].every(
          (item) => Number.isFinite(item) && item >= 0,
        );
      });
    });
    fc.assert(property, { seed: 1 });
  });
});
