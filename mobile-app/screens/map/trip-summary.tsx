import { type ReactElement, useMemo } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { EnergyBar } from "@/components/trips/energy-bar";
import { PanelTitle, type PanelToggle } from "@/components/trips/panel-title";
import { TripFigures } from "@/components/trips/trip-figures";
import { useStores } from "@/composition/app-context";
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
      {start && <WindNotice start={start} durationH={durationH} />}
      {!isFeasible && <RangeAdvice distanceKm={distanceKm} inputs={inputs} />}
    </>
  );
}
