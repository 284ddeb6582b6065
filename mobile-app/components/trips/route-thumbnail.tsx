import type { Coordinate } from "@leeway/contract/fields";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline, Rect } from "react-native-svg";
import { RADIUS, useColors } from "@/design-system";
import { projectThumbnail } from "@/domain/map/thumbnail";

const MARGIN = 11;

/** The outline of a trip or a track, north up, with a hollow start and a solid end. `size` is in points. */
export function RouteThumbnail({
  path,
  size = 60,
}: {
  path: readonly Coordinate[];
  size?: number;
}): ReactElement {
  const { water, card } = useColors();
  const points = projectThumbnail(path, { width: size, height: size }, MARGIN);
  const [start] = points;
  const end = points.at(-1);
  return (
    <View aria-hidden>
      <Svg width={size} height={size}>
        <Rect width={size} height={size} rx={RADIUS.tile} fill={water.fill} />
        <Polyline
          points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ")}
          fill="none"
          stroke={water.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {end && <Circle cx={end.x} cy={end.y} r={4} fill={water.accent} />}
        {start && (
          <Circle cx={start.x} cy={start.y} r={3.5} fill={card} stroke={water.accent} strokeWidth={2} />
        )}
      </Svg>
    </View>
  );
}
