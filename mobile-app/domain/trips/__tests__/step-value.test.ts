import { expect, it } from "vitest";
import { getNextStep } from "../step-value";

it.each([
  [74, 1, 75],
  [74, -1, 70],
  [75, 1, 80],
  [75, -1, 70],
  [74.9999999, 1, 80],
] as const)("steps from %d in direction %d to %d", (value, direction, expected) => {
  expect(getNextStep(value, 5, direction)).toBe(expected);
});
