import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, MAX_LABEL_FONT_SCALE, MetricValue, SPACE, Surface, useColors } from "@/design-system";
import { t } from "@/i18n";

const DIAMETER = 116;
/** Leaves a margin inside the arc. */
const MAX_VALUE_WIDTH = 76;
const SWEEP_DEG = 250;

export function ThrottleGauge({
  throttlePct,
  isDimmed,
}: {
  throttlePct: number | null;
  isDimmed: boolean;
}): ReactElement {
  const colors = useColors();
  const { value, unit } = useFormatter().formatPercent(throttlePct);
  const label = t("dashboard.gauges.throttle");
  return (
    <Surface accessible aria-label={`${label}, ${value} ${unit}`.trim()} style={styles.card}>
      <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
      <View style={styles.dial}>
        {/* The library's animated variant would render from JavaScript on every animation frame. */}
        <CircularProgress
          size={DIAMETER}
          width={13}
          fill={throttlePct ?? 0}
          arcSweepAngle={SWEEP_DEG}
          rotation={-SWEEP_DEG / 2}
          lineCap="round"
          tintColor={isDimmed ? colors.foregroundTertiary : colors.water.accent}
          backgroundColor={colors.divider}
        >
          {() => (
            <MetricValue
              value={value}
              unit={unit}
              maxWidth={MAX_VALUE_WIDTH}
              color={isDimmed ? colors.foregroundTertiary : undefined}
            />
          )}
        </CircularProgress>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACE.s, paddingBottom: 0 },
  dial: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
