import type { Coordinate } from "@leeway/contract/fields";

/** Degrees. `west` is greater than `east` in a box that crosses the 180° meridian. */
export interface BoundingBox {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** One or two boxes, none of which crosses the 180° meridian. */
export function splitAtAntimeridian(box: BoundingBox): BoundingBox[] {
  if (box.west <= box.east) return [box];
  return [
    { ...box, east: 180 },
    { ...box, west: -180 },
  ];
}

export function getBoxCenter({ west, south, east, north }: BoundingBox): Coordinate {
  const lon = (west + east) / 2 + (west > east ? 180 : 0);
  return { lat: (south + north) / 2, lon: lon > 180 ? lon - 360 : lon };
}
