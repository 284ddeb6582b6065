import type { Coordinate } from "@leeway/contract/fields";
import { getAngleDifferenceDeg } from "../geo/geodesy";

/** Cuts `path` where it crosses the 180° meridian, so that no map draws a leg the long way round. */
export function splitAtAntimeridian(path: readonly Coordinate[]): Coordinate[][] {
  let part: Coordinate[] = [];
  const parts = [part];
  for (const point of path) {
    const previous = part.at(-1);
    if (previous && Math.abs(point.lon - previous.lon) > 180) {
      const edgeLon = Math.sign(previous.lon) * 180;
      const legSpanDeg = getAngleDifferenceDeg(previous.lon, point.lon);
      const ratio = legSpanDeg === 0 ? 0 : (edgeLon - previous.lon) / legSpanDeg;
      const lat = previous.lat + ratio * (point.lat - previous.lat);
      part.push({ lat, lon: edgeLon });
      part = [{ lat, lon: -edgeLon }];
      parts.push(part);
    }
    part.push(point);
  }
  return parts;
}
