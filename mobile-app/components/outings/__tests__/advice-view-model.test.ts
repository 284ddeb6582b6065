import { buildAdviceViewModel } from "@/components/outings/advice-view-model";
import { buildReasons } from "@/components/outings/reasons-view-model";
import { createFormatter } from "@/domain/units/formatter";

const formatter = createFormatter("metric", true);
const SPEED = { throttlePct: 30, powerKW: 1, speedKmh: 6, expectedKWhPerKm: 0.15, requiredKWhPerKm: 0.17 };
const FIGURES = {
  distanceKm: 4.2,
  basis: "track",
  longTrack: null,
  isHeadingBack: false,
  returnKWh: 0.9,
  requiredKWh: 1,
  remainingKWh: 3,
  reserveKWh: 0.54,
  powerKW: 2,
  waterSpeedKmh: 10,
  isLearning: false,
  expectedDriftKmh: 0,
  adverseDriftKmh: 0,
  driftSource: "way-out",
};

const describeAdvice = (advice, figures = {}) =>
  buildAdviceViewModel({ status: "ready", advice, figures: { ...FIGURES, ...figures } }, false, formatter);
const describeDrift = (figures) => buildReasons({ ...FIGURES, ...figures }, formatter)[2];

describe("the advice", () => {
  it("labels a direct distance", () => {
    const { detail } = describeAdvice({ kind: "enough", minutesUntilTurn: null }, { basis: "direct" });

    expect(detail).toBe("4.2 km in a direct line · you should arrive with 2.0 kWh");
  });

  it("does not show a plain “enough” when only the direct line fits", () => {
    const figures = { basis: "direct", longTrack: { distanceKm: 14, isDownstream: false } };

    expect(describeAdvice({ kind: "enough", minutesUntilTurn: null }, figures)).toMatchObject({
      title: "Enough only by the direct way",
      detail: "4.2 km in a direct line · the 14.0 km along your track would be too far at this speed",
    });
  });

  it("names no distance at the return point", () => {
    const { detail } = describeAdvice({ kind: "enough", minutesUntilTurn: 50 }, { distanceKm: 0.02 });

    expect(detail).toBe("Close to your return point · turn around within 50 min");
  });

  it("rounds the time until the turn down", () => {
    expect(describeAdvice({ kind: "turn-soon", minutesUntilTurn: 5.9 }).detail).toMatch(/within 5 min$/);
  });

  it("does not tell a boat that is heading back to turn", () => {
    const advice = { kind: "change-speed", direction: "slower", speed: SPEED };

    expect(describeAdvice(advice, { isHeadingBack: true }).title).toBe("Slow to 6.0 km/h");
  });

  it("names no speed when none reaches the return point", () => {
    const { detail } = describeAdvice({ kind: "not-enough", speed: SPEED, isReachableOnReserve: false });

    expect(detail).toBe("No speed will get you there. Land sooner or call for help.");
  });

  it("says when location services are off", () => {
    expect(buildAdviceViewModel(null, true, formatter).detail).toMatch(/^Turn on location services/);
  });
});

describe("the reasoning", () => {
  it("explains why a helpful drift is not counted", () => {
    expect(describeDrift({ expectedDriftKmh: 1.5 })).toMatchObject({
      title: "1.5 km/h may help you back",
      detail: expect.stringContaining("counts it against you"),
    });
  });

  it("names the margin that applies without a fit", () => {
    expect(describeDrift({ isLearning: true }).detail).toContain("adds 30%");
  });
});
