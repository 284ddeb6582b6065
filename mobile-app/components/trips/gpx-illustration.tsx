import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { IllustrationFrame, useColors } from "@/design-system";

export function GpxIllustration(): ReactElement {
  const { energy, water, foreground, card, divider } = useColors();
  const stroke = { fill: "none", strokeWidth: 5, strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return (
    <IllustrationFrame tone="energy">
      <Path
        d="M136 26h66l34 34v88a16 16 0 0 1-16 16h-84a16 16 0 0 1-16-16V42a16 16 0 0 1 16-16z"
        fill={card}
      />
      <Path d="M202 26l34 34h-24a10 10 0 0 1-10-10z" fill={divider} />
      <Path d="M146 136l14-44 26 20 20-30" stroke={water.accent} {...stroke} />
      <Circle cx={146} cy={136} r={7} fill={foreground} />
      <Circle cx={206} cy={82} r={7} fill={foreground} />
      <Circle cx={240} cy={144} r={24} fill={energy.accent} />
      <Path d="M240 132v23m-10-10l10 10 10-10" stroke={card} {...stroke} />
    </IllustrationFrame>
  );
}
