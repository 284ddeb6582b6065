/** A generous average for the typefaces of headers and cells, in points at the default text size. */
const CHARACTER_WIDTH = 7.5;

/** Allows for one wide letter in a short text, as in "11 kW". */
const WIDTH_ALLOWANCE = 5;

/** A cell up to this long, such as "Leeway 11" or "13.5 km/h", stays on one line. */
const MAX_UNWRAPPED_LENGTH = 9;

/** Text beyond this length adds no width, so that one long cell does not squeeze the other columns. */
const MAX_WEIGHTED_LENGTH = 30;

const MIN_WEIGHT = 3;

export interface TableColumn {
  /** Fits the longest text that must not wrap, at the default text size. */
  minWidth: number;
  /** The column's share of the width that is left over. */
  weight: number;
}

function getMaxLength(texts: readonly string[]): number {
  return Math.max(...texts.map((text) => text.length));
}

/** Rows are laid out one by one, so their cells line up only if the widths come from the whole column. */
export function measureColumn([header = "", ...cells]: readonly string[]): TableColumn {
  const words = [header, ...cells].flatMap((text) => text.split(" "));
  const minLength = getMaxLength([...words, ...cells.filter((cell) => cell.length <= MAX_UNWRAPPED_LENGTH)]);
  const fullLength = Math.min(getMaxLength([header, ...cells]), MAX_WEIGHTED_LENGTH);
  return {
    minWidth: minLength * CHARACTER_WIDTH + WIDTH_ALLOWANCE,
    weight: Math.max(fullLength - minLength, MIN_WEIGHT),
  };
}
