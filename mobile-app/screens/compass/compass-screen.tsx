import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function CompassScreen(): ReactElement {
  return <StackPage title="Compass">{null}</StackPage>;
}
