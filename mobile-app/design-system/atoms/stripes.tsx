import { type ReactElement, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, Pattern, Rect } from "react-native-svg";
import { useColors } from "@/design-system/theme/theme-context";

/** Fills its parent with the stripes that mark missing live data. */
export function Stripes(): ReactElement {
  const colors = useColors();
  const patternId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id={patternId}
          width={16}
          height={16}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          <Rect width={8} height={16} fill={colors.background} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
}
