import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { getBoundsAroundPoints, padBounds } from "@/domain/map/bounds";
import type { CameraRequest } from "@/domain/ports/map-view";

/** Keeps the boat's marker, which is at one end of the track, clear of the map's edge. */
const PADDING_RATIO = 0.08;

/** Frames the outing's track and its return point; null before the first position. */
export function useOutingCamera(): CameraRequest | null {
  const { recording } = useStores();
  const points = useFocusedStore(recording, ({ track }) => track.points);
  const returnPoint = useFocusedStore(recording, ({ outing }) => outing?.summary.returnPoint);
  const coordinates = returnPoint?.kind === "point" ? [...points, returnPoint.coordinate] : points;
  if (coordinates.length === 0) return null;
  return { kind: "bounds", bounds: padBounds(getBoundsAroundPoints(coordinates), PADDING_RATIO) };
}
