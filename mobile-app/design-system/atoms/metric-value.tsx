import type { ReactElement } from "react";
import { StyleSheet, Text } from "react-native";
import { useColors } from "@/design-system/theme/theme-context";
import { FONTS } from "@/design-system/tokens";

const SIZES = {
  main: { valueSize: 76, unitSize: 34 },
  large: { valueSize: 44, unitSize: 21 },
  medium: { valueSize: 28, unitSize: 14 },
  small: { valueSize: 22, unitSize: 13 },
} as const;

export interface MetricValueProps {
  value: string;
  unit: string;
  size?: keyof typeof SIZES;
  color?: string;
}

/** Heavy tabular digits, with a smaller unit on the same baseline. */
export function MetricValue({ value, unit, size = "medium", color }: MetricValueProps): ReactElement {
  const colors = useColors();
  const { valueSize, unitSize } = SIZES[size];
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
      style={[
        styles.value,
        { color: color ?? colors.foreground, fontSize: valueSize, letterSpacing: -0.03 * valueSize },
      ]}
    >
      {value}
      {unit !== "" && <Text style={[styles.unit, { fontSize: unitSize }]}>{` ${unit}`}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: FONTS.extraBold, fontVariant: ["tabular-nums"], includeFontPadding: false },
  unit: { fontFamily: FONTS.bold, letterSpacing: 0 },
});
