import { outingSchema } from "@leeway/contract/outings";
import { describe, expect, it } from "vitest";
import { getDestination } from "../../geo/geodesy";
import { getEnergyDifferencePct, getSeasonTotals } from "../logbook-figures";
import { decodeOutingTrack } from "../outing-track";
import { BACK, createVoyage, IDLE, leaveBerth, START, TABLE } from "./voyage";

describe("starting an outing", () => {
  it("waits for movement under power", () => {
    expect(leaveBerth().run(30, { speedKmh: 0, driftKmh: 5 }).state.outing).toBeNull();
  });

  it("takes the berth as the return point", () => {
    expect(leaveBerth().run(5).state.outing?.summary.returnPoint).toMatchObject({ needsConfirmation: false });
  });

  it("asks for confirmation when the boat is already moving", () => {
    expect(createVoyage().run(5).state.outing?.summary.returnPoint).toMatchObject({
      needsConfirmation: true,
    });
  });

  it("asks for confirmation where the last outing ended away from its return point", () => {
    const lastOuting = leaveBerth().run(120).finish();
    expect(leaveBerth({ lastOuting }).run(5).state.outing?.summary.returnPoint).toMatchObject({
      needsConfirmation: true,
    });
  });

  it("does not start again while the boat runs on after an end by hand", () => {
    expect(leaveBerth().run(60).send({ kind: "end-outing" }).run(10).state.outing).toBeNull();
  });
});

describe("ending an outing", () => {
  it.each([
    [29, true],
    [30, false],
  ])("after %s idle minutes at the return point, is in progress: %s", (minutes, expected) => {
    expect(leaveBerth().run(180).run(180, BACK).waitMinutes(minutes).state.outing !== null).toBe(expected);
  });

  it.each([
    [479, true],
    [480, false],
  ])("after %s idle minutes elsewhere, is in progress: %s", (minutes, expected) => {
    expect(leaveBerth().run(180).waitMinutes(minutes).state.outing !== null).toBe(expected);
  });

  it("keeps one outing across a lunch stop with the outboard off", () => {
    const outing = leaveBerth().run(360).run(5, IDLE).waitMinutes(120).run(360, BACK).finish();
    expect(outing).toMatchObject({
      distanceKm: expect.closeTo(2, 1),
      energyKWh: expect.closeTo(0.4, 2),
      isRoundTrip: true,
    });
  });

  it("leaves out the drive home", () => {
    const voyage = leaveBerth().run(180).run(180, BACK).run(5, IDLE).waitMinutes(5);
    voyage.run(300, { speedKmh: 0, driftKmh: 50, hasLink: false }).waitMinutes(25);
    expect(voyage.state.outing).toBeNull();
    expect(voyage.finish().distanceKm).toBeCloseTo(1, 1);
  });

  it("satisfies the contract, with each alarm once", () => {
    const outing = leaveBerth()
      .run(300, { alarmCodes: ["B12"] })
      .finish();
    expect(outingSchema.parse(outing).alarms.map((alarm) => alarm.code)).toEqual(["B12"]);
  });

  it("keeps a gap in the stored track", () => {
    const outing = leaveBerth().run(60).run(120, { hasPosition: false }).run(60).finish();
    expect(decodeOutingTrack(outing).filter((point) => point.isAfterGap)).toHaveLength(1);
  });
});

describe("interruptions", () => {
  it("resumes after a restart under way", () => {
    const voyage = leaveBerth().run(720, { driftKmh: 2 }).restart().run(60, { driftKmh: 2 });
    const uninterrupted = leaveBerth().run(780, { driftKmh: 2 });
    expect(voyage.getEstimate().figures.requiredKWh).toBeCloseTo(
      uninterrupted.getEstimate().figures.requiredKWh,
      2,
    );
  });

  it("ignores a position jump", () => {
    const voyage = leaveBerth().run(360);
    const timestampMs = Number(voyage.state.track.latest?.timestampMs) + 500;
    const jump = {
      ...getDestination(START, 5, 0),
      timestampMs,
      accuracyM: 5,
      speedKmh: null,
      courseDeg: null,
    };
    voyage.send({ kind: "positions", positions: [jump] }).run(360);
    expect(voyage.getEstimate().figures.distanceKm).toBeCloseTo(2, 1);
  });

  it("warns during an outing spent in the background, with batched positions and no ticks", () => {
    const voyage = leaveBerth({ remainingKWh: 3 }).run(1750, { batchSize: 20 });
    expect(voyage.listEscalations()).toEqual(["turn-soon", "turn-now"]);
  });

  it("reports a lost link once and asks to reconnect while the boat moves", () => {
    const { events } = leaveBerth().run(60).run(50, { hasLink: false });
    expect(events.map((event) => event.kind).sort()).toEqual([
      "link-lost",
      "outing-started",
      "reconnect-needed",
    ]);
  });

  it("says that the position is missing instead of giving advice", () => {
    const { state, events } = leaveBerth().run(60).run(40, { hasPosition: false });
    expect(state.estimate).toMatchObject({ status: "unavailable", missing: "position" });
    expect(events.at(-1)).toEqual({ kind: "position-lost" });
  });
});

describe("logbook figures", () => {
  it("totals each season", () => {
    const outing = leaveBerth().run(360).finish();
    const totals = getSeasonTotals([{ ...outing, startedAt: "2025-06-01T00:00:00.000Z" }, outing, outing]);
    expect(totals.map(({ year, outingCount }) => [year, outingCount])).toEqual([
      [2026, 2],
      [2025, 1],
    ]);
  });

  it("finds that a boat 5 % faster at the same power uses 14 % less energy", () => {
    const usual = { ...leaveBerth().run(600).run(600, BACK).finish(), startedAt: "2026-05-01T00:00:00.000Z" };
    const outing = leaveBerth()
      .run(600, { driftKmh: 0.5 })
      .run(600, { ...BACK, driftKmh: 0.5 })
      .finish();
    expect(getEnergyDifferencePct(outing, [usual, outing], TABLE)).toBeCloseTo(-13.6, 0);
  });
});
