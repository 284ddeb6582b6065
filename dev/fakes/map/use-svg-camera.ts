import type { Coordinate } from "@leeway/contract/fields";
import { useEffect, useEffectEvent, useState } from "react";
import {
  getInnerSize,
  getViewportBounds,
  NO_PADDING,
  type Point,
  projectCoordinate,
  resolveCamera,
  type Size,
  unprojectOffset,
  type Viewport,
} from "@/domain/map/viewport";
import type { MapViewProps } from "@/domain/ports/map-view";

const MIN_ZOOM = 3;
const MAX_ZOOM = 18;

export interface SvgCamera {
  zoom: number;
  project: (coordinate: Coordinate) => Point;
  unproject: (location: Point) => Coordinate;
  updatePan: (translation: Point) => void;
  endPan: (translation: Point) => void;
  zoomAround: (location: Point, zoomDelta: number) => void;
}

function translateViewport(viewport: Viewport, translation: Point): Viewport {
  return { ...viewport, center: unprojectOffset(viewport, { x: -translation.x, y: -translation.y }) };
}

export function useSvgCamera(
  { camera, padding = NO_PADDING, onRegionChange }: MapViewProps,
  size: Size,
): SvgCamera {
  const innerSize = getInnerSize(size, padding);
  const origin = { x: padding.left + innerSize.width / 2, y: padding.top + innerSize.height / 2 };

  // Until a gesture moves it, the viewport follows the request, so it is fitted again after the first layout.
  const [state, setState] = useState<{ camera: typeof camera; zoom?: number; moved?: Viewport }>({ camera });
  const restingViewport = state.moved ?? resolveCamera(state.camera, innerSize, state.zoom);
  if (state.camera !== camera) setState({ camera, zoom: restingViewport.zoom });

  const [pan, setPan] = useState<Point | null>(null);
  const viewport = pan ? translateViewport(restingViewport, pan) : restingViewport;

  const { zoom } = restingViewport;
  const { west, south, east, north } = getViewportBounds(restingViewport, innerSize);
  const reportRegion = useEffectEvent(onRegionChange ?? (() => {}));
  useEffect(() => {
    reportRegion({ bounds: { west, south, east, north }, zoom });
  }, [west, south, east, north, zoom]);

  function getOffset(location: Point): Point {
    return { x: location.x - origin.x, y: location.y - origin.y };
  }

  return {
    zoom,
    project(coordinate: Coordinate): Point {
      const offset = projectCoordinate(viewport, coordinate);
      return { x: origin.x + offset.x, y: origin.y + offset.y };
    },
    unproject: (location: Point) => unprojectOffset(viewport, getOffset(location)),
    updatePan: setPan,
    endPan(translation: Point): void {
      setPan(null);
      setState({ camera, moved: translateViewport(restingViewport, translation) });
    },
    zoomAround(location: Point, zoomDelta: number): void {
      const offset = getOffset(location);
      const center = unprojectOffset(restingViewport, offset);
      const nextZoom = Math.max(MIN_ZOOM, Math.min(zoom + zoomDelta, MAX_ZOOM));
      setState({ camera, moved: translateViewport({ center, zoom: nextZoom }, offset) });
    },
  };
}
