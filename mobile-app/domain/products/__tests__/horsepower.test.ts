import { expect, it } from "vitest";
import { getEquivalentHorsepower } from "@/domain/products/horsepower";

it.each([
  [1, 1.5],
  [3, 4],
  [11, 15],
])("rates %d kW as %d hp", (powerKW, expectedHorsepower) => {
  expect(getEquivalentHorsepower(powerKW)).toBe(expectedHorsepower);
});
