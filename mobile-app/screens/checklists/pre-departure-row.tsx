import type { ReactElement } from "react";

export function PreDepartureRow(): ReactElement | null {
  return null;
}
