import { DealerDetailScreen } from "@/screens/dealers/dealer-detail-screen";
import { DealersScreen } from "@/screens/dealers/dealers-screen";

export const DEALER_ROUTES = { Dealers: DealersScreen, DealerDetail: DealerDetailScreen };
