import { expect, it } from "vitest";
import { getRingRange } from "../ring-range";

const INPUTS = {
  estimate: { rangeKm: 20, rangeUpdatedAtMs: 0 },
  planningRangeKm: 30,
  hasPlanningInput: false,
  isRoundTrip: false,
};

it.each([
  [60_000, "live"],
  [60_001, "old"],
])("treats an estimate that is %d ms old as %s", (nowMs, source) => {
  expect(getRingRange({ ...INPUTS, nowMs })).toEqual({ source, radiusKm: 20 });
});

it("prefers the user's planning input to an old estimate", () => {
  expect(getRingRange({ ...INPUTS, hasPlanningInput: true, nowMs: 90_000 })).toEqual({
    source: "planned",
    radiusKm: 30,
  });
});
