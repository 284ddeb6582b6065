import type { ReactElement } from "react";
import { Path } from "react-native-svg";
import type { Point } from "@/domain/map/viewport";
import type { MapTheme } from "@/domain/ports/map-view";
import { SHORELINES } from "../../simulation/lake";
import type { SvgCamera } from "./use-svg-camera";

/** A closed Catmull-Rom spline through `points`, as SVG path data. */
function traceShoreline(points: readonly Point[]): string {
  const curves = points.map((to, index) => {
    const before = points.at(index - 2) ?? to;
    const from = points.at(index - 1) ?? to;
    const after = points[(index + 1) % points.length] ?? to;
    const startControl = `${from.x + (to.x - before.x) / 6},${from.y + (to.y - before.y) / 6}`;
    const endControl = `${to.x - (after.x - from.x) / 6},${to.y - (after.y - from.y) / 6}`;
    return `${index === 0 ? `M${from.x},${from.y}` : ""}C${startControl} ${endControl} ${to.x},${to.y}`;
  });
  return `${curves.join("")}Z`;
}

export function LakeOutline({ camera, theme }: { camera: SvgCamera; theme: MapTheme }): ReactElement {
  return (
    <Path
      d={SHORELINES.map((shoreline) => traceShoreline(shoreline.map(camera.project))).join("")}
      fill={theme.waterColor}
      stroke={theme.labelColor}
      strokeOpacity={theme.style === "night" ? 0.4 : 0.12}
    />
  );
}
