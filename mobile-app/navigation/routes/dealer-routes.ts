import { DealersScreen } from "@/screens/dealers/dealers-screen";

export const DEALER_ROUTES = { Dealers: DealersScreen };
