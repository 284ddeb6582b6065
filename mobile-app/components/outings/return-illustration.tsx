import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { Boat } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function ReturnIllustration(): ReactElement {
  const colors = useColors();
  const lineProps = {
    fill: "none",
    strokeWidth: 5,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return (
    <IllustrationFrame tone="water">
      <Path d="M0 0h62c22 34-10 56 6 92s4 70-14 98H0z" fill={colors.energy.fill} />
      <Path d="M120 26h34M296 168h40M118 170h52" stroke={colors.highlight} {...lineProps} strokeWidth={3.5} />
      <Path d="M84 100c30-22 56-30 88-30" stroke={colors.water.accent} {...lineProps} />
      <Path
        d="M286 70c46 4 46 62-8 66-70 6-130 0-188-22"
        stroke={colors.water.accent}
        strokeDasharray="1 12"
        {...lineProps}
      />
      <Boat transform="translate(198 68) scale(0.46)" />
      <Circle cx={66} cy={108} r={20} fill={colors.foreground} />
      <Path d="M55 109l11-11 11 11h-3v9H58v-9z" fill={colors.card} />
    </IllustrationFrame>
  );
}
