import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useMapTheme } from "@/components/map/use-map-theme";
import { useServices } from "@/composition/app-context";
import { RADIUS, useColors } from "@/design-system";
import type { MapViewProps } from "@/domain/ports/map-view";
import { t } from "@/i18n";

interface MapCardProps extends Omit<MapViewProps, "theme" | "unavailableMessage"> {
  style: StyleProp<ViewStyle>;
}

export function MapCard({ style, ...mapProps }: MapCardProps): ReactElement {
  const { MapView } = useServices();
  const colors = useColors();
  const theme = useMapTheme();
  return (
    <View style={[styles.card, { borderColor: colors.divider }, style]}>
      <MapView theme={theme} unavailableMessage={t("map.unavailable")} {...mapProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.mainCard, overflow: "hidden" },
});
