import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import Constants from "expo-constants";
import { type ReactElement, useState } from "react";
import { Platform, StyleSheet, Text, View } from "react-native";
import MapView, { type MapPressEvent } from "react-native-maps";
import { NO_PADDING, type Size } from "@/domain/map/viewport";
import type { MapViewProps } from "@/domain/ports/map-view";
import { buildGoogleMapStyle } from "./google-map-style";
import { convertToCoordinate } from "./native-coordinates";
import { MarkerLayer, OwnPositionMarker } from "./native-markers";
import { DimmingOverlay, LineOverlay, RingOverlay } from "./native-overlays";
import { useNativeCamera } from "./use-native-camera";

/**
 * Needs a newer react-native-maps than the 1.27.2 that Expo names. On Android that version overwrites a child
 * where it should insert one, which leaves stale markers and throws when they are removed.
 */
export function NativeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  // Google Maps crashes on mount without a key.
  if (Platform.OS === "android" && !Constants.expoConfig?.extra?.hasAndroidMapsKey) {
    return <UnavailableNotice {...props} />;
  }
  return (
    <View
      testID="map-view"
      style={[styles.fill, { backgroundColor: props.theme.landColor }]}
      pointerEvents={props.isInteractive === false ? "none" : "auto"}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap(props: MapViewProps & { size: Size }): ReactElement {
  const { theme, isInteractive = true, ring, ownPosition } = props;
  const cameraProps = useNativeCamera(props, props.size);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== "marker-press") props.onPress?.(convertToCoordinate(nativeEvent.coordinate));
  }

  return (
    <MapView
      // Android reads userInterfaceStyle only when the map is created.
      key={theme.style}
      {...cameraProps}
      style={styles.fill}
      mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
      userInterfaceStyle={theme.style === "light" ? "light" : "dark"}
      customMapStyle={buildGoogleMapStyle(theme)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onPress={handlePress}
      onLongPress={(event) => props.onLongPress?.(convertToCoordinate(event.nativeEvent.coordinate))}
    >
      {Platform.OS === "ios" && theme.style === "night" && <DimmingOverlay color={theme.landColor} />}
      {ring && <RingOverlay ring={ring} theme={theme} />}
      {props.lines?.map(({ id, ...line }) => (
        <LineOverlay key={`${id} ${line.pattern}`} {...line} />
      ))}
      <MarkerLayer
        markers={props.markers}
        theme={theme}
        onMarkerPress={props.onMarkerPress}
        onMarkerDragEnd={props.onMarkerDragEnd}
      />
      {ownPosition && <OwnPositionMarker position={ownPosition} theme={theme} />}
    </MapView>
  );
}

function UnavailableNotice({ theme, padding = NO_PADDING, unavailableMessage }: MapViewProps): ReactElement {
  return (
    <View
      style={[
        styles.notice,
        { backgroundColor: theme.landColor, paddingTop: padding.top, paddingBottom: padding.bottom },
      ]}
    >
      <MaterialIcons name="map" size={40} color={theme.labelColor} />
      <Text style={[styles.message, { color: theme.labelColor, fontFamily: theme.fontFamily }]}>
        {unavailableMessage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { flex: 1, alignItems: "center", justifyContent: "center", gap: 10, paddingHorizontal: 32 },
  message: { fontSize: 16, textAlign: "center" },
});
