import { useFocusEffect } from "@react-navigation/native";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import type { LocationState, LocationStore } from "@/stores/location-store";

/** Runs the GPS while the screen is in view, and renders the caller for each fix. It never prompts by itself. */
export function usePosition(): LocationState & Pick<LocationStore, "requestPermission"> {
  const { location } = useStores();
  useFocusEffect(location.watch);
  const state = useFocusedStore(location, (locationState) => locationState);
  return { ...state, requestPermission: location.requestPermission };
}
