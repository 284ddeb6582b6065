import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { getBoundsAroundPoints } from "@/domain/map/bounds";
import type { CameraRequest } from "@/domain/ports/map-view";

/** Frames the outing's track and its return point; null before the first position. */
export function useOutingCamera(): CameraRequest | null {
  const { recording } = useStores();
  const points = useFocusedStore(recording, ({ track }) => track.points);
  const returnPoint = useFocusedStore(recording, ({ outing }) => outing?.summary.returnPoint);
  const coordinates = returnPoint?.kind === "point" ? [...points, returnPoint.coordinate] : points;
  return coordinates.length > 0 ? { kind: "bounds", bounds: getBoundsAroundPoints(coordinates) } : null;
}
