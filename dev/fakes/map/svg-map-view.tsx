import { type ReactElement, useRef, useState, type WheelEvent } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Point, Size } from "@/domain/map/viewport";
import type { MapViewProps } from "@/domain/ports/map-view";
import { Z_INDEXES } from "@/infrastructure/map/marker-view";
import { OWN_POSITION_SIZE, OwnPositionView } from "@/infrastructure/map/own-position-view";
import { getRingLabelCoordinate, RING_LABEL_SIZE, RingLabelView } from "@/infrastructure/map/ring-label-view";
import { LakeOutline } from "./lake-outline";
import { getCenteredStyle, SvgMarker } from "./svg-marker";
import { SvgLine, SvgRing } from "./svg-overlays";
import { TownLabels } from "./town-labels";
import { usePointerGesture } from "./use-pointer-gesture";
import { useSvgCamera } from "./use-svg-camera";

/** Applies until the first layout, which never comes in Jest. */
const INITIAL_SIZE: Size = { width: 390, height: 760 };
const DOUBLE_TAP_INTERVAL_MS = 300;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;

/**
 * The map of the browser preview and of Jest. A test reaches the callbacks through the root, as in
 * `fireEvent(screen.getByTestId("map-view"), "longPress", coordinate)`, and presses a marker by its label.
 */
export function SvgMapView(props: MapViewProps): ReactElement {
  const { theme, ring, ownPosition, isInteractive = true } = props;
  const [size, setSize] = useState(INITIAL_SIZE);
  const camera = useSvgCamera(props, size);
  const lastTapAtMsRef = useRef(0);

  function handleTap(location: Point): void {
    if (Date.now() - lastTapAtMsRef.current < DOUBLE_TAP_INTERVAL_MS) camera.zoomAround(location, 1);
    else props.onPress?.(camera.unproject(location));
    lastTapAtMsRef.current = Date.now();
  }

  const gestureProps = usePointerGesture({
    onTap: handleTap,
    onLongPress: (location) => props.onLongPress?.(camera.unproject(location)),
    onDrag: camera.updatePan,
    onDragEnd: camera.endPan,
  });

  // react-native-web forwards onWheel, which React Native's types lack.
  const wheelProps = {
    onWheel({ clientX, clientY, deltaY, currentTarget }: WheelEvent): void {
      const { left, top } = currentTarget.getBoundingClientRect();
      camera.zoomAround({ x: clientX - left, y: clientY - top }, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    },
  };

  return (
    <View
      {...wheelProps}
      testID="map-view"
      style={[styles.root, { backgroundColor: theme.landColor }, !isInteractive && styles.inert]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <View {...gestureProps} style={StyleSheet.absoluteFill}>
        <Svg width={size.width} height={size.height}>
          <LakeOutline camera={camera} theme={theme} />
          {ring && <SvgRing camera={camera} ring={ring} theme={theme} />}
          <TownLabels camera={camera} theme={theme} />
          {props.lines?.map((line) => (
            <SvgLine key={line.id} camera={camera} line={line} />
          ))}
        </Svg>
      </View>
      {ring && (
        <View
          style={[
            styles.inert,
            getCenteredStyle(camera.project(getRingLabelCoordinate(ring)), RING_LABEL_SIZE),
            { zIndex: Z_INDEXES.ringLabel },
          ]}
        >
          <RingLabelView ring={ring} theme={theme} />
        </View>
      )}
      {ownPosition && (
        <View
          accessible
          role="img"
          aria-label={ownPosition.accessibilityLabel}
          style={[
            styles.inert,
            getCenteredStyle(camera.project(ownPosition.coordinate), {
              width: OWN_POSITION_SIZE,
              height: OWN_POSITION_SIZE,
            }),
            { zIndex: Z_INDEXES.ownPosition },
          ]}
        >
          <OwnPositionView headingDeg={ownPosition.headingDeg} color={ownPosition.color} theme={theme} />
        </View>
      )}
      {props.markers?.map((marker) => (
        <SvgMarker
          key={marker.id}
          marker={marker}
          camera={camera}
          theme={theme}
          onPress={() => props.onMarkerPress?.(marker.id)}
          onMarkerDragEnd={props.onMarkerDragEnd}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden", userSelect: "none" },
  inert: { pointerEvents: "none" },
});
