import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { MetricValue, type MetricValueProps } from "@/design-system/atoms/metric-value";
import { Surface } from "@/design-system/atoms/surface";
import { useColors } from "@/design-system/theme/theme-context";
import { SPACE } from "@/design-system/tokens";
import { useWidth } from "@/design-system/use-width";

interface MetricCardProps extends Omit<MetricValueProps, "color" | "maxWidth"> {
  label: string;
  /** A word at the end of the label line, such as "Stale". */
  tag?: string;
  isDimmed?: boolean;
}

/** Cards stand two in a row, where a larger label would break mid-word. */
export const MAX_LABEL_FONT_SCALE = 1.6;

export function MetricCard({
  label,
  tag,
  isDimmed = false,
  value,
  unit,
  size,
}: MetricCardProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const spokenText = [label, `${value} ${unit}`.trim(), tag].filter(Boolean).join(", ");
  return (
    <Surface accessible aria-label={spokenText} style={[styles.card, isDimmed && styles.dimmed]}>
      <View onLayout={onLayout} style={styles.labels}>
        <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {label}
        </AppText>
        {tag && (
          <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} color={colors.foreground}>
            {tag}
          </AppText>
        )}
      </View>
      <MetricValue
        value={value}
        unit={unit}
        size={size}
        maxWidth={width}
        color={isDimmed ? colors.foregroundTertiary : undefined}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between", gap: 2 },
  dimmed: { opacity: 0.85 },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.s },
});
