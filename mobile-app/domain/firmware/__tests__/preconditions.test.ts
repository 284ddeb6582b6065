import { expect, it } from "vitest";
import { checkPreconditions } from "@/domain/firmware/preconditions";

const READY = { isConnected: true, socPct: 30, throttlePct: 0, phoneBatteryPct: 30 };

function listBlockerNames(conditions) {
  return checkPreconditions({ ...READY, ...conditions })
    .filter(({ status }) => status !== "met")
    .map(({ name }) => name);
}

it("accepts both batteries at exactly 30 %", () => {
  expect(listBlockerNames({})).toEqual([]);
});

it.each([
  [{ socPct: 29.9 }, "outboardBattery"],
  [{ socPct: null }, "outboardBattery"],
  [{ throttlePct: 0.1 }, "throttle"],
  [{ throttlePct: null }, "throttle"],
  [{ phoneBatteryPct: 29 }, "phoneBattery"],
  [{ phoneBatteryPct: null }, "phoneBattery"],
])("rejects %o as %s", (conditions, expectedName) => {
  expect(listBlockerNames(conditions)).toEqual([expectedName]);
});

it("ignores the outboard's last readings while disconnected", () => {
  expect(listBlockerNames({ isConnected: false })).toEqual(["connection", "outboardBattery", "throttle"]);
});
