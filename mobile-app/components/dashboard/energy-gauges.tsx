import type { ReactElement } from "react";
import type { EnergyViewModel } from "@/components/dashboard/energy-view-model";
import { Columns, LevelCard, MetricCard } from "@/design-system";
import { t } from "@/i18n";

// Each card takes primitive props, so that a frame renders only the cards whose text changed.
export function EnergyGauges({
  battery,
  range,
  runtime,
  isLive,
}: EnergyViewModel & { isLive: boolean }): ReactElement {
  return (
    <>
      <LevelCard
        label={battery.label}
        value={battery.value}
        unit={battery.unit}
        ratio={battery.ratio}
        tone={battery.tone}
      />
      <Columns>
        <MetricCard
          label={t("dashboard.gauges.range")}
          value={range.value}
          unit={range.unit}
          tag={range.tag}
          size="large"
          isDimmed={!isLive || range.tag !== undefined}
        />
        <MetricCard
          label={t("dashboard.gauges.runtime")}
          value={runtime.value}
          unit={runtime.unit}
          size="large"
          isDimmed={!isLive}
        />
      </Columns>
    </>
  );
}
