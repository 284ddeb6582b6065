import type { Outing } from "@leeway/contract/outings";
import type { ReactElement } from "react";
import { useFormatter } from "@/components/common/formatter-context";
import { Columns, MetricCard } from "@/design-system";
import { getConsumptionKWhPerKm, getOutingDurationMs } from "@/domain/outing/logbook-figures";
import { MS_PER_HOUR, SECONDS_PER_HOUR } from "@/domain/units/conversions";
import { t } from "@/i18n";

export function OutingFigures({ outing }: { outing: Outing }): ReactElement {
  const formatter = useFormatter();
  const consumptionKWhPerKm = getConsumptionKWhPerKm(outing);
  return (
    <>
      <Columns>
        <MetricCard label={t("logbook.figures.distance")} {...formatter.formatDistance(outing.distanceKm)} />
        <MetricCard
          label={t("logbook.figures.time")}
          {...formatter.formatDuration(getOutingDurationMs(outing) / MS_PER_HOUR)}
        />
      </Columns>
      <Columns>
        <MetricCard label={t("logbook.figures.energy")} {...formatter.formatEnergy(outing.energyKWh)} />
        <MetricCard
          label={t("logbook.figures.consumption")}
          {...formatter.formatConsumption(consumptionKWhPerKm && 1000 * consumptionKWhPerKm)}
        />
      </Columns>
      <Columns>
        <MetricCard
          size="small"
          label={t("logbook.figures.underPower")}
          {...formatter.formatDuration(outing.poweredDurationS / SECONDS_PER_HOUR)}
        />
        <MetricCard
          size="small"
          label={t("logbook.figures.topSpeed")}
          {...formatter.formatSpeed(outing.maxSpeedKmh)}
        />
      </Columns>
    </>
  );
}
