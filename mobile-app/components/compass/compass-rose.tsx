import type { ReactElement } from "react";
import Svg, { Circle, Path, Text } from "react-native-svg";
import { FONTS, useColors } from "@/design-system";
import { getCompassPoint } from "@/domain/compass/compass-point";
import { t } from "@/i18n";

const RADIUS = 170;
const TICK_RADIUS = 160;
const LABEL_BASELINE = -122;

function listAngles(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function buildTickPath(stepDeg: number, length: number): string {
  return listAngles(stepDeg)
    .map((angleDeg) => {
      const angleRad = (angleDeg * Math.PI) / 180;
      const getPoint = (radius: number): string =>
        `${(radius * Math.sin(angleRad)).toFixed(2)} ${(-radius * Math.cos(angleRad)).toFixed(2)}`;
      return `M${getPoint(TICK_RADIUS)}L${getPoint(TICK_RADIUS - length)}`;
    })
    .join("");
}

const MINOR_TICKS = buildTickPath(5, 9);
const MAJOR_TICKS = buildTickPath(30, 16);

/** The graduated disc with north up. It fills its parent. */
export function CompassRose(): ReactElement {
  const colors = useColors();
  return (
    <Svg width="100%" height="100%" viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      <Circle r={RADIUS} fill={colors.card} />
      <Path d={MINOR_TICKS} stroke={colors.foregroundTertiary} strokeWidth={1.5} />
      <Path d={MAJOR_TICKS} stroke={colors.foreground} strokeWidth={3} />
      {listAngles(30).map((angleDeg) => {
        const isCardinal = angleDeg % 90 === 0;
        const cardinalColor = angleDeg === 0 ? colors.danger.accent : colors.foreground;
        return (
          <Text
            key={angleDeg}
            y={isCardinal ? LABEL_BASELINE + 6 : LABEL_BASELINE}
            transform={`rotate(${angleDeg})`}
            textAnchor="middle"
            fontFamily={isCardinal ? FONTS.black : FONTS.mono}
            fontSize={isCardinal ? 26 : 14}
            fill={isCardinal ? cardinalColor : colors.foregroundTertiary}
          >
            {isCardinal ? t(`compass.points.${getCompassPoint(angleDeg)}.short`) : angleDeg}
          </Text>
        );
      })}
    </Svg>
  );
}
