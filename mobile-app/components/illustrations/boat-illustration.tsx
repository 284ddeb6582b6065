import type { ReactElement } from "react";
import { Circle } from "react-native-svg";
import { Boat, Hills, useHighlightColor, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame } from "@/design-system";

export function BoatIllustration(): ReactElement {
  const highlightColor = useHighlightColor();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={290} cy={58} r={30} fill={highlightColor} />
      <Hills level={119} />
      <Water level={118} />
      <Boat transform="translate(104 122)" />
    </IllustrationFrame>
  );
}
