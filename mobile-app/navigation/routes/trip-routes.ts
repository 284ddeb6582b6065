import { TripsScreen } from "@/screens/trips/trips-screen";

export const TRIP_ROUTES = { Trips: TripsScreen };
