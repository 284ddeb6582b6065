import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function BellIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="energy">
      <Circle cx={64} cy={56} r={24} fill={colors.highlight} />
      <Water level={136} />
      <Circle cx={180} cy={126} r={10} fill={colors.foreground} />
      <Path
        d="M180 30a9 9 0 0 1 9 9c18 5 27 20 27 40 0 18 4 28 14 38H130c10-10 14-20 14-38 0-20 9-35 27-40a9 9 0 0 1 9-9z"
        fill={colors.foreground}
      />
      <Circle cx={226} cy={54} r={22} fill={colors.energy.accent} />
      <Path
        d="M216 54l7 7 13-14"
        fill="none"
        stroke={colors.card}
        strokeWidth={5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </IllustrationFrame>
  );
}
