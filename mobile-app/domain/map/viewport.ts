import type { Coordinate } from "@leeway/contract/fields";
import { getAngleDifferenceDeg } from "../geo/geodesy";
import type { CameraRequest, EdgePadding } from "../ports/map-view";
import { type Bounds, getBoundsCenter, getLongitudeSpanDeg, normalizeBounds, wrapLongitude } from "./bounds";

/** Screen lengths are in points, with y pointing down. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A north-up Web Mercator camera. */
export interface Viewport {
  center: Coordinate;
  zoom: number;
}

export const TILE_SIZE = 256;
export const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

const DEFAULT_ZOOM = 12;
/** Keeps surroundings in view when the fitted bounds are a single point. */
const MAX_FIT_ZOOM = 15;
/** Room for a marker or the ring's label on the edge of fitted bounds. */
const FIT_MARGIN = 26;
/** Of the height, so that the margins do not fill the map above a tall panel on a small phone. */
const MAX_FIT_MARGIN_RATIO = 0.1;
const MAX_MERCATOR_LAT = 85.05;

/** The Mercator ordinate, scaled like a longitude. */
function projectLatitude(lat: number): number {
  const clampedLat = Math.max(-MAX_MERCATOR_LAT, Math.min(lat, MAX_MERCATOR_LAT));
  return (Math.asinh(Math.tan((clampedLat * Math.PI) / 180)) * 180) / Math.PI;
}

function unprojectLatitude(ordinate: number): number {
  return (Math.atan(Math.sinh((ordinate * Math.PI) / 180)) * 180) / Math.PI;
}

function getPointsPerDeg(zoom: number): number {
  return (TILE_SIZE * 2 ** zoom) / 360;
}

/** The zoom at which `spanDeg` of longitude is `length` points long. */
export function getZoom(spanDeg: number, length: number): number {
  return Math.log2((Math.max(length, 1) * 360) / (spanDeg * TILE_SIZE));
}

/** The offset of `coordinate` from the viewport's centre, the short way round the globe. */
export function projectCoordinate({ center, zoom }: Viewport, coordinate: Coordinate): Point {
  return {
    x: getAngleDifferenceDeg(center.lon, coordinate.lon) * getPointsPerDeg(zoom),
    y: (projectLatitude(center.lat) - projectLatitude(coordinate.lat)) * getPointsPerDeg(zoom),
  };
}

export function unprojectOffset({ center, zoom }: Viewport, offset: Point): Coordinate {
  return {
    lat: unprojectLatitude(projectLatitude(center.lat) - offset.y / getPointsPerDeg(zoom)),
    lon: wrapLongitude(center.lon + offset.x / getPointsPerDeg(zoom)),
  };
}

export function getInnerSize(size: Size, padding: EdgePadding): Size {
  return {
    width: Math.max(size.width - padding.left - padding.right, 1),
    height: Math.max(size.height - padding.top - padding.bottom, 1),
  };
}

export function getViewportBounds(viewport: Viewport, size: Size): Bounds {
  const halfSpanDeg = size.width / 2 / getPointsPerDeg(viewport.zoom);
  return normalizeBounds({
    west: viewport.center.lon - halfSpanDeg,
    south: unprojectOffset(viewport, { x: 0, y: size.height / 2 }).lat,
    east: viewport.center.lon + halfSpanDeg,
    north: unprojectOffset(viewport, { x: 0, y: -size.height / 2 }).lat,
  });
}

export function fitBounds(bounds: Bounds, size: Size, margin: number, maxZoom: number): Viewport {
  const top = projectLatitude(bounds.north);
  const bottom = projectLatitude(bounds.south);
  return {
    center: { lat: unprojectLatitude((top + bottom) / 2), lon: getBoundsCenter(bounds).lon },
    zoom: Math.min(
      getZoom(getLongitudeSpanDeg(bounds), size.width - 2 * margin),
      getZoom(top - bottom, size.height - 2 * margin),
      maxZoom,
    ),
  };
}

export function resolveCamera(
  camera: CameraRequest,
  size: Size,
  presentZoom: number = DEFAULT_ZOOM,
): Viewport {
  if (camera.kind === "center") return { center: camera.center, zoom: camera.zoom ?? presentZoom };
  const margin = Math.min(FIT_MARGIN, size.height * MAX_FIT_MARGIN_RATIO);
  return fitBounds(camera.bounds, size, margin, MAX_FIT_ZOOM);
}
