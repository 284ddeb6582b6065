import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ControlOutline } from "@/components/map/control-outline";
import { AppText, Icon, RADIUS, RoundButton, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

interface MapToolbarProps {
  onSearch(): void;
  onOpenTrips(): void;
  onOpenOptions(): void;
}

export function MapToolbar({ onSearch, onOpenTrips, onOpenOptions }: MapToolbarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.toolbar}>
      <ControlOutline style={styles.searchOutline}>
        <Touchable onPress={onSearch} style={[styles.search, { backgroundColor: colors.card }]}>
          <Icon name="search" color={colors.foregroundTertiary} />
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            color={colors.foregroundTertiary}
            style={styles.label}
          >
            {t("map.findPlace")}
          </AppText>
        </Touchable>
      </ControlOutline>
      <ControlOutline>
        <RoundButton icon="route" label={t("trips.title")} onPress={onOpenTrips} />
      </ControlOutline>
      <ControlOutline>
        <RoundButton icon="layers" label={t("map.layers.title")} onPress={onOpenOptions} />
      </ControlOutline>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", gap: SPACE.s },
  searchOutline: { flex: 1 },
  search: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.margin,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1, fontSize: 16 },
});
