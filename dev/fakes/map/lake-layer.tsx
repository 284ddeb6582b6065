import { curveCatmullRomClosed, line } from "d3-shape";
import type { ReactElement } from "react";
import { G, Path, Text } from "react-native-svg";
import type { Point } from "@/domain/map/viewport";
import type { MapTheme } from "@/domain/ports/map-view";
import { SHORELINES, TOWNS } from "../../simulation/lake";
import type { SvgCamera } from "./use-svg-camera";

const traceShoreline = line<Point>(
  (point) => point.x,
  (point) => point.y,
).curve(curveCatmullRomClosed);

const TOWNS_BY_POPULATION = [...TOWNS].sort((a, b) => b.population - a.population);
const LABEL_SPACING = { x: 92, y: 26 };

interface TownLabel extends Point {
  name: string;
}

/** Where two labels would overlap, the larger town keeps its own. */
function layOutTownLabels(camera: SvgCamera): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const town of TOWNS_BY_POPULATION) {
    const { x, y } = camera.project(town);
    const overlaps = labels.some(
      (label) => Math.abs(label.x - x) < LABEL_SPACING.x && Math.abs(label.y - y) < LABEL_SPACING.y,
    );
    if (!overlaps) labels.push({ name: town.name, x, y });
  }
  return labels;
}

interface LakeLayerProps {
  camera: SvgCamera;
  theme: MapTheme;
}

export function LakeLayer({ camera, theme }: LakeLayerProps): ReactElement {
  const outline = SHORELINES.map((shoreline) => traceShoreline(shoreline.map(camera.project))).join("");
  return (
    <G aria-hidden>
      <Path
        d={outline}
        fill={theme.waterColor}
        stroke={theme.labelColor}
        strokeOpacity={theme.style === "night" ? 0.4 : 0.12}
      />
      {layOutTownLabels(camera).map(({ name, x, y }) => (
        <Text
          key={name}
          x={x}
          y={y}
          textAnchor="middle"
          fill={theme.labelColor}
          fontFamily={theme.fontFamily}
          fontSize={11}
        >
          {name}
        </Text>
      ))}
    </G>
  );
}
