import { expect, it } from "vitest";
import { getPlanningBattery } from "../planning-battery";

const NO_DATA = { modelCapacityKWh: 5, liveReading: null, lastReading: null, chosenPct: null };
const LAST_READING = { socPct: 50, packKWhRemaining: 4, receivedAtMs: 1_000 };

it("assumes a full battery without any data", () => {
  expect(getPlanningBattery(NO_DATA)).toEqual({ source: "full", batteryPct: 100, remainingKWh: 5 });
});

it("prefers live data to a chosen level", () => {
  const battery = getPlanningBattery({
    ...NO_DATA,
    liveReading: { socPct: 20, packKWhRemaining: 1 },
    chosenPct: 90,
  });

  expect(battery).toEqual({ source: "live", batteryPct: 20, remainingKWh: 1 });
});

it("falls back to the last reading while the live sensors fail", () => {
  const liveReading = { socPct: null, packKWhRemaining: null };

  expect(getPlanningBattery({ ...NO_DATA, liveReading, lastReading: LAST_READING }).source).toBe("lastKnown");
});

it("applies a chosen level to the measured capacity, extra packs included", () => {
  expect(getPlanningBattery({ ...NO_DATA, lastReading: LAST_READING, chosenPct: 75 }).remainingKWh).toBe(6);
});
