import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { AppText } from "@/design-system/atoms/app-text";
import { MetricValue, type MetricValueProps } from "@/design-system/atoms/metric-value";
import { Stripes } from "@/design-system/atoms/stripes";
import { useColors } from "@/design-system/theme/theme-context";
import type { Tone } from "@/design-system/theme/themes";
import { RADIUS, SPACE, TRANSITION_MS } from "@/design-system/tokens";
import { useWidth } from "@/design-system/use-width";

interface LevelCardProps extends Omit<MetricValueProps, "color" | "maxWidth"> {
  label: string;
  /** From 0 to 1. Null draws the stripes for missing data. */
  ratio: number | null;
  tone: Tone;
}

function LevelFill({ ratio, tone }: { ratio: number; tone: Tone }): ReactElement {
  const { fill, accent } = useColors()[tone];
  const scale = useSharedValue(ratio);
  useEffect(() => scale.set(withTiming(ratio, { duration: TRANSITION_MS })), [scale, ratio]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: scale.get() }] }));
  return (
    <Animated.View
      style={[
        StyleSheet.absoluteFill,
        styles.fill,
        { backgroundColor: fill, borderColor: accent },
        scaleStyle,
      ]}
    />
  );
}

/** A card that is filled from the left up to a level. */
export function LevelCard({ label, ratio, tone, value, unit, size = "main" }: LevelCardProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const isMissing = ratio === null;
  // A nearly empty level has too little fill to show its tone.
  const dangerColor = !isMissing && tone === "danger" ? colors.danger.accent : undefined;
  return (
    <View
      accessible
      aria-label={`${label}, ${value} ${unit}`.trim()}
      style={[styles.card, { backgroundColor: colors.card }]}
    >
      {isMissing ? <Stripes /> : <LevelFill ratio={ratio} tone={tone} />}
      <View style={styles.content}>
        <AppText variant="label" color={colors.foregroundSecondary} onLayout={onLayout} style={styles.label}>
          {label}
        </AppText>
        <MetricValue
          value={value}
          unit={unit}
          size={size}
          maxWidth={width}
          color={isMissing ? colors.foregroundTertiary : dangerColor}
        />
      </View>
      {dangerColor && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: dangerColor }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.mainCard, overflow: "hidden" },
  outline: { borderRadius: RADIUS.mainCard, borderWidth: 2 },
  fill: { transformOrigin: "left", borderBottomWidth: 7 },
  content: { paddingHorizontal: SPACE.l, paddingTop: SPACE.card, paddingBottom: SPACE.gap },
  // The label can contain a unit such as kWh, whose case matters.
  label: { textTransform: "none" },
});
