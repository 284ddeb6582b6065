import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { MapTheme } from "@/domain/ports/map-view";

export const OWN_POSITION_SIZE = 46;

const NORTH_ARROW = "M23 9 L34 35 L23 29.5 L12 35 Z";

interface OwnPositionViewProps {
  /** The arrow's rotation; null draws a dot. */
  headingDeg: number | null;
  color: string;
  theme: MapTheme;
}

export function OwnPositionView({ headingDeg, color, theme }: OwnPositionViewProps): ReactElement {
  const center = OWN_POSITION_SIZE / 2;
  const paint = { fill: color, stroke: theme.contrastColor, strokeWidth: 2 };
  return (
    <View collapsable={false} style={{ width: OWN_POSITION_SIZE, height: OWN_POSITION_SIZE }}>
      <Svg width={OWN_POSITION_SIZE} height={OWN_POSITION_SIZE}>
        <Circle cx={center} cy={center} r={center - 1} fill={color} fillOpacity={0.2} />
        {headingDeg === null ? (
          <Circle cx={center} cy={center} r={8} {...paint} />
        ) : (
          <Path
            d={NORTH_ARROW}
            transform={`rotate(${headingDeg} ${center} ${center})`}
            strokeLinejoin="round"
            {...paint}
          />
        )}
      </Svg>
    </View>
  );
}
