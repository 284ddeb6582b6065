import { useEffect, useState } from "react";
import { useStores } from "@/composition/app-context";
import { getPathCamera, getStartCamera } from "@/domain/map/cameras";
import type { CameraRequest } from "@/domain/ports/map-view";
import { listTrips } from "@/stores/trips/trip-store";

/** "ownPosition" becomes a request as soon as the phone has a position; until then `fallback` shows. */
export type CameraTarget = CameraRequest | { kind: "ownPosition"; fallback: CameraRequest };

export interface MapCamera {
  target: CameraTarget;
  moveCamera(request: CameraRequest): void;
  showOwnPosition(): void;
}

export function useMapCamera(): MapCamera {
  const { planner, trips, typedPlace } = useStores();
  const [target, setTarget] = useState((): CameraTarget => {
    const { waypoints } = planner.getState().plan;
    const [lastTrip] = listTrips(trips.getState());
    const fallback = getStartCamera(waypoints, lastTrip?.waypoints[0], typedPlace.getState());
    return waypoints.length > 0 ? fallback : { kind: "ownPosition", fallback };
  });
  useEffect(() => planner.onOpenTrip(({ waypoints }) => setTarget(getPathCamera(waypoints))), [planner]);

  return {
    target,
    moveCamera: setTarget,
    showOwnPosition: () =>
      setTarget((previous) =>
        previous.kind === "ownPosition" ? previous : { kind: "ownPosition", fallback: previous },
      ),
  };
}
