import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useOutlineColor } from "@/components/map/use-outline-color";
import {
  AppText,
  type GlyphName,
  getSurfaceColor,
  Icon,
  RADIUS,
  SPACE,
  type Tone,
  useColors,
} from "@/design-system";

interface MapBannerProps {
  icon: GlyphName;
  label: string;
  tone?: Tone;
}

/** One line over the map, which lets touches through. */
export function MapBanner({ icon, label, tone = "neutral" }: MapBannerProps): ReactElement {
  const colors = useColors();
  const borderColor = useOutlineColor();
  return (
    <View style={[styles.banner, { backgroundColor: getSurfaceColor(colors, tone), borderColor }]}>
      <Icon name={icon} size={16} color={colors[tone].accent} />
      <AppText variant="tag" maxFontSizeMultiplier={1.3} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.gap,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
    pointerEvents: "none",
  },
  label: { flexShrink: 1, fontSize: 12 },
});
