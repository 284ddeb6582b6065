import type { Coordinate } from "@leeway/contract/fields";
import type { ReactElement } from "react";
import { Polygon, Polyline } from "react-native-svg";
import { getDestination } from "@/domain/geo/geodesy";
import type { MapLine, MapTheme, RangeRing } from "@/domain/ports/map-view";
import {
  DASH_PATTERN,
  getRingFillColor,
  LINE_WIDTH,
  RING_OUTLINE_WIDTH,
  RING_WIDTH,
} from "@/infrastructure/map/stroke-styles";
import type { SvgCamera } from "./use-svg-camera";

const RING_BEARINGS_DEG = Array.from({ length: 120 }, (_, index) => index * 3);

function formatPoints(camera: SvgCamera, path: readonly Coordinate[]): string {
  return path
    .map(camera.project)
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(" ");
}

export function SvgRing({
  camera,
  ring,
  theme,
}: {
  camera: SvgCamera;
  ring: RangeRing;
  theme: MapTheme;
}): ReactElement {
  const outline = RING_BEARINGS_DEG.map((bearingDeg) =>
    getDestination(ring.center, ring.radiusKm, bearingDeg),
  );
  const points = formatPoints(camera, outline);
  return (
    <>
      <Polygon
        points={points}
        fill={getRingFillColor(ring.color)}
        stroke={theme.contrastColor}
        strokeWidth={RING_OUTLINE_WIDTH}
      />
      <Polygon testID="map-ring" points={points} fill="none" stroke={ring.color} strokeWidth={RING_WIDTH} />
    </>
  );
}

export function SvgLine({ camera, line }: { camera: SvgCamera; line: MapLine }): ReactElement | null {
  if (line.path.length < 2) return null;
  return (
    <Polyline
      testID={`map-line-${line.id}`}
      points={formatPoints(camera, line.path)}
      fill="none"
      stroke={line.color}
      strokeWidth={LINE_WIDTH}
      strokeLinejoin="round"
      strokeLinecap="round"
      strokeDasharray={line.pattern === "dashed" ? DASH_PATTERN : undefined}
    />
  );
}
