import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { RADIUS, useColors } from "@/design-system";
import { ThemedMap, type ThemedMapProps } from "@/screens/map/themed-map";

interface MapCardProps extends ThemedMapProps {
  style: StyleProp<ViewStyle>;
}

export function MapCard({ style, ...mapProps }: MapCardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { borderColor: colors.divider }, style]}>
      <ThemedMap {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.mainCard, overflow: "hidden" },
});
