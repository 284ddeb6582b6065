import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { StepViewModel } from "@/components/weather/weather-view-model";
import { AppText, MetricValue, SPACE, Surface, useColors } from "@/design-system";
import { getCompassPoint } from "@/domain/compass/compass-point";
import { t } from "@/i18n";

interface CurrentConditionsProps {
  /** Undefined when the forecast has a gap at the current time. */
  step: StepViewModel | undefined;
  lastUpdatedText: string;
}

export function CurrentConditions({ step, lastUpdatedText }: CurrentConditionsProps): ReactElement {
  const { foregroundSecondary } = useColors();
  return (
    <Surface isMain tone={step ? "water" : "neutral"} style={styles.card}>
      {step ? (
        <View accessible aria-label={step.spokenText} style={styles.columns}>
          <View style={styles.sky}>
            <MetricValue value={step.temperature} unit="" size="main" />
            <AppText variant="rowTitle">{step.description}</AppText>
          </View>
          <View style={styles.wind}>
            <AppText variant="label" color={foregroundSecondary}>
              {t("weather.windFrom", {
                direction: t(`compass.points.${getCompassPoint(step.windDeg)}.short`),
              })}
            </AppText>
            <MetricValue value={step.wind.value} unit={step.wind.unit} size="large" />
            <AppText variant="secondary" color={foregroundSecondary}>
              {step.gust ? t("weather.gusts", { speed: step.gust.text }) : t("weather.noGusts")}
            </AppText>
          </View>
        </View>
      ) : (
        <AppText variant="subheading">{t("weather.noCurrentStep")}</AppText>
      )}
      <AppText variant="caption" color={foregroundSecondary}>
        {lastUpdatedText}
      </AppText>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m },
  columns: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACE.m,
  },
  sky: { flexShrink: 1 },
  // Left-aligned, so that it lines up with the temperature when it wraps under it.
  wind: { gap: SPACE.xs },
});
