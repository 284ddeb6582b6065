import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { useStores } from "@/composition/app-context";
import { ActionButton, useSnackbar } from "@/design-system";
import { getPathLengthKm } from "@/domain/geo/geodesy";
import { estimateTrip } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";
import { useOpenTripName } from "@/screens/map/use-open-trip-name";
import { usePlanningInputs } from "@/screens/map/use-planning-inputs";

export function SaveTripButton(): ReactElement {
  const { planner } = useStores();
  const showMessage = useSnackbar();
  const tripName = useOpenTripName();
  const { table, speedKmh } = usePlanningInputs();
  const isModified = useStore(planner, (state) => state.isModified);
  const [isNaming, setIsNaming] = useState(false);

  function saveTrip(name: string): void {
    const distanceKm = getPathLengthKm(planner.getState().plan.waypoints);
    planner.saveTrip(name, estimateTrip(distanceKm, table, speedKmh).energyKWh);
    showMessage(t("trips.panel.saved"));
  }

  if (tripName !== undefined)
    return isModified ? (
      <ActionButton label={t("trips.panel.saveChanges")} onPress={() => saveTrip(tripName)} />
    ) : (
      <ActionButton label={t("trips.panel.newTrip")} icon="add" variant="tonal" onPress={planner.closePlan} />
    );

  return (
    <>
      <ActionButton label={t("trips.panel.save")} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <TextPromptSheet
          title={t("trips.panel.nameTitle")}
          label={t("trips.nameLabel")}
          placeholder={t("trips.namePlaceholder")}
          onSubmit={saveTrip}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
