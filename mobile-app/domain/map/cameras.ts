import type { Coordinate } from "@leeway/contract/fields";
import type { CameraRequest } from "../ports/map-view";
import { getBoundsAroundPoints, getBoundsAroundRing, padBounds } from "./bounds";

/** Shows about 15 km across a phone. */
const PLACE_ZOOM = 11.5;
const OVERVIEW_CAMERA: CameraRequest = { kind: "center", center: { lat: 45, lon: 0 }, zoom: 3 };
/** Keeps some surroundings in view when the battery is nearly empty. */
const MIN_FITTED_RADIUS_KM = 0.5;
/** Keeps a waypoint in a corner clear of the buttons over the map. */
const PATH_PADDING_RATIO = 0.2;

export function getPlaceCamera({ lat, lon }: Coordinate): CameraRequest {
  return { kind: "center", center: { lat, lon }, zoom: PLACE_ZOOM };
}

export function getPathCamera(path: readonly Coordinate[]): CameraRequest {
  return { kind: "bounds", bounds: padBounds(getBoundsAroundPoints(path), PATH_PADDING_RATIO) };
}

export function getRingCamera(center: Coordinate, radiusKm: number): CameraRequest {
  return { kind: "bounds", bounds: getBoundsAroundRing(center, Math.max(radiusKm, MIN_FITTED_RADIUS_KM)) };
}

/** What the map shows until it has a position: the open plan, the last trip's start or the typed place. */
export function getStartCamera(
  plannedPath: readonly Coordinate[],
  lastTripStart: Coordinate | undefined,
  typedPlace: Coordinate | null,
): CameraRequest {
  if (plannedPath.length > 1) return getPathCamera(plannedPath);
  const center = plannedPath[0] ?? lastTripStart ?? typedPlace;
  return center ? getPlaceCamera(center) : OVERVIEW_CAMERA;
}
