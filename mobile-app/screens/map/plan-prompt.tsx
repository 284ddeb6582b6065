import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { PanelTitle, type PanelToggle } from "@/components/trips/panel-title";
import { useStores } from "@/composition/app-context";
import { ActionButton, AppText, SPACE } from "@/design-system";
import { t } from "@/i18n";
import { UndoButton } from "@/screens/map/undo-button";
import { usePlanEditor } from "@/screens/map/use-plan-editor";

/** The collapsed panel until the plan has a leg. */
export function PlanPrompt({
  onAddAtCenter,
  ...toggle
}: PanelToggle & { onAddAtCenter(): void }): ReactElement {
  const { planner, location } = useStores();
  const { appendWaypoint } = usePlanEditor();
  const hasStart = useStore(planner, ({ plan }) => plan.waypoints.length > 0);
  const hasPosition = useStore(location, ({ position }) => position !== null);

  function startAtPosition(): void {
    const { position } = location.getState();
    if (position) appendWaypoint(position);
  }

  return (
    <>
      <View>
        <PanelTitle
          title={hasStart ? t("trips.waypointCount", { count: 1 }) : t("trips.panel.emptyTitle")}
          {...toggle}
        />
        <AppText variant="secondary">
          {t(hasStart ? "trips.panel.secondWaypointHint" : "trips.panel.emptyHint")}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <UndoButton />
        {hasPosition && !hasStart && (
          <View style={styles.button}>
            <ActionButton label={t("trips.panel.startHere")} isCompact onPress={startAtPosition} />
          </View>
        )}
        <View style={styles.button}>
          <ActionButton
            label={t("trips.panel.addAtCenter")}
            variant="tonal"
            isCompact
            onPress={onAddAtCenter}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1 },
});
