import { type ReactElement, useState } from "react";
import { View, type ViewStyle } from "react-native";
import type { Point, Size } from "@/domain/map/viewport";
import type { MapMarker, MapTheme, MapViewProps } from "@/domain/ports/map-view";
import { getMarkerZIndex, MARKER_SIZE, MarkerView } from "@/infrastructure/map/marker-view";
import { usePointerGesture } from "./use-pointer-gesture";
import type { SvgCamera } from "./use-svg-camera";

const NO_TRANSLATION: Point = { x: 0, y: 0 };

export function getCenteredStyle(center: Point, size: Size): ViewStyle {
  return { position: "absolute", left: center.x - size.width / 2, top: center.y - size.height / 2 };
}

interface SvgMarkerProps {
  marker: MapMarker;
  camera: SvgCamera;
  theme: MapTheme;
  onPress: () => void;
  onMarkerDragEnd: MapViewProps["onMarkerDragEnd"];
}

export function SvgMarker({ marker, camera, theme, onPress, onMarkerDragEnd }: SvgMarkerProps): ReactElement {
  const [dragTranslation, setDragTranslation] = useState(NO_TRANSLATION);

  function getLocation(translation: Point): Point {
    const { x, y } = camera.project(marker.coordinate);
    return { x: x + translation.x, y: y + translation.y };
  }

  function endDrag(translation: Point): void {
    setDragTranslation(NO_TRANSLATION);
    onMarkerDragEnd?.(marker.id, camera.unproject(getLocation(translation)));
  }

  const gestureProps = usePointerGesture({
    onTap: onPress,
    onDrag: marker.isDraggable ? setDragTranslation : camera.updatePan,
    onDragEnd: marker.isDraggable ? endDrag : camera.endPan,
  });

  return (
    <View
      {...gestureProps}
      accessible
      role="button"
      aria-label={marker.accessibilityLabel}
      aria-selected={marker.isSelected}
      style={[
        getCenteredStyle(getLocation(dragTranslation), { width: MARKER_SIZE, height: MARKER_SIZE }),
        { zIndex: getMarkerZIndex(marker) },
      ]}
    >
      <MarkerView marker={marker} theme={theme} />
    </View>
  );
}
