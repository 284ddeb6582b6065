import type { ReactElement } from "react";

export function ReturnAdviceCard(): ReactElement | null {
  return null;
}
