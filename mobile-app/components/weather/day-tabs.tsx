import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { type DayViewModel, WIND_APPEARANCE } from "@/components/weather/weather-view-model";
import { AppText, Icon, RADIUS, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

interface DayTabsProps {
  days: readonly DayViewModel[];
  selectedStartMs: number;
  onSelect(startMs: number): void;
}

export function DayTabs({ days, selectedStartMs, onSelect }: DayTabsProps): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View role="radiogroup" aria-label={t("weather.days")} style={styles.days}>
        {days.map(({ startMs, name, maxTemperature, windLevel, spokenText }) => {
          const isSelected = startMs === selectedStartMs;
          const color = isSelected ? colors.primaryForeground : colors.foreground;
          const { icon, tone } = WIND_APPEARANCE[windLevel];
          return (
            <Touchable
              key={startMs}
              role="radio"
              aria-label={spokenText}
              aria-checked={isSelected}
              onPress={() => onSelect(startMs)}
              style={[styles.day, { backgroundColor: isSelected ? colors.primary : colors.card }]}
            >
              <AppText variant="tag" color={color}>
                {name}
              </AppText>
              <View style={styles.temperature}>
                {icon && <Icon name={icon} size={14} color={isSelected ? color : colors[tone].accent} />}
                <AppText variant="rowTitle" color={color}>
                  {maxTemperature}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.margin },
  content: { flexGrow: 1, paddingHorizontal: SPACE.margin },
  days: { flexGrow: 1, flexDirection: "row", gap: 6 },
  day: {
    flexGrow: 1,
    minWidth: 54,
    alignItems: "center",
    paddingVertical: SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  temperature: { flexDirection: "row", alignItems: "center", gap: 2 },
});
