import type { Coordinate } from "@leeway/contract/fields";
import type { ReactElement } from "react";
import { G, Text } from "react-native-svg";
import { type Point, projectCoordinate } from "@/domain/map/viewport";
import type { MapTheme } from "@/domain/ports/map-view";
import { SHORELINES, TOWNS } from "../../simulation/lake";
import type { SvgCamera } from "./use-svg-camera";

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6;
const LABEL_MARGIN = 22;
const LABEL_SPACING = { x: 92, y: 26 };

interface TownLabel extends Point {
  name: string;
}

/** The unit vector that points away from the water at the shore nearest to `town`. Shorelines run clockwise. */
function getInlandDirection(town: Coordinate): Point {
  const viewport = { center: town, zoom: 0 };
  let nearest = { distance: Number.POSITIVE_INFINITY, x: 0, y: 0 };
  for (const shoreline of SHORELINES) {
    const points = shoreline.map((coordinate) => projectCoordinate(viewport, coordinate));
    points.forEach((point, index) => {
      const distance = Math.hypot(point.x, point.y);
      if (distance >= nearest.distance) return;
      const before = points.at(index - 2) ?? point;
      const after = points[(index + 2) % points.length] ?? point;
      const length = Math.hypot(after.x - before.x, after.y - before.y);
      nearest = { distance, x: (after.y - before.y) / length, y: (before.x - after.x) / length };
    });
  }
  return nearest;
}

/** Labels stand inland, clear of the markers on the shore. Larger towns come first. */
const LABELED_TOWNS = [...TOWNS]
  .sort((a, b) => b.population - a.population)
  .map((town) => {
    const { x, y } = getInlandDirection(town);
    const halfWidth = (town.name.length * CHARACTER_WIDTH) / 2;
    return { ...town, offset: { x: x * (LABEL_MARGIN + halfWidth), y: y * LABEL_MARGIN + FONT_SIZE / 3 } };
  });

/** Where two labels would overlap, the larger town keeps its own. */
function layOutTownLabels(camera: SvgCamera): TownLabel[] {
  const labels: TownLabel[] = [];
  for (const town of LABELED_TOWNS) {
    const location = camera.project(town);
    const x = location.x + town.offset.x;
    const y = location.y + town.offset.y;
    const overlaps = labels.some(
      (label) => Math.abs(label.x - x) < LABEL_SPACING.x && Math.abs(label.y - y) < LABEL_SPACING.y,
    );
    if (!overlaps) labels.push({ name: town.name, x, y });
  }
  return labels;
}

export function TownLabels({ camera, theme }: { camera: SvgCamera; theme: MapTheme }): ReactElement {
  const labels = layOutTownLabels(camera).map(({ name, x, y }) => (
    <Text key={name} x={x} y={y} textAnchor="middle" fontFamily={theme.fontFamily} fontSize={FONT_SIZE}>
      {name}
    </Text>
  ));
  return (
    <G aria-hidden fill={theme.labelColor}>
      <G stroke={theme.landColor} strokeOpacity={0.8} strokeWidth={3} strokeLinejoin="round">
        {labels}
      </G>
      {labels}
    </G>
  );
}
