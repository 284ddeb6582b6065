import type { ReactElement } from "react";
import { TabPage } from "@/components/common/page";

export function MapScreen(): ReactElement {
  return <TabPage title="Map">{null}</TabPage>;
}
