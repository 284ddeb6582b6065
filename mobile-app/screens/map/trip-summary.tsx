import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { EnergyBar } from "@/components/trips/energy-bar";
import { PanelTitle, type PanelToggle } from "@/components/trips/panel-title";
import { TripFigures } from "@/components/trips/trip-figures";
import { useStores } from "@/composition/app-context";
import { SPACE, useWindowSizeClass } from "@/design-system";
import { getPathLengthKm } from "@/domain/geo/geodesy";
import { estimateTrip, isWithinRange } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";
import { RangeAdvice } from "@/screens/map/range-advice";
import { useOpenTripName } from "@/screens/map/use-open-trip-name";
import { usePlanningInputs } from "@/screens/map/use-planning-inputs";
import { WindNotice } from "@/screens/map/wind-notice";

/** The collapsed panel of a plan with at least one leg. */
export function TripSummary(toggle: PanelToggle): ReactElement {
  const { planner } = useStores();
  const inputs = usePlanningInputs();
  const waypoints = useStore(planner, ({ plan }) => plan.waypoints);
  const tripName = useOpenTripName();
  const distanceKm = useMemo(() => getPathLengthKm(waypoints), [waypoints]);
  const { energyKWh, durationH } = estimateTrip(distanceKm, inputs.table, inputs.speedKmh);
  const isFeasible = isWithinRange(energyKWh, inputs.battery.remainingKWh);
  const [start] = waypoints;
  const { isShort, hasLargeText } = useWindowSizeClass();
  const isCompact = isShort || hasLargeText;
  // The verdict and the advice then say what the bar would, and the map needs the room.
  const hidesEnergyBar = isCompact && !isFeasible;

  return (
    <View style={isCompact ? styles.compactSummary : styles.summary}>
      <PanelTitle
        title={tripName ?? t("trips.waypointCount", { count: waypoints.length })}
        isWithinRange={isFeasible}
        {...toggle}
      />
      {/* The warning comes first, so that it stays in view when large text overflows the collapsed panel. */}
      {start && <WindNotice start={start} durationH={durationH} isCompact={isCompact} />}
      <TripFigures distanceKm={distanceKm} energyKWh={energyKWh} durationH={durationH} />
      {!hidesEnergyBar && <EnergyBar energyKWh={energyKWh} battery={inputs.battery} />}
      {!isFeasible && <RangeAdvice distanceKm={distanceKm} inputs={inputs} isCompact={isCompact} />}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACE.gap }, compactSummary: { gap: 6 } });
