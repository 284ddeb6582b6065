import type { Trip } from "@leeway/contract/trips";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useFormatter } from "@/components/common/formatter-context";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { RouteIllustration } from "@/components/trips/route-illustration";
import { RouteThumbnail } from "@/components/trips/route-thumbnail";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import {
  ActionButton,
  EmptyState,
  Icon,
  ListRow,
  RoundButton,
  useColors,
  useWindowSizeClass,
} from "@/design-system";
import { t } from "@/i18n";
import { useShowMap } from "@/screens/trips/use-show-map";
import { listTrips } from "@/stores/trips/trip-store";

function TripRow({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const colors = useColors();
  const { hasLargeText } = useWindowSizeClass();
  const syncStatus = useSyncStatus(useStores().trips.getRecordPath(trip.id));
  const figures = `${formatter.formatDistance(trip.distanceKm).text} · ${formatter.formatEnergy(trip.estKWh).text}`;
  const status = syncStatus === "synced" ? formatter.formatDate(trip.createdAt) : t(`sync.${syncStatus}`);
  const indicators = {
    synced: undefined,
    pending: <Icon name="cloud-upload" color={colors.foregroundTertiary} />,
    refused: <Icon name="sync-problem" color={colors.danger.accent} />,
  };
  return (
    <ListRow
      title={trip.name}
      subtitle={`${figures}\n${status}`}
      leading={hasLargeText ? undefined : <RouteThumbnail path={trip.waypoints} />}
      trailing={indicators[syncStatus]}
      onPress={() => navigation.navigate("TripDetail", { tripId: trip.id })}
    />
  );
}

export function TripsScreen(): ReactElement {
  const navigation = useNavigation();
  const { hasLargeText } = useWindowSizeClass();
  const showMap = useShowMap();
  const trips = listTrips(useStore(useStores().trips));
  const importAction = {
    label: t("trips.import.title"),
    icon: "file-download",
    onPress: () => navigation.navigate("ImportGpx"),
  } as const;
  const importButton = hasLargeText ? (
    <RoundButton {...importAction} />
  ) : (
    <ActionButton variant="secondary" isCompact {...importAction} />
  );

  return (
    <StackPage title={t("trips.title")} actions={importButton} isScrollable={trips.length === 0}>
      {trips.length === 0 ? (
        <EmptyState
          illustration={<RouteIllustration />}
          title={t("trips.empty.title")}
          message={t("trips.empty.message")}
          action={{ label: t("trips.empty.action"), icon: "map", onPress: showMap }}
        />
      ) : (
        <GroupedList
          sections={[{ items: trips }]}
          getKey={(trip) => trip.id}
          renderRow={(trip) => <TripRow trip={trip} />}
        />
      )}
    </StackPage>
  );
}
