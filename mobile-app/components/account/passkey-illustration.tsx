import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function PasskeyIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="water">
      <Circle cx={118} cy={95} r={66} fill={colors.highlight} />
      <Path d="M150 84h122l14 11-14 11h-8v22h-18v-22h-12v14h-18v-14h-66z" fill={colors.foreground} />
      <Circle cx={118} cy={95} r={44} fill={colors.foreground} />
      <Path
        d="M95 100v-5a23 23 0 0 1 46 0v8M106 116V95a12 12 0 0 1 24 0v20M118 95v26"
        fill="none"
        stroke={colors.water.fill}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
