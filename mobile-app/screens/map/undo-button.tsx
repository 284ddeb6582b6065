import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { RoundButton } from "@/design-system";
import { undoEdit } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";

export function UndoButton(): ReactElement | null {
  const { planner } = useStores();
  const canUndo = useStore(planner, ({ plan }) => plan.undoStack.length > 0);
  if (!canUndo) return null;
  return (
    <RoundButton
      icon="undo"
      variant="tonal"
      label={t("trips.panel.undo")}
      onPress={() => planner.editPlan(undoEdit)}
    />
  );
}
