import type { Coordinate } from "@leeway/contract/fields";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { buildRangeRing } from "@/components/map/map-view-model";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { useColors } from "@/design-system";
import { getRingRange } from "@/domain/map/ring-range";
import type { RangeRing } from "@/domain/ports/map-view";
import { getPlanningRangeKm } from "@/domain/trips/trip-energy";
import { usePlanningInputs } from "@/screens/map/use-planning-inputs";

/** Centred on the position or on the trip's start, as the user chose; where one is missing, on the other. */
export function useRangeRing(position: Coordinate | null): RangeRing | null {
  const { telemetry, planner, mapSettings } = useStores();
  const formatter = useFormatter();
  const colors = useColors();
  const nowMs = useNow(1_000);
  const { battery, table, speedKmh } = usePlanningInputs();
  const { ringCenter, isRoundTrip } = useStore(mapSettings);
  const estimate = useFocusedStore(telemetry, (state) => state.estimate);
  const tripStart = useStore(planner, ({ plan }) => plan.waypoints[0]);
  const hasChosenSpeed = useStore(planner, (state) => state.speedKmh !== null);

  const center = ringCenter === "position" ? (position ?? tripStart) : (tripStart ?? position);
  const { source, radiusKm } = getRingRange({
    estimate,
    planningRangeKm: getPlanningRangeKm(battery.remainingKWh, table, speedKmh),
    hasPlanningInput: hasChosenSpeed || battery.source === "chosen",
    isRoundTrip,
    nowMs,
  });
  return center ? buildRangeRing({ source, radiusKm, center, isRoundTrip }, formatter, colors) : null;
}
