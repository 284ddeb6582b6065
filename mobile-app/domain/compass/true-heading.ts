/// <reference path="./magvar.d.ts" />
import { magvar } from "magvar";
import { normalizeAngleDeg } from "@/domain/geo/geodesy";
import type { Position } from "@/domain/geo/position";

/** The angle from true to magnetic north at sea level, positive east. */
export function getDeclinationDeg({
  lat,
  lon,
  timestampMs,
}: Pick<Position, "lat" | "lon" | "timestampMs">): number {
  return magvar(lat, lon, 0, new Date(timestampMs));
}

export function getTrueHeadingDeg(magneticDeg: number, declinationDeg: number): number {
  return normalizeAngleDeg(magneticDeg + declinationDeg);
}
