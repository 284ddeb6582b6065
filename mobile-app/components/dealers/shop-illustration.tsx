import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function ShopIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={48} cy={42} r={20} fill={colors.highlight} />
      <Hills level={131} />
      <Water level={130} />
      <Rect x={190} y={62} width={112} height={62} fill={colors.card} />
      <Path
        d="M194 38h104l12 28a16 12 0 0 1-32 0 16 12 0 0 1-32 0 16 12 0 0 1-32 0 16 12 0 0 1-32 0z"
        fill={colors.water.accent}
      />
      <Rect x={204} y={88} width={46} height={22} rx={5} fill={colors.water.fill} />
      <Rect x={264} y={88} width={24} height={38} rx={5} fill={colors.foreground} />
      <Path
        d="M160 125h172M178 126v18M246 126v18M314 126v18"
        stroke={colors.foreground}
        strokeWidth={7}
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
