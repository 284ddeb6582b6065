import type { Trip } from "@leeway/contract/trips";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { StackPage } from "@/components/common/page";
import { SyncStatusPill } from "@/components/common/sync-status-pill";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { DiscardPlanSheet } from "@/components/trips/discard-plan-sheet";
import { RouteIllustration } from "@/components/trips/route-illustration";
import { TripFigures } from "@/components/trips/trip-figures";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import { ActionButton, EmptyState, ListGroup, ListRow, SPACE, Surface } from "@/design-system";
import { estimateTrip } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";
import { TripPreview } from "@/screens/trips/trip-preview";
import { TripShareRows } from "@/screens/trips/trip-share-rows";
import { usePlanningBoat } from "@/screens/trips/use-planning-boat";
import { useShowMap } from "@/screens/trips/use-show-map";
import { hasUnsavedChanges } from "@/stores/trips/planner-store";

function TripDetail({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const showMap = useShowMap();
  const { trips, planner } = useStores();
  const { model, table, outboard } = usePlanningBoat();
  const syncStatus = useSyncStatus(trips.getRecordPath(trip.id));
  const [sheet, setSheet] = useState<"rename" | "delete" | "discard" | null>(null);
  const estimate = estimateTrip(trip.distanceKm, table, trip.planningSpeedKmh ?? model.planningRow.speedKmh);
  const closeSheet = (): void => setSheet(null);

  function openTrip(): void {
    planner.openTrip(trip);
    showMap();
  }

  function deleteTrip(): void {
    navigation.goBack();
    trips.remove(trip.id);
  }

  const openButton = (
    <ActionButton
      label={t("trips.detail.open")}
      icon="map"
      onPress={() => (hasUnsavedChanges(planner.getState()) ? setSheet("discard") : openTrip())}
    />
  );

  return (
    <StackPage title={trip.name} footer={openButton}>
      <TripPreview waypoints={trip.waypoints} />
      <Surface>
        <TripFigures distanceKm={trip.distanceKm} energyKWh={trip.estKWh} durationH={estimate.durationH} />
        {syncStatus !== "synced" && (
          <View style={styles.status}>
            <SyncStatusPill status={syncStatus} />
          </View>
        )}
      </Surface>
      <TripShareRows trip={trip} estimate={estimate} modelName={outboard?.model ?? null} />
      <ListGroup>
        <ListRow icon="edit" title={t("trips.detail.rename")} onPress={() => setSheet("rename")} />
        <ListRow
          icon="delete-outline"
          tone="danger"
          title={t("trips.detail.delete")}
          onPress={() => setSheet("delete")}
        />
      </ListGroup>
      {sheet === "discard" && <DiscardPlanSheet onConfirm={openTrip} onClose={closeSheet} />}
      {sheet === "rename" && (
        <TextPromptSheet
          title={t("trips.detail.renameTitle")}
          label={t("trips.nameLabel")}
          initialValue={trip.name}
          onSubmit={(name) => trips.rename(trip.id, name)}
          onClose={closeSheet}
        />
      )}
      {sheet === "delete" && (
        <ConfirmationSheet
          title={t("trips.detail.deleteTitle")}
          message={t("trips.detail.deleteMessage", { name: trip.name })}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={deleteTrip}
          onClose={closeSheet}
        />
      )}
    </StackPage>
  );
}

export function TripDetailScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const navigation = useNavigation();
  const trip = useStore(useStores().trips, (trips) => trips.get(route.params.tripId));
  if (trip) return <TripDetail trip={trip} />;
  return (
    <StackPage title={t("trips.title")}>
      <EmptyState
        illustration={<RouteIllustration />}
        title={t("trips.detail.missingTitle")}
        message={t("trips.detail.missingMessage")}
        action={{ label: t("common.back"), onPress: navigation.goBack }}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({ status: { flexDirection: "row", marginTop: SPACE.s } });
