import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { computeMagneticHeading, type Vector3 } from "@/domain/compass/magnetic-heading";
import { getAngleDifferenceDeg } from "@/domain/geo/geodesy";

const UP = { x: 0, y: 0, z: 1 };
/** Central Europe, with x to the east, y to the north and z up. */
const EARTH_FIELD = { x: 0, y: 21, z: -43 };

function rotatePair(a: number, b: number, angleDeg: number) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return [a * Math.cos(angleRad) - b * Math.sin(angleRad), a * Math.sin(angleRad) + b * Math.cos(angleRad)];
}

function convertToPhoneAxes(vector: Vector3, headingDeg: number, pitchDeg: number, rollDeg: number) {
  const [turnedX, turnedY] = rotatePair(vector.x, vector.y, headingDeg);
  const [y, pitchedZ] = rotatePair(turnedY, vector.z, pitchDeg);
  const [z, x] = rotatePair(pitchedZ, turnedX, rollDeg);
  return { x, y, z };
}

describe("computeMagneticHeading", () => {
  it("reads east when north lies to the left of a flat phone", () => {
    expect(computeMagneticHeading({ x: -21, y: 0, z: -43 }, UP)).toEqual({
      magneticDeg: 90,
      isAccurate: true,
    });
  });

  it("gives the same heading at any pitch and roll", () => {
    const tiltDeg = fc.integer({ min: -80, max: 80 });

    fc.assert(
      fc.property(fc.integer({ min: 0, max: 359 }), tiltDeg, tiltDeg, (...attitude) => {
        const up = convertToPhoneAxes({ x: 0, y: 0, z: 9.81 }, ...attitude);

        const heading = computeMagneticHeading(convertToPhoneAxes(EARTH_FIELD, ...attitude), up);

        expect(getAngleDifferenceDeg(attitude[0], heading?.magneticDeg ?? Number.NaN)).toBeCloseTo(0, 6);
      }),
      { seed: 1 },
    );
  });

  it.each([5, 300])("is inaccurate in a field of %d µT", (strengthMicrotesla) => {
    expect(computeMagneticHeading({ x: 0, y: strengthMicrotesla, z: 0 }, UP)?.isAccurate).toBe(false);
  });

  it("has no heading in a vertical field", () => {
    expect(computeMagneticHeading({ x: 0, y: 0, z: -50 }, UP)).toBeNull();
  });
});
