import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";

/** The name of the saved trip that the plan was opened from. */
export function useOpenTripName(): string | undefined {
  const { planner, trips } = useStores();
  const tripId = useStore(planner, (state) => state.tripId);
  return useStore(trips, (tripsById) => tripsById.get(tripId ?? "")?.name);
}
