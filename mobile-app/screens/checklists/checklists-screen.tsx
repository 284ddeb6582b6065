import type { ReactElement } from "react";
import { TabPage } from "@/components/common/page";

export function ChecklistsScreen(): ReactElement {
  return <TabPage title="Checklists">{null}</TabPage>;
}
