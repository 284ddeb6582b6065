import type { Coordinate } from "@leeway/contract/fields";
import { LIMITS } from "@leeway/contract/limits";
import { AccessibilityInfo } from "react-native";
import { useStores } from "@/composition/app-context";
import { playLightHaptic, useSnackbar } from "@/design-system";
import { addWayBack, addWaypoint, type TripPlan } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";

interface PlanEditor {
  appendWaypoint(coordinate: Coordinate): void;
  appendWayBack(): void;
}

/** The edits that can reach the waypoint limit, with their feedback. */
export function usePlanEditor(): PlanEditor {
  const { planner } = useStores();
  const showMessage = useSnackbar();

  function extendPlan(update: (plan: TripPlan) => TripPlan | null): void {
    if (!planner.editPlan(update)) {
      showMessage(t("trips.panel.limitReached", { limit: LIMITS.pointsPerRoute }));
      return;
    }
    playLightHaptic();
    const number = planner.getState().plan.waypoints.length;
    AccessibilityInfo.announceForAccessibility(t("trips.waypoint.added", { number }));
  }

  return {
    appendWaypoint: (coordinate) => extendPlan((plan) => addWaypoint(plan, coordinate)),
    appendWayBack: () => extendPlan(addWayBack),
  };
}
