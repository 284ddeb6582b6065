import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function OfflineIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Hills level={131} />
      <Water level={130} />
      <Path d="M196 98a22 22 0 0 1-2-44 32 32 0 0 1 61-8 26 26 0 0 1 5 52z" fill={colors.highlight} />
      <Path d="M192 22l72 88" stroke={colors.warning.accent} strokeWidth={7} strokeLinecap="round" />
      <Path d="M96 142l10-62h16l10 62z" fill={colors.foreground} />
      <Rect x={102} y={64} width={24} height={13} rx={4} fill={colors.warning.accent} />
      <Rect x={82} y={138} width={64} height={14} rx={7} fill={colors.water.accent} />
    </IllustrationFrame>
  );
}
