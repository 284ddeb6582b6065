import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import type { MapTheme } from "@/domain/ports/map-view";

export const OWN_POSITION_SIZE = 46;

const NORTH_ARROW = "M23 11 L32 33 L23 28.5 L14 33 Z";
/** An opaque disc keeps the arrow legible over another marker. */
const DISC_RADIUS = 16;

interface OwnPositionViewProps {
  /** The arrow's rotation; null draws a dot. */
  headingDeg: number | null;
  color: string;
  theme: MapTheme;
}

export function OwnPositionView({ headingDeg, color, theme }: OwnPositionViewProps): ReactElement {
  const center = OWN_POSITION_SIZE / 2;
  return (
    <View collapsable={false} style={{ width: OWN_POSITION_SIZE, height: OWN_POSITION_SIZE }}>
      <Svg width={OWN_POSITION_SIZE} height={OWN_POSITION_SIZE}>
        <Circle cx={center} cy={center} r={center - 1} fill={color} fillOpacity={0.25} />
        <Circle cx={center} cy={center} r={DISC_RADIUS} fill={theme.contrastColor} />
        {headingDeg === null ? (
          <Circle cx={center} cy={center} r={9} fill={color} />
        ) : (
          <Path d={NORTH_ARROW} transform={`rotate(${headingDeg} ${center} ${center})`} fill={color} />
        )}
      </Svg>
    </View>
  );
}
