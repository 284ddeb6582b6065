import { LogbookScreen } from "@/screens/logbook/logbook-screen";

export const OUTING_ROUTES = { Logbook: LogbookScreen };
