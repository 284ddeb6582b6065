import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";
import { Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function PinIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={308} cy={46} r={22} fill={colors.highlight} />
      <Hills level={113} />
      <Water level={112} />
      <Ellipse cx={204} cy={140} rx={40} ry={9} fill="none" stroke={colors.water.accent} strokeWidth={3.5} />
      <Path d="M204 140c-24-30-38-48-38-70a38 38 0 0 1 76 0c0 22-14 40-38 70z" fill={colors.foreground} />
      <Circle cx={204} cy={69} r={14} fill={colors.warning.fill} />
    </IllustrationFrame>
  );
}
