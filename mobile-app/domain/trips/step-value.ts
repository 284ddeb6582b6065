/** Absorbs the floating-point error of a unit conversion. */
const TOLERANCE = 1e-6;

/** The next multiple of `stepSize` above (`direction` 1) or below (-1) `value`. */
export function getNextStep(value: number, stepSize: number, direction: 1 | -1): number {
  return direction * (Math.floor((direction * value) / stepSize + TOLERANCE) + 1) * stepSize;
}
