import fc from "fast-check";
import { expect, it } from "vitest";
import { sumBy } from "@/domain/statistics";
import { addToWindow, getWindowMeans } from "@/domain/telemetry/smoothing-window";

const frameArbitrary = fc.record({
  // A negative interval is a clock that was set back.
  intervalS: fc.oneof(fc.integer({ min: 0, max: 5 }), fc.integer({ min: -70, max: 70 })),
  powerKW: fc.double({ min: 0, max: 500, noNaN: true }),
  speedKmh: fc.option(fc.double({ min: 0, max: 185, noNaN: true })),
});

function computeMean(values) {
  return sumBy(values, Number) / values.length;
}

it("gives the means of the frames of the last 60 s, whatever the intervals", () => {
  const property = fc.property(fc.array(frameArbitrary, { minLength: 1, size: "medium" }), (frames) => {
    let window = [];
    let recentFrames = [];
    let nowS = 0;

    for (const frame of frames) {
      nowS += frame.intervalS;
      window = addToWindow(window, frame, nowS * 1000);
      recentFrames = [...recentFrames, { ...frame, timeS: nowS }].filter(
        ({ timeS }) => timeS <= nowS && timeS > nowS - 60,
      );
    }

    const speedsKmh = recentFrames.map(({ speedKmh }) => speedKmh).filter((speedKmh) => speedKmh !== null);
    expect(getWindowMeans(window)).toEqual({
      powerKW: expect.closeTo(computeMean(recentFrames.map(({ powerKW }) => powerKW)), 6),
      speedKmh: speedsKmh.length > 0 ? expect.closeTo(computeMean(speedsKmh), 6) : null,
    });
  });

  fc.assert(property, { seed: 2027 });
});
