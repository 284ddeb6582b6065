import type { Coordinate } from "@leeway/contract/fields";
import type { ReactElement } from "react";
import { StyleSheet, Text, View } from "react-native";
import { getDestination } from "@/domain/geo/geodesy";
import type { MapTheme, RangeRing } from "@/domain/ports/map-view";

/** The box is fixed, because Android clips a marker whose view grows after it is drawn. */
export const RING_LABEL_SIZE = { width: 260, height: 26 };

export function getRingLabelCoordinate(ring: RangeRing): Coordinate {
  return getDestination(ring.center, ring.radiusKm, 180);
}

interface RingLabelViewProps {
  ring: RangeRing;
  theme: MapTheme;
}

export function RingLabelView({ ring, theme }: RingLabelViewProps): ReactElement {
  return (
    <View collapsable={false} style={styles.box}>
      <View style={[styles.pill, { backgroundColor: ring.color }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.text, { color: theme.contrastColor, fontFamily: theme.fontFamily }]}
        >
          {ring.label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { ...RING_LABEL_SIZE, alignItems: "center" },
  pill: {
    flex: 1,
    justifyContent: "center",
    borderRadius: RING_LABEL_SIZE.height / 2,
    paddingHorizontal: 14,
  },
  text: { fontSize: 12 },
});
