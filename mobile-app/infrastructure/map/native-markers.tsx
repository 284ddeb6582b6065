import type { Coordinate } from "@leeway/contract/fields";
import { memo, type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { type MapMarkerProps, Marker, type MapMarker as MarkerHandle } from "react-native-maps";
import type { MapTheme, MapViewProps, OwnPosition } from "@/domain/ports/map-view";
import { getMarkerSymbol, getMarkerZIndex, MarkerView, Z_INDEXES } from "./marker-view";
import { convertToCoordinate, convertToLatLng } from "./native-coordinates";
import { OwnPositionView } from "./own-position-view";

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** Lets the child view lay out and load its glyph first. */
const REDRAW_DELAY_MS = 150;

interface ViewMarkerProps extends Omit<MapMarkerProps, "coordinate"> {
  coordinate: Coordinate;
  /** Changes whenever `children` look different. */
  appearanceKey: string;
  children: ReactNode;
}

/** Android shows a bitmap of the child view. It is drawn once for each appearance, not on every frame. */
export function ViewMarker({ coordinate, appearanceKey, ...markerProps }: ViewMarkerProps): ReactElement {
  const markerRef = useRef<MarkerHandle>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: appearanceKey stands for the children.
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const timer = setTimeout(() => markerRef.current?.redraw(), REDRAW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={false}
      stopPropagation
      {...markerProps}
    />
  );
}

type MarkerLayerProps = Pick<MapViewProps, "markers" | "theme" | "onMarkerPress" | "onMarkerDragEnd">;

/**
 * react-native-maps 1.29 sets the accessibility props on a wrapper view that is not part of the map, so screen
 * readers do not get them. A screen must also offer each marker's action in a list.
 */
export const MarkerLayer = memo(function MarkerLayer({
  markers,
  theme,
  onMarkerPress,
  onMarkerDragEnd,
}: MarkerLayerProps): ReactNode {
  return markers?.map((marker) => (
    <ViewMarker
      key={marker.id}
      identifier={marker.id}
      coordinate={marker.coordinate}
      appearanceKey={`${getMarkerSymbol(marker)} ${marker.color} ${marker.isSelected}`}
      zIndex={getMarkerZIndex(marker)}
      draggable={marker.isDraggable}
      accessible
      accessibilityRole="button"
      accessibilityLabel={marker.accessibilityLabel}
      accessibilityState={{ selected: marker.isSelected }}
      onPress={() => onMarkerPress?.(marker.id)}
      onDragEnd={(event) => onMarkerDragEnd?.(marker.id, convertToCoordinate(event.nativeEvent.coordinate))}
    >
      <MarkerView marker={marker} theme={theme} />
    </ViewMarker>
  ));
});

interface OwnPositionMarkerProps {
  position: OwnPosition;
  theme: MapTheme;
}

export function OwnPositionMarker({ position, theme }: OwnPositionMarkerProps): ReactElement {
  const { coordinate, headingDeg, color, accessibilityLabel } = position;
  // Google Maps rotates the finished bitmap; on Apple Maps the child view has to rotate.
  const markerRotationDeg = Platform.OS === "android" ? (headingDeg ?? 0) : 0;
  return (
    <ViewMarker
      coordinate={coordinate}
      appearanceKey={`${color} ${headingDeg === null}`}
      rotation={markerRotationDeg}
      zIndex={Z_INDEXES.ownPosition}
      accessible
      accessibilityLabel={accessibilityLabel}
    >
      <OwnPositionView
        headingDeg={headingDeg === null ? null : headingDeg - markerRotationDeg}
        color={color}
        theme={theme}
      />
    </ViewMarker>
  );
}
