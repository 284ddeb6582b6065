import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useColors } from "@/design-system/theme/theme-context";
import type { ThemeColors, Tone } from "@/design-system/theme/themes";
import { RADIUS, SPACE } from "@/design-system/tokens";

interface SurfaceProps extends ViewProps {
  tone?: Tone;
  /** The larger radius and padding of a screen's dominant card. */
  isMain?: boolean;
}

export function getSurfaceColor(colors: ThemeColors, tone: Tone): string {
  return tone === "neutral" ? colors.card : colors[tone].fill;
}

export function Surface({ tone = "neutral", isMain = false, style, ...props }: SurfaceProps): ReactElement {
  const backgroundColor = getSurfaceColor(useColors(), tone);
  return <View style={[styles.card, isMain && styles.main, { backgroundColor }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.card,
    paddingHorizontal: SPACE.margin,
    overflow: "hidden",
  },
  main: { borderRadius: RADIUS.mainCard, paddingVertical: SPACE.margin, paddingHorizontal: SPACE.l },
});
