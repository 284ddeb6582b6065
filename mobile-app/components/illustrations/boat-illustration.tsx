import type { ReactElement } from "react";
import { Circle } from "react-native-svg";
import { Boat, Hills, Water } from "@/components/illustrations/shapes";
import { IllustrationFrame, useColors } from "@/design-system";

export function BoatIllustration(): ReactElement {
  const colors = useColors();
  return (
    <IllustrationFrame tone="warning">
      <Circle cx={290} cy={58} r={30} fill={colors.highlight} />
      <Hills level={119} />
      <Water level={118} />
      <Boat transform="translate(104 122)" />
    </IllustrationFrame>
  );
}
