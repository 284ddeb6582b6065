import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function RouteIllustration(): ReactElement {
  const { energy, water, foreground, card } = useColors();
  return (
    <IllustrationFrame tone="water">
      <Path d="M0 0h150c-8 30-44 34-70 50S28 78 0 104z" fill={energy.fill} />
      <Path d="M360 190H206c12-26 46-28 76-40s50-34 78-38z" fill={energy.fill} />
      <Path
        d="M66 140l84-46 62 22 68-30"
        fill="none"
        stroke={foreground}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeDasharray="1 11"
      />
      <Circle cx={66} cy={140} r={11} fill={card} stroke={foreground} strokeWidth={5} />
      <Circle cx={150} cy={94} r={8} fill={foreground} />
      <Circle cx={212} cy={116} r={8} fill={foreground} />
      <Path d="M284 86c-15-17-23-28-23-40a23 23 0 0 1 46 0c0 12-8 23-23 40z" fill={water.accent} />
      <Circle cx={284} cy={46} r={8} fill={water.fill} />
    </IllustrationFrame>
  );
}
