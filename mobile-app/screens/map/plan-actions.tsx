import { type ReactElement, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { DiscardPlanSheet } from "@/components/trips/discard-plan-sheet";
import { useStores } from "@/composition/app-context";
import { ActionButton, type ActionButtonProps, SPACE } from "@/design-system";
import { isOneWayPlan } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";
import { usePlanEditor } from "@/screens/map/use-plan-editor";
import { hasUnsavedChanges } from "@/stores/trips/planner-store";

/** Two fit side by side at 320 points. */
const MIN_ACTION_WIDTH = 140;

function PlanAction(props: ActionButtonProps): ReactElement {
  const flexBasis = MIN_ACTION_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.action, { flexBasis }]}>
      <ActionButton variant="tonal" isCompact {...props} />
    </View>
  );
}

interface PlanActionsProps {
  /** Until the plan has a leg, its prompt offers the first actions. */
  hasLeg: boolean;
  onAddAtCenter(): void;
  onListPois(): void;
}

export function PlanActions({ hasLeg, onAddAtCenter, onListPois }: PlanActionsProps): ReactElement {
  const { planner } = useStores();
  const { appendWayBack } = usePlanEditor();
  const isOneWay = useStore(planner, ({ plan }) => isOneWayPlan(plan));
  const canDiscard = useStore(planner, hasUnsavedChanges);
  const [isDiscarding, setIsDiscarding] = useState(false);
  return (
    <View style={styles.actions}>
      <PlanAction label={t("map.list.title")} icon="format-list-bulleted" onPress={onListPois} />
      {hasLeg && (
        <PlanAction label={t("trips.panel.addAtCenter")} icon="add-location-alt" onPress={onAddAtCenter} />
      )}
      {isOneWay && (
        <PlanAction label={t("trips.panel.addWayBack")} icon="u-turn-left" onPress={appendWayBack} />
      )}
      {hasLeg && canDiscard && (
        <PlanAction label={t("trips.panel.discard")} icon="close" onPress={() => setIsDiscarding(true)} />
      )}
      {isDiscarding && (
        <DiscardPlanSheet onConfirm={planner.closePlan} onClose={() => setIsDiscarding(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  action: { flexGrow: 1 },
});
