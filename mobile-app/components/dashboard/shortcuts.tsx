import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, RADIUS, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

const SHORTCUTS = [
  { route: "Weather", icon: "air" },
  { route: "Compass", icon: "explore" },
  { route: "Alarms", icon: "notifications" },
  { route: "Logbook", icon: "history" },
] as const;

export function Shortcuts({
  onOpen,
}: {
  onOpen(route: (typeof SHORTCUTS)[number]["route"]): void;
}): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon }) => (
        <Touchable
          key={route}
          onPress={() => onOpen(route)}
          style={[styles.shortcut, { backgroundColor: colors.card }]}
        >
          <Icon name={icon} />
          <AppText variant="tag" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
            {t(`dashboard.shortcuts.${route}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.s },
  shortcut: { flex: 1, alignItems: "center", paddingVertical: SPACE.s, borderRadius: RADIUS.control },
});
