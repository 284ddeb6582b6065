import type { ReactElement } from "react";
import { TabPage } from "@/components/common/page";

export function LearnScreen(): ReactElement {
  return <TabPage title="Learn">{null}</TabPage>;
}
