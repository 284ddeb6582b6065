import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function TripsScreen(): ReactElement {
  return <StackPage title="Trips">{null}</StackPage>;
}
