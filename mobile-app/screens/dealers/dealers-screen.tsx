import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function DealersScreen(): ReactElement {
  return <StackPage title="Dealers">{null}</StackPage>;
}
