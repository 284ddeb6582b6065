const KW_PER_METRIC_HORSEPOWER = 0.7355;

/** Rounded to the half horsepower, in which outboards are rated. */
export function getEquivalentHorsepower(powerKW: number): number {
  return Math.round((2 * powerKW) / KW_PER_METRIC_HORSEPOWER) / 2;
}
