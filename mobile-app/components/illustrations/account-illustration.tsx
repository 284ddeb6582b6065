import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function AccountIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="energy">
      <Circle cx={300} cy={50} r={22} fill={colors.highlight} />
      <Water level={134} />
      <Path d="M154 80V62a26 26 0 0 1 52 0v18" fill="none" stroke={colors.energy.accent} strokeWidth={11} />
      <Rect x={134} y={76} width={92} height={76} rx={18} fill={colors.foreground} />
      <Circle cx={180} cy={106} r={10} fill={colors.energy.fill} />
      <Rect x={175.5} y={108} width={9} height={24} rx={4.5} fill={colors.energy.fill} />
    </IllustrationFrame>
  );
}
