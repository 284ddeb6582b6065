import { memo, type ReactElement } from "react";
import { WaypointRow } from "@/components/trips/waypoint-row";
import { useStores } from "@/composition/app-context";
import { getDestination } from "@/domain/geo/geodesy";
import { getLeg } from "@/domain/trips/legs";
import { deleteWaypoint, moveWaypoint, type PlanWaypoint, reorderWaypoint } from "@/domain/trips/trip-plan";
import { usePlanEditor } from "@/screens/map/use-plan-editor";

const NUDGE_DISTANCE_KM = 0.1;

interface WaypointListItemProps {
  waypoint: PlanWaypoint;
  previousWaypoint: PlanWaypoint | undefined;
  index: number;
  isLast: boolean;
  onPress(waypoint: PlanWaypoint): void;
}

/** Memoised, so that an edit renders only the rows that it changes. */
export const WaypointListItem = memo(function WaypointListItem({
  waypoint,
  previousWaypoint,
  index,
  isLast,
  onPress,
}: WaypointListItemProps): ReactElement {
  const { planner } = useStores();
  const { appendWaypoint } = usePlanEditor();
  return (
    <WaypointRow
      index={index}
      leg={previousWaypoint && getLeg(previousWaypoint, waypoint)}
      isLast={isLast}
      onPress={() => onPress(waypoint)}
      onReorder={(toIndex) => planner.editPlan((plan) => reorderWaypoint(plan, index, toIndex))}
      onNudge={(bearingDeg) =>
        planner.editPlan((plan) =>
          moveWaypoint(plan, waypoint.key, getDestination(waypoint, NUDGE_DISTANCE_KM, bearingDeg)),
        )
      }
      onReturn={() => appendWaypoint(waypoint)}
      onDelete={() => planner.editPlan((plan) => deleteWaypoint(plan, waypoint.key))}
    />
  );
});
