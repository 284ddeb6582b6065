import type { Dealer } from "@leeway/contract/dealers";
import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function DealerDetailScreen({
  route,
}: StaticScreenProps<{ dealer: Dealer; distanceKm?: number }>): ReactElement {
  return <StackPage title={route.params.dealer.name}>{null}</StackPage>;
}
