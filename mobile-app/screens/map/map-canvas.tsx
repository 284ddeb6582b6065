import type { Poi } from "@leeway/contract/pois";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";
import {
  buildPoiMarker,
  buildTripLine,
  buildWaypointMarkers,
  getEntryMarkerId,
} from "@/components/map/map-view-model";
import { useStores } from "@/composition/app-context";
import { useColors } from "@/design-system";
import { getRingCamera } from "@/domain/map/cameras";
import type { ClusterEntry } from "@/domain/map/clustering";
import type { EdgePadding, MapLine, MapMarker, MapRegion } from "@/domain/ports/map-view";
import { moveWaypoint } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";
import { useTrueHeadingDeg } from "@/screens/compass/use-heading";
import { usePosition } from "@/screens/location/use-position";
import { ThemedMap } from "@/screens/map/themed-map";
import type { MapCamera } from "@/screens/map/use-map-camera";
import { usePlanEditor } from "@/screens/map/use-plan-editor";
import { useRangeRing } from "@/screens/map/use-range-ring";
import { type OutingOverlay, useOutingOverlay } from "@/screens/outings/use-outing-overlay";

interface MapCanvasProps {
  camera: MapCamera;
  padding: EdgePadding;
  region: MapRegion | null;
  poiEntries: readonly ClusterEntry<Poi>[];
  onRegionChange(region: MapRegion): void;
  onPoiPress(poi: Poi): void;
  onWaypointPress(key: string): void;
}

function useMapContent(
  region: MapRegion | null,
  poiEntries: readonly ClusterEntry<Poi>[],
  overlay: OutingOverlay,
): { lines: MapLine[]; markers: MapMarker[] } {
  const colors = useColors();
  const waypoints = useStore(useStores().planner, ({ plan }) => plan.waypoints);
  const poiMarkers = poiEntries.map((entry) => buildPoiMarker(entry, colors));
  const waypointMarkers = region ? buildWaypointMarkers(waypoints, region, colors) : [];
  const tripLines = waypoints.length > 1 ? [buildTripLine(waypoints, colors)] : [];
  return {
    lines: [...overlay.lines, ...tripLines],
    markers: [...poiMarkers, ...overlay.markers, ...waypointMarkers],
  };
}

/** Holds everything that changes each second, so that the rest of the screen does not render with it. */
export function MapCanvas({
  camera,
  padding,
  region,
  poiEntries,
  onRegionChange,
  onPoiPress,
  onWaypointPress,
}: MapCanvasProps): ReactElement {
  const { planner } = useStores();
  const colors = useColors();
  const { position } = usePosition();
  const headingDeg = useTrueHeadingDeg(position);
  const ring = useRangeRing(position);
  const overlay = useOutingOverlay();
  const { lines, markers } = useMapContent(region, poiEntries, overlay);
  const { appendWaypoint } = usePlanEditor();

  const { target, moveCamera } = camera;
  const radiusKm = ring?.radiusKm ?? 0;
  useEffect(() => {
    if (target.kind === "ownPosition" && position) moveCamera(getRingCamera(position, radiusKm));
  }, [target, position, radiusKm, moveCamera]);

  function handleMarkerPress(markerId: string): void {
    const entry = poiEntries.find((candidate) => getEntryMarkerId(candidate) === markerId);
    if (entry?.kind === "item") onPoiPress(entry.item);
    else if (entry) moveCamera({ kind: "center", center: entry.coordinate, zoom: entry.expansionZoom });
    else if (planner.getState().plan.waypoints.some(({ key }) => key === markerId)) onWaypointPress(markerId);
    else overlay.onMarkerPress(markerId);
  }

  return (
    <ThemedMap
      camera={target.kind === "ownPosition" ? target.fallback : target}
      padding={padding}
      ownPosition={
        position && {
          coordinate: position,
          headingDeg,
          color: colors.water.accent,
          accessibilityLabel: t("map.ownPosition"),
        }
      }
      ring={ring}
      lines={lines}
      markers={markers}
      onRegionChange={onRegionChange}
      onLongPress={appendWaypoint}
      onMarkerPress={handleMarkerPress}
      onMarkerDragEnd={(markerId, coordinate) => {
        planner.editPlan((plan) => moveWaypoint(plan, markerId, coordinate));
        overlay.onMarkerDragEnd(markerId, coordinate);
      }}
    />
  );
}
