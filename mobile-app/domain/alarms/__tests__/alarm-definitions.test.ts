import { describe, expect, it } from "vitest";
import { getAlarmSeverity, isKnownAlarmCode } from "../alarm-definitions";

describe("isKnownAlarmCode", () => {
  it("accepts a defined code", () => {
    expect(isKnownAlarmCode("B12")).toBe(true);
  });

  it.each(["Z99", "constructor", "__proto__"])("rejects %s", (code) => {
    expect(isKnownAlarmCode(code)).toBe(false);
  });
});

describe("getAlarmSeverity", () => {
  it("returns the severity of a defined code", () => {
    expect(getAlarmSeverity("M21")).toBe("critical");
  });

  it("treats an unknown code as a warning", () => {
    expect(getAlarmSeverity("Z99")).toBe("warning");
  });
});
