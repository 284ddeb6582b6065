import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ConditionIcon } from "@/components/weather/condition-icon";
import { type StepViewModel, WIND_APPEARANCE } from "@/components/weather/weather-view-model";
import { AppText, FONTS, Icon, RADIUS, SPACE, useColors } from "@/design-system";
import { t } from "@/i18n";

export function StepRow({ step }: { step: StepViewModel }): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const { icon, tone } = WIND_APPEARANCE[step.windLevel];
  return (
    <View accessible aria-label={step.spokenText} style={styles.row}>
      <AppText variant="caption" color={colors.foreground} style={[styles.time, { width: 38 * fontScale }]}>
        {step.time}
      </AppText>
      <ConditionIcon condition={step.condition} isNight={step.isNight} />
      <View style={[styles.sky, { flexBasis: 80 * fontScale }]}>
        <AppText variant="rowTitle">{step.temperature}</AppText>
        <AppText variant="secondary">{step.description}</AppText>
      </View>
      <View style={[styles.wind, { backgroundColor: colors[tone].fill }]}>
        <View style={styles.speed}>
          {/* The arrow points downwind. */}
          <View style={{ transform: [{ rotate: `${step.windDeg + 180}deg` }] }}>
            <Icon name="navigation" size={16} />
          </View>
          <AppText variant="button">{step.wind.value}</AppText>
          {icon && <Icon name={icon} size={16} color={colors[tone].accent} />}
        </View>
        {step.gust && (
          <AppText variant="tag" color={colors.foregroundSecondary}>
            {t("weather.stepGusts", { speed: step.gust.value })}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    // Keeps the wind in its column when large text wraps it to a second line.
    justifyContent: "flex-end",
    gap: SPACE.s,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.s,
  },
  time: { fontFamily: FONTS.monoBold },
  sky: { flexGrow: 1 },
  wind: {
    minWidth: 76,
    minHeight: 48,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.tile,
  },
  speed: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
});
