import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";
import { ListGroup } from "@/design-system/molecules/list-group";
import { useThemedStyles } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { RADIUS, SPACE } from "@/design-system/tokens";

interface SkeletonProps {
  /** Spoken by screen readers. */
  label: string;
  rowCount?: number;
  /** Adds a main card of this height above the rows. */
  cardHeight?: number;
}

/** The outline of a list that is loading. */
export function Skeleton({ label, rowCount = 4, cardHeight }: SkeletonProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const indexes = Array.from({ length: rowCount }, (_, index) => index);
  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={[styles.skeleton, pulseStyle]}>
      {cardHeight !== undefined && (
        <View style={[styles.card, { height: cardHeight }]}>
          <View style={[styles.line, { width: "30%" }]} />
          <View style={styles.value} />
          <View style={[styles.line, { width: "70%" }]} />
        </View>
      )}
      <ListGroup>
        {indexes.map((index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: "65%" }]} />
              <View style={[styles.line, { width: "40%" }]} />
            </View>
          </View>
        ))}
      </ListGroup>
    </Animated.View>
  );
}

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    skeleton: { gap: SPACE.gap },
    card: { gap: SPACE.m, padding: SPACE.l, borderRadius: RADIUS.mainCard, backgroundColor: colors.card },
    value: { flex: 1, borderRadius: RADIUS.tile, backgroundColor: colors.divider },
    row: {
      height: 64,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACE.m,
      paddingHorizontal: SPACE.card,
    },
    tile: { width: 42, height: 42, borderRadius: RADIUS.tile, backgroundColor: colors.divider },
    lines: { flex: 1, gap: SPACE.s },
    line: { height: 11, borderRadius: RADIUS.round, backgroundColor: colors.divider },
  });
