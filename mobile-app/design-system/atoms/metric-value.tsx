import type { ReactElement } from "react";
import { StyleSheet, Text, useWindowDimensions } from "react-native";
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
  /** The text shrinks to fit this width. */
  maxWidth?: number;
}

/** Values start large, so they follow the phone's text size only this far. */
const MAX_FONT_SCALE = 1.3;

/** Archivo's line above and below the baseline, relative to the font size. */
const ASCENT = 0.878;
const DESCENT = 0.21;

/** Archivo's approximate advance width, relative to the font size. */
function getCharacterWidth(character: string): number {
  if (".:/ ".includes(character)) return 0.3;
  return "MWm%—".includes(character) ? 1 : 0.62;
}

function estimateWidth(text: string, fontSize: number): number {
  return fontSize * [...text].reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Heavy tabular digits, with a smaller unit on the same baseline. */
export function MetricValue({
  value,
  unit,
  size = "medium",
  color,
  maxWidth = Infinity,
}: MetricValueProps): ReactElement {
  const colors = useColors();
  const fullSize = SIZES[size];
  const fullWidth = estimateWidth(value, fullSize.valueSize) + estimateWidth(` ${unit}`, fullSize.unitSize);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const scale = Math.min(fontScale, maxWidth / fullWidth);
  // Keeps the height and the baseline of text that has shrunk, so that values side by side align.
  const lostSize = (fontScale - scale) * fullSize.valueSize;
  const valueSize = scale * fullSize.valueSize;
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={[
        styles.value,
        { color: color ?? colors.foreground, fontSize: valueSize, letterSpacing: -0.03 * valueSize },
        { marginTop: ASCENT * lostSize, marginBottom: DESCENT * lostSize },
      ]}
    >
      {value}
      {unit !== "" && (
        <Text style={[styles.unit, { fontSize: scale * fullSize.unitSize }]}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: FONTS.extraBold, fontVariant: ["tabular-nums"], includeFontPadding: false },
  unit: { fontFamily: FONTS.bold, letterSpacing: 0 },
});
