import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function ModuleIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="water">
      <Path
        d="M106 62a52 52 0 0 0 0 66M84 44a80 80 0 0 0 0 102M254 62a52 52 0 0 1 0 66M276 44a80 80 0 0 1 0 102"
        fill="none"
        stroke={colors.highlight}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Rect x={172} y={140} width={16} height={50} fill={colors.water.accent} />
      <Rect x={132} y={38} width={96} height={112} rx={22} fill={colors.foreground} />
      <Path
        d="M166 76l28 26-14 13V63l14 13-28 26"
        fill="none"
        stroke={colors.background}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={180} cy={133} r={4} fill={colors.energy.fill} />
    </IllustrationFrame>
  );
}
