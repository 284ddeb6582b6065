import type { Trip } from "@leeway/contract/trips";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { describeError } from "@/components/common/describe-error";
import { useFormatter } from "@/components/common/formatter-context";
import { buildFloatPlan } from "@/components/trips/float-plan";
import { useServices, useStores } from "@/composition/app-context";
import { ListGroup, ListRow, useSnackbar } from "@/design-system";
import { exportRouteGpx, GPX_MIME_TYPE } from "@/domain/gpx/export-gpx";
import { getGpxFileName } from "@/domain/gpx/names";
import type { TripEstimate } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";

interface TripShareRowsProps {
  trip: Trip;
  estimate: TripEstimate;
  modelName: string | null;
}

export function TripShareRows({ trip, estimate, modelName }: TripShareRowsProps): ReactElement {
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { account } = useStores();
  const formatter = useFormatter();
  const showMessage = useSnackbar();
  const showError = (error: unknown): void => showMessage(describeError(error));

  function shareFloatPlan(): void {
    const skipperName = account.getState().displayName;
    const text = buildFloatPlan({ trip, estimate, skipperName, modelName, nowMs: Date.now() }, formatter);
    sharing.shareText(text).catch(showError);
  }

  function shareGpx(): void {
    const text = exportRouteGpx(trip.name, trip.waypoints);
    sharing.shareFile({ name: getGpxFileName(trip.name), mimeType: GPX_MIME_TYPE, text }).catch(showError);
  }

  return (
    <ListGroup>
      <ListRow
        icon="air"
        tone="water"
        title={t("trips.detail.weather")}
        onPress={() => navigation.navigate("Weather", { tripId: trip.id })}
      />
      <ListRow
        icon="send"
        tone="energy"
        title={t("trips.detail.floatPlan")}
        subtitle={t("trips.detail.floatPlanDetail")}
        onPress={shareFloatPlan}
      />
      <ListRow
        icon="file-upload"
        title={t("trips.detail.export")}
        subtitle={t("trips.detail.exportDetail")}
        onPress={shareGpx}
      />
    </ListGroup>
  );
}
