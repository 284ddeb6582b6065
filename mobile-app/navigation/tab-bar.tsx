import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  AppText,
  type GlyphName,
  Icon,
  RADIUS,
  SPACE,
  type ThemeColors,
  Touchable,
  useColors,
  useThemedStyles,
} from "@/design-system";
import { t } from "@/i18n";
import { CriticalAlarmBar } from "@/screens/alarms/critical-alarm-bar";
import { SaveProblemNotice } from "@/screens/sync/save-problem-notice";

const TABS = [
  { name: "Dashboard", icon: "speed" },
  { name: "Map", icon: "map" },
  { name: "Checklists", icon: "checklist" },
  { name: "Learn", icon: "menu-book" },
  { name: "Profile", icon: "person" },
] as const satisfies { name: string; icon: GlyphName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const selectedName = state.routes[state.index]?.name;
  return (
    <>
      {selectedName !== "Dashboard" && <CriticalAlarmBar />}
      <SaveProblemNotice />
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.xs) }]}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`common.tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selected]}>
                <Icon
                  name={icon}
                  size={24}
                  color={isSelected ? colors.primaryForeground : colors.foregroundTertiary}
                />
              </View>
              <AppText
                variant="tag"
                numberOfLines={1}
                allowFontScaling={false}
                color={isSelected ? colors.foreground : colors.foregroundTertiary}
                style={styles.label}
              >
                {t(`common.tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      flexDirection: "row",
      paddingTop: SPACE.s,
      paddingHorizontal: SPACE.xs,
      backgroundColor: colors.navigationBar,
    },
    tab: { flex: 1, alignItems: "center", gap: 2 },
    indicator: {
      width: 56,
      height: 30,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADIUS.round,
      overflow: "hidden",
    },
    selected: { backgroundColor: colors.primary },
    label: { fontSize: 11 },
  });
