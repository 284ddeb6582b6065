import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function MessageIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="energy">
      <Circle cx={304} cy={46} r={22} fill={colors.highlight} />
      <Water level={136} />
      <G transform="rotate(-8 190 78)" strokeWidth={6} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M84 58h32M62 78h54M92 98h24" stroke={colors.energy.accent} />
        <Rect x={134} y={40} width={112} height={76} rx={14} fill={colors.foreground} />
        <Path d="M150 57l40 29 40-29" fill="none" stroke={colors.energy.fill} />
      </G>
    </IllustrationFrame>
  );
}
