import { describe, expect, it } from "vitest";
import { getDestination } from "../../geo/geodesy";
import { BACK, IDLE, leaveBerth, START, TABLE } from "../../outing/__tests__/voyage";
import { fitSpeedPowerModel } from "../fit-speed-power-model";
import { convertToModelTable } from "../speed-power-model";

/** 4 km down a 2 km/h current. */
const goDownstream = (options?: Parameters<typeof leaveBerth>[0]) =>
  leaveBerth(options).run(1200, { driftKmh: 2 });

describe("return path", () => {
  it("follows the track round a corner", () => {
    expect(leaveBerth().run(360).run(360, { courseDeg: 0 }).getEstimate().figures.distanceKm).toBeCloseTo(
      2,
      1,
    );
  });

  it("cuts out a closed loop", () => {
    const voyage = leaveBerth()
      .run(720)
      .run(180, { courseDeg: 0 })
      .run(360, BACK)
      .run(540, { courseDeg: 180 });
    expect(voyage.getEstimate().figures.distanceKm).toBeCloseTo(2, 1);
  });

  it("uses the direct distance on an unclosed loop, and does not escalate on the long path", () => {
    const voyage = leaveBerth({ remainingKWh: 3.2 }).run(720).run(180, { courseDeg: 0 }).run(540, BACK);
    expect(voyage.getEstimate().figures).toMatchObject({
      basis: "direct",
      distanceKm: expect.closeTo(0.71, 1),
    });
    expect(voyage.listEscalations()).toEqual([]);
  });

  it("bridges and marks a track gap", () => {
    const voyage = leaveBerth().run(120).run(120, { hasPosition: false }).run(120);
    expect(voyage.state.outing?.route?.path.filter((point) => point.isAfterGap)).toHaveLength(1);
    expect(voyage.getEstimate().figures.distanceKm).toBeCloseTo(1, 1);
  });

  it("is labelled direct when no part of the track leads to the return point", () => {
    const voyage = goDownstream().send({
      kind: "set-return-point",
      coordinate: getDestination(START, 6, 90),
    });
    expect(voyage.getEstimate().figures).toMatchObject({ basis: "direct", distanceKm: expect.closeTo(2, 1) });
  });

  it("leads to a moved return point", () => {
    const voyage = goDownstream().send({
      kind: "set-return-point",
      coordinate: getDestination(START, 3, 90),
    });
    expect(voyage.getEstimate().figures.distanceKm).toBeCloseTo(1, 1);
  });

  it("is not estimated for a one-way trip", () => {
    expect(goDownstream().send({ kind: "set-one-way" }).state.estimate).toEqual({ status: "one-way" });
  });
});

describe("a new route towards the return point", () => {
  /** Three sides of a rectangle; the track is about 5 km long and the direct line about 1.5 km. */
  const followBend = ({ remainingKWh = 2.8, outDriftKmh = 0, backDriftKmh = 0 }) =>
    leaveBerth({ remainingKWh })
      .run(900, { driftKmh: outDriftKmh })
      .run(180, { courseDeg: 0, driftKmh: (outDriftKmh + backDriftKmh) / 2 })
      .run(600, { ...BACK, driftKmh: backDriftKmh });
  const countRiverWarnings = (voyage) => voyage.events.filter(({ kind }) => kind === "river-bend").length;

  it("reports a track that would use the reserve", () => {
    expect(followBend({}).getEstimate().figures.longTrack).toEqual({
      distanceKm: expect.closeTo(4.65, 1),
      isDownstream: false,
    });
  });

  it("does not report a track that fits", () => {
    expect(followBend({ remainingKWh: 5 }).getEstimate().figures.longTrack).toBeNull();
  });

  it("warns once when the current follows the boat round the bend", () => {
    expect(countRiverWarnings(followBend({ remainingKWh: 3.2, outDriftKmh: 2, backDriftKmh: 2 }))).toBe(1);
  });

  it("does not warn when the drift changes sign with the course, as wind on a lake does", () => {
    const voyage = followBend({ outDriftKmh: 2, backDriftKmh: -2 });
    expect(voyage.getEstimate().figures.longTrack).not.toBeNull();
    expect(countRiverWarnings(voyage)).toBe(0);
  });
});

describe("return energy", () => {
  it("measures the current while the boat drifts at throttle 0", () => {
    const voyage = leaveBerth().run(60).run(3600, { speedKmh: 0, driftKmh: 3 });
    expect(voyage.getEstimate().figures.adverseDriftKmh).toBeCloseTo(-2.8, 0);
  });

  it("does not take the whole speed under sail for a current", () => {
    const voyage = leaveBerth().run(60).run(1200, { speedKmh: 0, driftKmh: 10 });
    expect(voyage.getEstimate().figures.adverseDriftKmh).toBeGreaterThanOrEqual(-5);
  });

  it("measures the current under a throttle that never settles", () => {
    const voyage = leaveBerth();
    for (let index = 0; index < 60; index++) voyage.run(15, { speedKmh: 9.5 + (index % 2), driftKmh: 2 });
    expect(voyage.getEstimate().figures.adverseDriftKmh).toBeCloseTo(-2, 0);
  });

  it("notices a current that stops the boat on the way back, without a new track point", () => {
    const voyage = leaveBerth()
      .run(1200)
      .run(200, BACK)
      .run(180, { ...BACK, driftKmh: -9.9 });
    expect(voyage.getEstimate().advice.kind).not.toBe("enough");
  });

  it("notices a stopped boat when neither the module nor the phone reports a speed", () => {
    const voyage = leaveBerth({ speedPowerModel: null })
      .run(1200)
      .run(200, BACK)
      .run(240, { ...BACK, driftKmh: -9.9, hasSpeed: false });
    expect(voyage.getEstimate().advice.kind).not.toBe("enough");
  });

  it("reverses the drift of the way out", () => {
    expect(goDownstream().getEstimate().figures.returnKWh).toBeCloseTo(1, 1);
  });

  it("expects help from a current but does not count on it", () => {
    const { figures } = leaveBerth().run(1800, { driftKmh: -2 }).getEstimate();
    expect(figures).toMatchObject({ returnKWh: expect.closeTo(0.67, 1), requiredKWh: expect.closeTo(1, 1) });
  });

  it("uses the last cruising power while idle", () => {
    expect(goDownstream().run(2, { speedKmh: 3 }).run(120, IDLE).getEstimate().figures.powerKW).toBeCloseTo(
      2,
    );
  });

  it("follows a turning tide once the boat is heading back", () => {
    const { figures } = leaveBerth()
      .run(1200, { driftKmh: -1 })
      .run(400, { ...BACK, driftKmh: -3 })
      .getEstimate();
    expect(figures).toMatchObject({ driftSource: "way-back", adverseDriftKmh: expect.closeTo(-3, 1) });
  });

  it("requires 1.3 times the recent consumption without a fit", () => {
    const { figures } = goDownstream({ speedPowerModel: null }).getEstimate();
    expect(figures).toMatchObject({ isLearning: true, requiredKWh: expect.closeTo((1.3 * 4 * 2) / 12, 2) });
  });
});

describe("advice", () => {
  it("escalates through each level once", () => {
    const voyage = leaveBerth({ remainingKWh: 3 }).run(3300, { driftKmh: 2 });
    expect(voyage.listEscalations()).toEqual(["turn-soon", "turn-now", "change-speed", "not-enough"]);
  });

  it("does not tell a boat that is heading back to turn", () => {
    const voyage = leaveBerth({ remainingKWh: 3 }).run(1700).run(60, BACK);
    expect(voyage.getEstimate().advice).toEqual({ kind: "enough", minutesUntilTurn: null });
  });

  it("does not flicker when the battery reading does", () => {
    const voyage = leaveBerth({ remainingKWh: 3 }).run(1210);
    for (const changeKWh of [0.1, -0.1, 0.1, -0.1]) {
      voyage.remainingKWh += changeKWh;
      expect(voyage.run(40).getEstimate().advice.kind).toBe("turn-soon");
    }
  });

  it("clears the warning once the named speed is kept", () => {
    const voyage = leaveBerth({ remainingKWh: 3 }).run(2000).run(60, BACK);
    const { advice } = voyage.getEstimate();
    if (advice.kind !== "change-speed") throw new Error(`Expected change-speed, got ${advice.kind}`);
    expect(voyage.run(90, { ...BACK, speedKmh: advice.speed.speedKmh }).getEstimate().advice.kind).toBe(
      "enough",
    );
  });

  it("finds that the cheapest water speed is 1.5 times the current, not the slowest", () => {
    const { advice } = leaveBerth({ remainingKWh: 1.7 }).run(1200, { driftKmh: 4 }).getEstimate();
    expect(advice).toMatchObject({ kind: "not-enough", speed: { speedKmh: expect.closeTo(2, 0) } });
  });
});

describe("fitSpeedPowerModel", () => {
  it("cancels a current between opposite courses", () => {
    const outing = leaveBerth()
      .run(600, { driftKmh: 2 })
      .run(1200, { ...BACK, speedKmh: 8, driftKmh: -2 })
      .finish();
    const model = fitSpeedPowerModel([outing], TABLE);
    expect(model && convertToModelTable(model)[2]?.speedKmh).toBeCloseTo(10, 1);
  });

  it("ignores a one-way outing", () => {
    const roundTrip = leaveBerth().run(600).run(600, BACK).finish();
    expect(fitSpeedPowerModel([roundTrip, goDownstream().finish()], TABLE)).toEqual(
      fitSpeedPowerModel([roundTrip], TABLE),
    );
  });
});
