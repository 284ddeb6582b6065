import type { Coordinate } from "@leeway/contract/fields";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { buildTripLine } from "@/components/map/map-view-model";
import { RADIUS, useColors } from "@/design-system";
import { getPathCamera } from "@/domain/map/cameras";
import type { MapMarker } from "@/domain/ports/map-view";
import { t } from "@/i18n";
import { ThemedMap } from "@/screens/map/themed-map";

export function TripPreview({ waypoints }: { waypoints: readonly Coordinate[] }): ReactElement {
  const colors = useColors();
  const camera = useMemo(() => getPathCamera(waypoints), [waypoints]);
  const markers = [...new Set([waypoints.length, 1])].flatMap((number): MapMarker[] => {
    const coordinate = waypoints[number - 1];
    const accessibilityLabel = t("trips.waypoint.name", { number });
    return coordinate
      ? [
          {
            kind: "waypoint",
            id: String(number),
            number,
            coordinate,
            color: colors.primary,
            accessibilityLabel,
          },
        ]
      : [];
  });
  return (
    <View aria-hidden style={styles.frame}>
      <ThemedMap
        camera={camera}
        isInteractive={false}
        lines={[buildTripLine(waypoints, colors)]}
        markers={markers}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 190, borderRadius: RADIUS.mainCard, overflow: "hidden" },
});
