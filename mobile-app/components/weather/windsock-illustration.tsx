import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function WindsockIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Path d="M40 56a13 13 0 0 1 0-26 19 19 0 0 1 36-2 14 14 0 0 1 4 28z" fill={colors.highlight} />
      <Hills level={131} />
      <Water level={130} />
      <Path d="M204 32l100 34-4 20-96-8z" fill={colors.highlight} />
      <Path d="M204 32l24 8-1 40-23-2zM254 49l22 7.5-3 27.3-21-1.8z" fill={colors.warning.accent} />
      <Rect x={194} y={24} width={8} height={122} rx={4} fill={colors.foreground} />
      <Rect x={168} y={138} width={60} height={14} rx={7} fill={colors.water.accent} />
    </IllustrationFrame>
  );
}
