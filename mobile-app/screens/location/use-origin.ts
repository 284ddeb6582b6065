import type { Coordinate } from "@leeway/contract/fields";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useServices, useStores } from "@/composition/app-context";
import { useLinkOpener } from "@/composition/use-link-opener";
import { getDistanceKm } from "@/domain/geo/geodesy";

const POSITION_QUERY_KEY = ["position"];

/** A fix within this distance of the previous one changes no result, so it must cause no request. */
const MIN_MOVEMENT_KM = 0.2;

/** Where a search or a forecast applies. `name` is null for the phone's position. */
export interface Origin extends Coordinate {
  name: string | null;
}

export type PositionProblem = "undetermined" | "denied" | "unavailable";

export interface OriginState {
  origin: Origin | null;
  /** Null with a position, and while waiting for one. */
  positionProblem: PositionProblem | null;
  /** Asks for the permission, opens the phone's settings, or takes a new fix, whichever is needed. */
  requestPosition(): void;
}

/** `chosenOrigin`, else one fix from the phone, else the typed place. It never prompts by itself. */
export function useOrigin(chosenOrigin: Origin | null): OriginState {
  const { location: locationService } = useServices();
  const { location, typedPlace } = useStores();
  const openLink = useLinkOpener();
  const permission = useStore(location, (state) => state.permission);
  const place = useStore(typedPlace);
  const {
    data: fix,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    async queryFn({ client }): Promise<Origin | null> {
      const previous = client.getQueryData<Origin | null>(POSITION_QUERY_KEY);
      const position = await locationService.getCurrentPosition();
      if (!position) return null;
      if (previous && getDistanceKm(previous, position) < MIN_MOVEMENT_KM) return previous;
      return { lat: position.lat, lon: position.lon, name: null };
    },
    enabled: permission === "granted" && !chosenOrigin,
    // After a failed fix, the next screen tries again.
    refetchOnMount: ({ state }) => (state.data === null ? "always" : true),
  });

  function requestPosition(): void {
    if (permission === "granted") void refetch();
    else if (permission === "denied") void openLink((links) => links.openAppSettings());
    else void location.requestPermission();
  }

  if (permission !== "granted")
    return { origin: chosenOrigin ?? place, positionProblem: permission, requestPosition };
  // The typed place stays in use while a failed fix is retried.
  if (fix === null && (place || !isFetching))
    return { origin: chosenOrigin ?? place, positionProblem: "unavailable", requestPosition };
  return { origin: chosenOrigin ?? fix ?? null, positionProblem: null, requestPosition };
}
