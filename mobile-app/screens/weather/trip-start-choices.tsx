import type { Trip } from "@leeway/contract/trips";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useStores } from "@/composition/app-context";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import type { Origin } from "@/screens/location/use-origin";
import { listTrips } from "@/stores/trips/trip-store";

/** The sheet is not virtualised. An older trip's forecast opens from Trips. */
const MAX_TRIP_COUNT = 20;

export function getTripStart(trip: Trip | undefined): Origin | null {
  const start = trip?.waypoints[0];
  return start ? { ...start, name: trip.name } : null;
}

export function TripStartChoices({
  onChoose,
}: {
  onChoose(origin: Origin | null): void;
}): ReactElement | null {
  const trips = listTrips(useStore(useStores().trips)).slice(0, MAX_TRIP_COUNT);
  if (trips.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("weather.tripStarts")}</SectionLabel>
      <ListGroup>
        {trips.map((trip) => (
          <ListRow
            key={trip.id}
            title={trip.name}
            icon="route"
            tone="energy"
            onPress={() => onChoose(getTripStart(trip))}
          />
        ))}
      </ListGroup>
    </>
  );
}
