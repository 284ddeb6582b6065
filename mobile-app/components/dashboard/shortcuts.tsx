import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, RADIUS, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

const SHORTCUTS = [
  { route: "Weather", icon: "air" },
  { route: "Compass", icon: "explore" },
  { route: "Alarms", icon: "notifications" },
  { route: "Logbook", icon: "history" },
  { route: "Gauges", icon: "show-chart" },
] as const;

/** In points. Fits the longest label; a narrower row wraps. */
const MIN_SHORTCUT_WIDTH = 60;

interface ShortcutsProps {
  hasCharts?: boolean;
  onOpen(route: (typeof SHORTCUTS)[number]["route"]): void;
}

export function Shortcuts({ hasCharts = false, onOpen }: ShortcutsProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {SHORTCUTS.filter(({ route }) => hasCharts || route !== "Gauges").map(({ route, icon }) => (
        <Touchable
          key={route}
          onPress={() => onOpen(route)}
          style={[styles.shortcut, { backgroundColor: colors.card }]}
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
    flexBasis: MIN_SHORTCUT_WIDTH,
    alignItems: "center",
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
});
