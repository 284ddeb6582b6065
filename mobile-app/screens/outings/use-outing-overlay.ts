import type { Coordinate } from "@leeway/contract/fields";
import { useNavigation } from "@react-navigation/native";
import {
  buildReturnLines,
  buildReturnPointMarker,
  RETURN_POINT_MARKER_ID,
} from "@/components/outings/outing-overlay";
import { buildTrackLines } from "@/components/outings/track-lines";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useColors } from "@/design-system";
import type { MapLine, MapMarker } from "@/domain/ports/map-view";

/** The handlers ignore the markers of other layers, so a map can pass them every event. */
export interface OutingOverlay {
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  onMarkerPress(markerId: string): void;
  onMarkerDragEnd(markerId: string, coordinate: Coordinate): void;
}

function useOutingLines(): MapLine[] {
  const { recording, backgroundTrack } = useStores();
  const colors = useColors();
  const outingPoints = useFocusedStore(recording, ({ outing, track }) => outing && track.points);
  const backgroundPoints = useFocusedStore(backgroundTrack, ({ points }) => points);
  const route = useFocusedStore(recording, ({ outing }) => outing?.route);
  const trackLines = buildTrackLines("track", outingPoints ?? backgroundPoints, colors.water.accent);
  return [
    // Outside an outing, a gap is usually the journey between two days of tracking.
    ...(outingPoints ? trackLines : trackLines.filter(({ pattern }) => pattern === "solid")),
    ...(route ? buildReturnLines(route, colors.energy.accent) : []),
  ];
}

function useReturnPointMarkers(): MapMarker[] {
  const colors = useColors();
  const returnPoint = useFocusedStore(useStores().recording, ({ outing }) => outing?.summary.returnPoint);
  return returnPoint?.kind === "point"
    ? [buildReturnPointMarker(returnPoint.coordinate, colors.primary)]
    : [];
}

/** The recorded track, the way back and the return point. The arrays change only with the track. */
export function useOutingOverlay(): OutingOverlay {
  const navigation = useNavigation();
  const { recording } = useStores();
  const lines = useOutingLines();
  const markers = useReturnPointMarkers();
  return {
    lines,
    markers,
    onMarkerPress(markerId) {
      if (markerId === RETURN_POINT_MARKER_ID) navigation.navigate("ReturnPoint");
    },
    onMarkerDragEnd(markerId, coordinate) {
      if (markerId === RETURN_POINT_MARKER_ID) recording.setReturnPoint(coordinate);
    },
  };
}
