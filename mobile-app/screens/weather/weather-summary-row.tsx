import type { ReactElement } from "react";

export function WeatherSummaryRow(): ReactElement | null {
  return null;
}
