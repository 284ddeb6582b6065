import type { Coordinate } from "@leeway/contract/fields";
import { getBoundsAroundPoints } from "./bounds";
import { fitBounds, type Point, projectCoordinate, type Size } from "./viewport";

const MAX_ZOOM = 20;

/** Centres `path` north up in a box of `size`, at least `margin` points from each edge. */
export function projectThumbnail(path: readonly Coordinate[], size: Size, margin: number): Point[] {
  const viewport = fitBounds(getBoundsAroundPoints(path), size, margin, MAX_ZOOM);
  return path.map((coordinate) => {
    const offset = projectCoordinate(viewport, coordinate);
    return { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
  });
}
