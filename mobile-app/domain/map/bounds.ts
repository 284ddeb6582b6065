import type { Coordinate } from "@leeway/contract/fields";
import { KM_PER_DEGREE } from "@/domain/units/conversions";
import { getAngleDifferenceDeg, normalizeAngleDeg } from "../geo/geodesy";

/** In degrees. `west` exceeds `east` where the area crosses the 180° meridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const WORLD_BOUNDS: Bounds = { west: -180, south: -90, east: 180, north: 90 };

const RAD_PER_DEG = Math.PI / 180;

export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : getAngleDifferenceDeg(0, lon);
}

/** Clamps the latitudes and wraps the longitudes of edges in which `west` is at most `east`. */
export function normalizeBounds({ west, south, east, north }: Bounds): Bounds {
  const latitudes = { south: Math.max(south, -90), north: Math.min(north, 90) };
  if (east - west >= 360) return { ...WORLD_BOUNDS, ...latitudes };
  return { west: wrapLongitude(west), east: wrapLongitude(east), ...latitudes };
}

export function getLongitudeSpanDeg({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: Bounds): Coordinate {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lon: wrapLongitude(bounds.west + getLongitudeSpanDeg(bounds) / 2),
  };
}

/** The narrowest bounds that hold `points`; the whole world if there are none. */
export function getBoundsAroundPoints(points: readonly Coordinate[]): Bounds {
  const longitudes = points.map((point) => point.lon).sort((a, b) => a - b);
  const [westmost] = longitudes;
  if (westmost === undefined) return WORLD_BOUNDS;

  // The bounds are what the widest gap between neighbouring longitudes leaves.
  let edges = { west: westmost, east: longitudes.at(-1) ?? westmost };
  let widestGapDeg = 360 - (edges.east - edges.west);
  longitudes.forEach((lon, index) => {
    const previousLon = longitudes[index - 1] ?? lon;
    if (lon - previousLon <= widestGapDeg) return;
    widestGapDeg = lon - previousLon;
    edges = { west: lon, east: previousLon };
  });
  return {
    ...edges,
    south: points.reduce((south, point) => Math.min(south, point.lat), 90),
    north: points.reduce((north, point) => Math.max(north, point.lat), -90),
  };
}

export function getBoundsAroundRing(center: Coordinate, radiusKm: number): Bounds {
  const radiusDeg = radiusKm / KM_PER_DEGREE;
  const containsPole = Math.abs(center.lat) + radiusDeg >= 90;
  const halfSpanDeg = containsPole
    ? 360
    : Math.asin(Math.sin(radiusDeg * RAD_PER_DEG) / Math.cos(center.lat * RAD_PER_DEG)) / RAD_PER_DEG;
  return normalizeBounds({
    west: center.lon - halfSpanDeg,
    south: center.lat - radiusDeg,
    east: center.lon + halfSpanDeg,
    north: center.lat + radiusDeg,
  });
}

export function containsCoordinate(bounds: Bounds, { lat, lon }: Coordinate): boolean {
  if (lat < bounds.south || lat > bounds.north) return false;
  if (getLongitudeSpanDeg(bounds) === 360) return true;
  return normalizeAngleDeg(lon - bounds.west) <= normalizeAngleDeg(bounds.east - bounds.west);
}

/** Moves each edge outwards by `ratio` of the width or height. */
export function padBounds(bounds: Bounds, ratio: number): Bounds {
  const widthDeg = getLongitudeSpanDeg(bounds);
  const heightDeg = bounds.north - bounds.south;
  return normalizeBounds({
    west: bounds.west - widthDeg * ratio,
    south: bounds.south - heightDeg * ratio,
    east: bounds.west + widthDeg * (1 + ratio),
    north: bounds.north + heightDeg * ratio,
  });
}

const REQUEST_PADDING_RATIO = 0.25;
const MIN_GRID_STEP_DEG = 2 ** -6;

/** Pads `bounds` and rounds them outwards to a grid, so that similar views share one cached request. */
export function getRequestBounds(bounds: Bounds): Bounds {
  const padded = padBounds(bounds, REQUEST_PADDING_RATIO);
  const widthDeg = getLongitudeSpanDeg(padded);
  // A power of two keeps every grid line exact in floating point.
  const stepDeg = Math.max(2 ** Math.floor(Math.log2(widthDeg / 2)), MIN_GRID_STEP_DEG);
  return normalizeBounds({
    west: Math.floor(padded.west / stepDeg) * stepDeg,
    south: Math.floor(padded.south / stepDeg) * stepDeg,
    east: Math.ceil((padded.west + widthDeg) / stepDeg) * stepDeg,
    north: Math.ceil(padded.north / stepDeg) * stepDeg,
  });
}
