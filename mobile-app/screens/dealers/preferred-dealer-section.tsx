import type { ReactElement } from "react";

export function PreferredDealerSection(): ReactElement | null {
  return null;
}
