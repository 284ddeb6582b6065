import { LogbookEntryScreen } from "@/screens/logbook/logbook-entry-screen";
import { LogbookScreen } from "@/screens/logbook/logbook-screen";
import { ReturnAdviceScreen } from "@/screens/outings/return-advice-screen";
import { ReturnPointScreen } from "@/screens/outings/return-point-screen";

export const OUTING_ROUTES = {
  ReturnAdvice: ReturnAdviceScreen,
  ReturnPoint: ReturnPointScreen,
  Logbook: LogbookScreen,
  LogbookEntry: LogbookEntryScreen,
};
