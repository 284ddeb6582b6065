import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { MapMarker, MapTheme } from "@/domain/ports/map-view";

/** The side of the touch target, which is the same in every state so that the anchor never moves. */
export const MARKER_SIZE = 48;

const DIAMETERS: Record<MapMarker["kind"], number> = { icon: 28, waypoint: 30, cluster: 30 };
const SELECTED_DIAMETER = 38;

export const Z_INDEXES = { icon: 1, cluster: 1, ringLabel: 2, ownPosition: 3, waypoint: 4, selected: 5 };

export function getMarkerZIndex(marker: MapMarker): number {
  return Z_INDEXES[marker.isSelected ? "selected" : marker.kind];
}

/** The text or the icon name that the marker shows. */
export function getMarkerSymbol(marker: MapMarker): string {
  switch (marker.kind) {
    case "waypoint":
      return String(marker.number);
    case "cluster":
      return marker.count < 1000 ? String(marker.count) : "999+";
    case "icon":
      return marker.icon;
  }
}

interface MarkerViewProps {
  marker: MapMarker;
  theme: MapTheme;
}

export function MarkerView({ marker, theme }: MarkerViewProps): ReactElement {
  const diameter = marker.isSelected ? SELECTED_DIAMETER : DIAMETERS[marker.kind];
  const symbol = getMarkerSymbol(marker);
  // A cluster is hollow, so that its count is not taken for a waypoint's number.
  const [fillColor, symbolColor] =
    marker.kind === "cluster" ? [theme.contrastColor, marker.color] : [marker.color, theme.contrastColor];
  return (
    <View
      collapsable={false}
      style={[styles.target, marker.isSelected && { backgroundColor: `${marker.color}40` }]}
    >
      <View
        style={[
          styles.disc,
          {
            width: diameter,
            height: diameter,
            backgroundColor: fillColor,
            borderColor: symbolColor,
          },
        ]}
      >
        {marker.kind === "icon" ? (
          <MaterialIcons name={marker.icon} size={diameter - 13} color={symbolColor} />
        ) : (
          <Text
            allowFontScaling={false}
            style={{
              color: symbolColor,
              fontFamily: theme.fontFamily,
              fontSize: symbol.length > 2 ? 11 : 14,
            }}
          >
            {symbol}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: { borderRadius: MARKER_SIZE / 2, borderWidth: 2, alignItems: "center", justifyContent: "center" },
});
