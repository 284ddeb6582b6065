import type { Coordinate } from "@leeway/contract/fields";
import type { MapRegion } from "../ports/map-view";
import { containsCoordinate, getBoundsCenter, padBounds } from "./bounds";
import { OVERSCAN_RATIO } from "./clustering";
import { type Point, projectCoordinate } from "./viewport";

const MAX_UNTHINNED_COUNT = 30;
/** In points, between the centres of two markers. */
const MIN_SPACING = 40;

/**
 * The indexes of the waypoints that get a marker. A long trip, such as an imported track, keeps its two ends and
 * those waypoints in view that cover no earlier one; zooming in reveals the rest.
 */
export function getLegibleWaypointIndexes(waypoints: readonly Coordinate[], region: MapRegion): number[] {
  if (waypoints.length <= MAX_UNTHINNED_COUNT) return [...waypoints.keys()];
  const bounds = padBounds(region.bounds, OVERSCAN_RATIO);
  const viewport = { center: getBoundsCenter(region.bounds), zoom: region.zoom };
  const markers: (Point & { index: number })[] = [];

  waypoints.forEach((waypoint, index) => {
    const isEnd = index === 0 || index === waypoints.length - 1;
    if (!isEnd && !containsCoordinate(bounds, waypoint)) return;
    const { x, y } = projectCoordinate(viewport, waypoint);
    const overlaps = markers.some((marker) => Math.hypot(marker.x - x, marker.y - y) < MIN_SPACING);
    if (isEnd || !overlaps) markers.push({ x, y, index });
  });
  return markers.map((marker) => marker.index);
}
