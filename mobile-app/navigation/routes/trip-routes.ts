import { ImportGpxScreen } from "@/screens/trips/import-gpx-screen";
import { TripDetailScreen } from "@/screens/trips/trip-detail-screen";
import { TripsScreen } from "@/screens/trips/trips-screen";

export const TRIP_ROUTES = { Trips: TripsScreen, TripDetail: TripDetailScreen, ImportGpx: ImportGpxScreen };
