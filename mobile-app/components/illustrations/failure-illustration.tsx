import type { ReactElement } from "react";
import { Circle } from "react-native-svg";
import { Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function FailureIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Water level={122} />
      <Circle cx={180} cy={92} r={46} fill="none" stroke={colors.highlight} strokeWidth={28} />
      <Circle
        cx={180}
        cy={92}
        r={46}
        fill="none"
        stroke={colors.danger.accent}
        strokeWidth={28}
        strokeDasharray={36.13}
        strokeDashoffset={18}
      />
      <Circle
        cx={180}
        cy={92}
        r={67}
        fill="none"
        stroke={colors.foreground}
        strokeWidth={3}
        strokeDasharray="2 8"
        strokeLinecap="round"
      />
    </IllustrationFrame>
  );
}
