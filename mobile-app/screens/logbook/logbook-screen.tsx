import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function LogbookScreen(): ReactElement {
  return <StackPage title="Logbook">{null}</StackPage>;
}
