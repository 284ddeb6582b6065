import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { type DayViewModel, WIND_APPEARANCE } from "@/components/weather/weather-view-model";
import { AppText, Icon, MIN_TOUCH_SIZE, RADIUS, SPACE, Touchable, useColors } from "@/design-system";
import { t } from "@/i18n";

/** The gap is inside each touch target, so that six targets fit a screen 320 points wide. */
const TILE_INSET = 2;

interface DayTabsProps {
  days: readonly DayViewModel[];
  selectedStartMs: number;
  onSelect(startMs: number): void;
}

/** Shows every day at once: in one row, or in two with large text. */
export function DayTabs({ days, selectedStartMs, onSelect }: DayTabsProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = days.length * MIN_TOUCH_SIZE * fontScale <= width - 2 * SPACE.margin;
  const columnCount = fitsOneRow ? days.length : Math.ceil(days.length / 2);
  return (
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
            // Rounded down, because a sum just above 100 % would wrap the last day.
            style={[styles.day, { flexBasis: `${Math.floor(99 / columnCount)}%` }]}
          >
            <View style={[styles.tile, { backgroundColor: isSelected ? colors.primary : colors.card }]}>
              <AppText variant="tag" color={color}>
                {name}
              </AppText>
              <AppText variant="rowTitle" color={color}>
                {maxTemperature}
              </AppText>
            </View>
            {icon && (
              <View style={[styles.windBadge, { backgroundColor: colors[tone].fill }]}>
                <Icon name={icon} size={14} color={colors[tone].accent} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACE.xs,
    margin: -TILE_INSET,
    marginBottom: TILE_INSET,
  },
  day: { flexGrow: 1, padding: TILE_INSET },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    paddingTop: SPACE.s,
    paddingBottom: SPACE.m,
    borderRadius: RADIUS.tile,
  },
  // Straddles the tile's bottom edge, where it takes no width from the text.
  windBadge: {
    position: "absolute",
    bottom: -6,
    alignSelf: "center",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.round,
  },
});
