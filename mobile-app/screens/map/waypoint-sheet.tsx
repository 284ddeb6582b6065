import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Sheet } from "@/components/common/sheet";
import { formatDecimalCoordinate } from "@/components/trips/float-plan";
import { useStores } from "@/composition/app-context";
import { ListGroup, ListRow } from "@/design-system";
import { deleteWaypoint } from "@/domain/trips/trip-plan";
import { t } from "@/i18n";
import { usePlanEditor } from "@/screens/map/use-plan-editor";

export function WaypointSheet({
  waypointKey,
  onClose,
}: {
  waypointKey: string;
  onClose(): void;
}): ReactElement | null {
  const { planner } = useStores();
  const { appendWaypoint } = usePlanEditor();
  const waypoints = useStore(planner, ({ plan }) => plan.waypoints);
  const index = waypoints.findIndex(({ key }) => key === waypointKey);
  const waypoint = waypoints[index];
  if (!waypoint) return null;

  return (
    <Sheet title={t("trips.waypoint.name", { number: index + 1 })} onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="place"
          title={formatDecimalCoordinate(waypoint)}
          subtitle={t("trips.waypoint.dragHint")}
        />
        {index < waypoints.length - 1 && (
          <ListRow
            icon="u-turn-left"
            tone="water"
            title={t("trips.waypoint.returnHere")}
            onPress={() => {
              appendWaypoint(waypoint);
              onClose();
            }}
          />
        )}
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t("trips.waypoint.deleteShort")}
          onPress={() => {
            planner.editPlan((plan) => deleteWaypoint(plan, waypointKey));
            onClose();
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
