import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function LogbookIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="energy">
      <Circle cx={322} cy={38} r={14} fill={colors.highlight} />
      <Rect x={66} y={34} width={228} height={130} rx={16} fill={colors.foreground} />
      <Rect x={73} y={27} width={106} height={129} rx={12} fill={colors.card} />
      <Rect x={181} y={27} width={106} height={129} rx={12} fill={colors.card} />
      <Rect x={84} y={39} width={84} height={105} rx={8} fill={colors.water.fill} />
      <Path
        d="M146 124c-40 4-56-34-44-62 8-16 18 2 22 20s12 30 22 42z"
        fill="none"
        stroke={colors.water.accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Circle cx={146} cy={124} r={7} fill={colors.foreground} />
      <Path d="M198 56h38" stroke={colors.foreground} strokeWidth={8} strokeLinecap="round" />
      <Path
        d="M197 84h74M197 104h74M197 124h46"
        stroke={colors.divider}
        strokeWidth={6}
        strokeLinecap="round"
      />
      <Path d="M254 27h18v38l-9-8-9 8z" fill={colors.energy.accent} />
    </IllustrationFrame>
  );
}
