import type { ReactElement } from "react";
import type { SectionProps } from "../controls";

export function OutingSection(_props: SectionProps): ReactElement | null {
  return null;
}
