import { expect, it } from "vitest";
import { listAvailableUpdates } from "@/domain/firmware/available-updates";

const OUTBOARD = { model: "Leeway 6", controlFw: "2.9.0", moduleFw: "9.0.0" };
const RELEASE = { target: "control", version: "2.10.0", models: ["Leeway 6"] };

it("offers 2.10.0 after 2.9.0", () => {
  expect(listAvailableUpdates(OUTBOARD, [RELEASE])).toEqual([
    { release: RELEASE, installedVersion: "2.9.0" },
  ]);
});

it.each(["2.10.0", "2.11.0", null, "factory build"])(
  "offers nothing when the installed version is %s",
  (controlFw) => {
    expect(listAvailableUpdates({ ...OUTBOARD, controlFw }, [RELEASE])).toEqual([]);
  },
);

it("does not offer another model's image", () => {
  expect(listAvailableUpdates({ ...OUTBOARD, model: "Leeway 3" }, [RELEASE])).toEqual([]);
});
