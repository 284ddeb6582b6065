import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useDebouncedValue } from "@/components/common/use-debounced-value";
import { CompassRose } from "@/components/compass/compass-rose";
import {
  AppText,
  MetricValue,
  SPACE,
  TRANSITION_MS,
  useAnnouncement,
  useColors,
  useWidth,
} from "@/design-system";
import { getCompassPoint } from "@/domain/compass/compass-point";
import type { NorthReference } from "@/domain/compass/north-reference";
import { getAngleDifferenceDeg } from "@/domain/geo/geodesy";
import { MISSING_VALUE } from "@/domain/units/formatter";
import { t } from "@/i18n";

/** A screen reader speaks the compass point once it has been held this long. */
const ANNOUNCEMENT_DELAY_MS = 1_500;

/** The share of the card's width that lies inside the ring of labels. */
const READOUT_WIDTH_RATIO = 0.6;

interface CompassCardProps {
  /** Null before the first reading. */
  headingDeg: number | null;
  reference: NorthReference;
}

function RotatingRose({ headingDeg }: { headingDeg: number }): ReactElement {
  const rotationDeg = useSharedValue(headingDeg);
  // Not wrapped at 360, so that the rotation from 359 to 0 is one degree.
  const targetDeg = useRef(headingDeg);
  useEffect(() => {
    targetDeg.current += getAngleDifferenceDeg(targetDeg.current, headingDeg);
    rotationDeg.set(
      withTiming(targetDeg.current, { duration: TRANSITION_MS, easing: Easing.out(Easing.quad) }),
    );
  }, [headingDeg, rotationDeg]);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-rotationDeg.get()}deg` }] }));
  return (
    <Animated.View aria-hidden testID="compass-rose" style={[StyleSheet.absoluteFill, rotationStyle]}>
      <CompassRose />
    </Animated.View>
  );
}

export function CompassCard({ headingDeg, reference }: CompassCardProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const readoutWidth = width && width * READOUT_WIDTH_RATIO;
  const point = headingDeg === null ? null : getCompassPoint(headingDeg);
  const degrees = Math.round(headingDeg ?? 0) % 360;
  const referenceName = t(`compass.references.${reference}`);
  const steadyPoint = useDebouncedValue(point, ANNOUNCEMENT_DELAY_MS, null);
  useAnnouncement(steadyPoint && t(`compass.points.${steadyPoint}.long`));

  const spokenText = point
    ? t("compass.spokenHeading", {
        degrees,
        point: t(`compass.points.${point}.long`),
        reference: referenceName,
      })
    : t("compass.waiting");
  return (
    <View accessible role="img" aria-label={spokenText} onLayout={onLayout} style={styles.card}>
      <RotatingRose headingDeg={headingDeg ?? 0} />
      <Svg width={22} height={22} viewBox="0 0 22 22" style={styles.lubberMark}>
        <Path d="M0 0h22L11 22z" fill={colors.water.accent} />
      </Svg>
      <View style={[styles.readout, { maxWidth: readoutWidth }]}>
        <MetricValue
          value={point ? `${degrees}°` : MISSING_VALUE}
          unit=""
          size="main"
          maxWidth={readoutWidth}
        />
        <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.caption}>
          {point ? `${t(`compass.points.${point}.short`)} · ${referenceName}` : t("compass.waiting")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: "100%",
    maxWidth: 380,
    aspectRatio: 1,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: SPACE.m,
  },
  lubberMark: { position: "absolute", top: -SPACE.m },
  readout: { alignItems: "center" },
  caption: { fontSize: 13, lineHeight: 18, textAlign: "center" },
});
