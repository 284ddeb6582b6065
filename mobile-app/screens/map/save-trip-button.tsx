import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { useStores } from "@/composition/app-context";
import { ActionButton, useSnackbar } from "@/design-system";
import { t } from "@/i18n";

interface SaveTripButtonProps {
  /** The name of the saved trip that the plan was opened from. */
  tripName: string | undefined;
  energyKWh: number;
}

export function SaveTripButton({ tripName, energyKWh }: SaveTripButtonProps): ReactElement {
  const { planner } = useStores();
  const showMessage = useSnackbar();
  const isModified = useStore(planner, (state) => state.isModified);
  const [isNaming, setIsNaming] = useState(false);

  function saveTrip(name: string): void {
    planner.saveTrip(name, energyKWh);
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
