import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { EnergyBar } from "@/components/trips/energy-bar";
import { PanelTitle, type PanelToggle } from "@/components/trips/panel-title";
import { TripFigures } from "@/components/trips/trip-figures";
import { useStores } from "@/composition/app-context";
import { SPACE } from "@/design-system";
import { getPathLengthKm } from "@/domain/geo/geodesy";
import { estimateTrip, isWithinRange } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";
import { RangeAdvice } from "@/screens/map/range-advice";
import { SaveTripButton } from "@/screens/map/save-trip-button";
import { UndoButton } from "@/screens/map/undo-button";
import { usePlanningInputs } from "@/screens/map/use-planning-inputs";
import { WindNotice } from "@/screens/map/wind-notice";

/** The collapsed panel of a plan with at least one leg. */
export function TripSummary(toggle: PanelToggle): ReactElement {
  const { planner, trips } = useStores();
  const inputs = usePlanningInputs();
  const waypoints = useStore(planner, ({ plan }) => plan.waypoints);
  const tripId = useStore(planner, (state) => state.tripId);
  const tripName = useStore(trips, (tripsById) => tripsById.get(tripId ?? "")?.name);
  const distanceKm = useMemo(() => getPathLengthKm(waypoints), [waypoints]);
  const { energyKWh, durationH } = estimateTrip(distanceKm, inputs.table, inputs.speedKmh);
  const isFeasible = isWithinRange(energyKWh, inputs.battery.remainingKWh);
  const [start] = waypoints;

  return (
    <>
      <View>
        <PanelTitle
          title={tripName ?? t("trips.waypointCount", { count: waypoints.length })}
          isWithinRange={isFeasible}
          {...toggle}
        />
        <TripFigures distanceKm={distanceKm} energyKWh={energyKWh} durationH={durationH} />
      </View>
      <EnergyBar energyKWh={energyKWh} battery={inputs.battery} />
      {!isFeasible && <RangeAdvice distanceKm={distanceKm} inputs={inputs} />}
      {start && <WindNotice start={start} durationH={durationH} />}
      <View style={styles.buttons}>
        <UndoButton />
        <View style={styles.save}>
          <SaveTripButton tripName={tripName} energyKWh={energyKWh} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", alignItems: "center", gap: SPACE.s },
  save: { flex: 1 },
});
