import { normalizeAngleDeg } from "@/domain/geo/geodesy";
import type { Heading } from "@/domain/ports/heading-sensor";

/** The Earth's field is 22 to 67 µT. A reading well outside that is a nearby magnet or an uncalibrated sensor. */
const MIN_FIELD_MICROTESLA = 20;
const MAX_FIELD_MICROTESLA = 70;

/** In the phone's axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/**
 * The tilt-compensated direction of the phone's top edge.
 * `up` points away from the Earth and has any length. Null when the vectors define no horizontal direction.
 */
export function computeMagneticHeading(fieldMicrotesla: Vector3, up: Vector3): Heading | null {
  const east = computeCrossProduct(fieldMicrotesla, up);
  if (!(getLength(east) > 0)) return null;
  const north = computeCrossProduct(up, east);

  // `north` is longer than `east` by the length of `up`.
  const headingRad = Math.atan2(east.y * getLength(up), north.y);
  const strengthMicrotesla = getLength(fieldMicrotesla);
  return {
    magneticDeg: normalizeAngleDeg((headingRad * 180) / Math.PI),
    isAccurate: strengthMicrotesla >= MIN_FIELD_MICROTESLA && strengthMicrotesla <= MAX_FIELD_MICROTESLA,
  };
}

function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

function getLength({ x, y, z }: Vector3): number {
  return Math.hypot(x, y, z);
}
