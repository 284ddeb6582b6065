import type { Coordinate } from "@leeway/contract/fields";
import { buildTrackLines } from "@/components/outings/track-lines";
import type { MapLine, MapMarker } from "@/domain/ports/map-view";
import type { ReturnRoute } from "@/domain/return/return-route";
import { t } from "@/i18n";

export const RETURN_POINT_MARKER_ID = "return-point";

/** A direct line is dashed like a gap, since the boat has not travelled it. */
export function buildReturnLines(route: ReturnRoute, color: string): MapLine[] {
  const path =
    route.basis === "track"
      ? route.path
      : [...route.path.slice(0, 1), { ...route.returnPoint, isAfterGap: true }];
  return buildTrackLines("return-path", path, color);
}

export function buildReturnPointMarker(coordinate: Coordinate, color: string): MapMarker {
  return {
    id: RETURN_POINT_MARKER_ID,
    kind: "icon",
    icon: "home",
    coordinate,
    color,
    accessibilityLabel: t("returnAdvice.returnPoint.marker"),
    isDraggable: true,
  };
}
