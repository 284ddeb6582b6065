import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { useColors } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";
import { RADIUS, SPACE } from "@/design-system/tokens";

interface PillProps {
  label: string;
  icon?: GlyphName;
  tone?: Tone;
  /** Uses the card colour in place of the tone's fill, for a pill on the screen's background or on a fill. */
  isRaised?: boolean;
}

export function Pill({ label, icon, tone = "neutral", isRaised = false }: PillProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.pill, { backgroundColor: isRaised ? colors.card : colors[tone].fill }]}>
      {icon && <Icon name={icon} size={16} color={colors[tone].accent} />}
      <AppText variant="tag" maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 32,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
