import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function ChartIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="water">
      <Rect x={70} y={30} width={220} height={130} rx={20} fill={colors.card} />
      <Path d="M92 66h176M92 100h176M92 134h176" stroke={colors.divider} strokeWidth={2} />
      <Path
        d="M92 124l32-12 26-38 34 30"
        fill="none"
        stroke={colors.water.accent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d="M198 100l70-34"
        stroke={colors.water.accent}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="1 12"
      />
      <Circle cx={318} cy={40} r={12} fill={colors.highlight} />
    </IllustrationFrame>
  );
}
