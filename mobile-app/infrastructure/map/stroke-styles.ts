export const LINE_WIDTH = 3.5;
/** Dash and gap, in points. */
export const DASH_PATTERN = [8, 8];

export const RING_WIDTH = 3;
export const RING_OUTLINE_WIDTH = 5.5;

export function getRingFillColor(ringColor: string): string {
  return `${ringColor}14`;
}
