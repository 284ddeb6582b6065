import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function CompassIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="water">
      <G transform="translate(180 95)">
        <Circle r={68} fill={colors.card} />
        <Path
          d="M0-58v10M0 58V48M-58 0h10M58 0H48"
          stroke={colors.foreground}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <G transform="rotate(40)">
          <Path d="M0-44L13 0h-26z" fill={colors.danger.accent} />
          <Path d="M0 44L13 0h-26z" fill={colors.foreground} />
        </G>
        <Circle r={5} fill={colors.card} />
        <Path d="M-62-62L62 62" stroke={colors.water.accent} strokeWidth={7} strokeLinecap="round" />
      </G>
    </IllustrationFrame>
  );
}
