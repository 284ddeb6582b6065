import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, RADIUS, SPACE, Touchable, useColors, useWindowSizeClass } from "@/design-system";
import { t } from "@/i18n";

const SHORTCUTS = [
  { route: "Weather", icon: "air" },
  { route: "Compass", icon: "explore" },
  { route: "Alarms", icon: "notifications" },
  { route: "Logbook", icon: "history" },
  { route: "Gauges", icon: "show-chart" },
] as const;

interface ShortcutsProps {
  hasCharts?: boolean;
  onOpen(route: (typeof SHORTCUTS)[number]["route"]): void;
}

export function Shortcuts({ hasCharts = false, onOpen }: ShortcutsProps): ReactElement {
  const colors = useColors();
  const { isNarrow, hasLargeText } = useWindowSizeClass();
  const shortcuts = SHORTCUTS.filter(({ route }) => hasCharts || route !== "Gauges");
  // Where five shortcuts do not fit one row, it breaks after three.
  const flexBasis = hasCharts && (isNarrow || hasLargeText) ? "30%" : 0;
  return (
    <View style={styles.row}>
      {shortcuts.map(({ route, icon }) => (
        <Touchable
          key={route}
          onPress={() => onOpen(route)}
          style={[styles.shortcut, { flexBasis, backgroundColor: colors.card }]}
        >
          <Icon name={icon} />
          <AppText
            variant="tag"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={styles.label}
          >
            {t(`dashboard.shortcuts.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  label: { fontSize: 12 },
  shortcut: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
});
