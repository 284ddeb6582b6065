import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

/** An open book under a magnifying glass. */
export function SearchIllustration(): ReactElement {
  const { card, foreground, water, warning } = useColors();
  return (
    <IllustrationFrame tone="water">
      <Path
        d="M168 52c-24-16-56-18-88-10v100c32-8 64-6 88 10 24-16 56-18 88-10V42c-32-8-64-6-88 10zv100"
        fill={card}
        stroke={water.accent}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M98 66q28-4 52 6M98 88q28-4 52 6M98 110q18-3 34 1M186 72q24-10 52-6"
        fill="none"
        stroke={water.accent}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path d="M268 138l26 26" stroke={foreground} strokeWidth={12} strokeLinecap="round" />
      <Circle cx={244} cy={114} r={32} fill={warning.fill} stroke={foreground} strokeWidth={7} />
    </IllustrationFrame>
  );
}
