import { memo, type ReactElement, type ReactNode } from "react";
import { PixelRatio, Platform } from "react-native";
import { Circle, Polygon, Polyline } from "react-native-maps";
import { splitAtAntimeridian } from "@/domain/map/antimeridian";
import type { MapLine, MapTheme, RangeRing } from "@/domain/ports/map-view";
import { Z_INDEXES } from "./marker-view";
import { convertToLatLng } from "./native-coordinates";
import { ViewMarker } from "./native-markers";
import { getRingLabelCoordinate, RingLabelView } from "./ring-label-view";
import { DASH_PATTERN, getRingFillColor, LINE_WIDTH, RING_OUTLINE_WIDTH, RING_WIDTH } from "./stroke-styles";

/** Android takes dash patterns and the stroke width of a circle in pixels, and every other length in points. */
function convertToNativeLength(points: number): number {
  return Platform.OS === "android" ? PixelRatio.getPixelSizeForLayoutSize(points) : points;
}

const NATIVE_DASH_PATTERN = DASH_PATTERN.map(convertToNativeLength);

export const LineOverlay = memo(function LineOverlay({
  path,
  color,
  pattern,
}: Omit<MapLine, "id">): ReactNode {
  if (path.length < 2) return null;
  return splitAtAntimeridian(path).map((part, partIndex) => (
    <Polyline
      // biome-ignore lint/suspicious/noArrayIndexKey: the parts of a line have no identity but their order.
      key={partIndex}
      coordinates={part.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={LINE_WIDTH}
      lineJoin="round"
      // Android turns dashes with round caps into dots.
      lineCap={pattern === "dashed" ? "butt" : "round"}
      lineDashPattern={pattern === "dashed" ? NATIVE_DASH_PATTERN : undefined}
    />
  ));
});

interface RingOverlayProps {
  ring: RangeRing;
  theme: MapTheme;
}

export function RingOverlay({ ring, theme }: RingOverlayProps): ReactElement {
  const geometry = { center: convertToLatLng(ring.center), radius: ring.radiusKm * 1000 };
  return (
    <>
      <Circle
        {...geometry}
        strokeColor={theme.contrastColor}
        strokeWidth={convertToNativeLength(RING_OUTLINE_WIDTH)}
      />
      <Circle
        {...geometry}
        strokeColor={ring.color}
        strokeWidth={convertToNativeLength(RING_WIDTH)}
        fillColor={getRingFillColor(ring.color)}
      />
      <ViewMarker
        coordinate={getRingLabelCoordinate(ring)}
        appearanceKey={`${ring.label} ${ring.color}`}
        zIndex={Z_INDEXES.ringLabel}
        accessible
        accessibilityLabel={ring.label}
      >
        <RingLabelView ring={ring} theme={theme} />
      </ViewMarker>
    </>
  );
}

/** Four polygons, because an edge of 180° or more has no unique direction. */
const WORLD_QUARTERS = [-180, -90, 0, 90].map((west) => ({
  west,
  corners: [
    { latitude: 85, longitude: west },
    { latitude: 85, longitude: west + 90 },
    { latitude: -85, longitude: west + 90 },
    { latitude: -85, longitude: west },
  ],
}));

/** Apple Maps cannot be recoloured, so a translucent `color` dims its tiles and labels below the markers. */
export const DimmingOverlay = memo(function DimmingOverlay({ color }: { color: string }): ReactNode {
  return WORLD_QUARTERS.map(({ west, corners }) => (
    <Polygon key={west} coordinates={corners} fillColor={`${color}A6`} strokeColor="transparent" />
  ));
});
