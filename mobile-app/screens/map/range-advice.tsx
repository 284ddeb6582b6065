import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { useStores } from "@/composition/app-context";
import { Notice } from "@/design-system";
import { findFastestSpeedKmh } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";
import type { PlanningInputs } from "@/screens/map/use-planning-inputs";

interface RangeAdviceProps {
  distanceKm: number;
  inputs: PlanningInputs;
  isCompact: boolean;
}

/** What to do about a trip that exceeds the range. */
export function RangeAdvice({ distanceKm, inputs, isCompact }: RangeAdviceProps): ReactElement {
  const { planner } = useStores();
  const formatter = useFormatter();
  const speedKmh = findFastestSpeedKmh(
    distanceKm,
    inputs.table,
    inputs.battery.remainingKWh,
    formatter.convertToKm(0.1),
  );
  if (speedKmh === null)
    return (
      <Notice
        isCompact={isCompact}
        tone="danger"
        icon="battery-alert"
        title={t("trips.panel.fitsAtNoSpeed")}
        detail={t("trips.panel.fitsAtNoSpeedDetail")}
      />
    );
  return (
    <Notice
      isCompact={isCompact}
      tone="water"
      icon="speed"
      title={t("trips.panel.fitsAtSpeed", { speed: formatter.formatSpeed(speedKmh).text })}
      detail={t("trips.panel.useSpeed")}
      onPress={() => planner.setSpeed(speedKmh)}
    />
  );
}
