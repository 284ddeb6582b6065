import type { Tone } from "@/design-system";
import type { TelemetryState } from "@/domain/telemetry/telemetry-state";
import type { Formatter, Quantity } from "@/domain/units/formatter";
import { t } from "@/i18n";

const LOW_BATTERY_PCT = 30;
const CRITICAL_BATTERY_PCT = 15;

export interface EnergyViewModel {
  battery: Quantity & { label: string; ratio: number | null; tone: Tone };
  range: Quantity & { tag: string | undefined };
  runtime: Quantity;
}

function getBatteryTone(socPct: number | null): Tone {
  if (socPct === null || socPct > LOW_BATTERY_PCT) return "energy";
  return socPct > CRITICAL_BATTERY_PCT ? "warning" : "danger";
}

export function buildEnergyViewModel(
  { readings, estimate }: TelemetryState,
  isLive: boolean,
  formatter: Formatter,
): EnergyViewModel {
  const { socPct, packKWhRemaining } = readings;
  const energyText = packKWhRemaining === null ? "" : ` · ${formatter.formatEnergy(packKWhRemaining).text}`;
  const isRangeStale = estimate.rangeKm !== null && (estimate.isStale || !isLive);
  return {
    battery: {
      ...formatter.formatPercent(socPct),
      label: t("dashboard.gauges.battery") + energyText,
      ratio: isLive && socPct !== null ? socPct / 100 : null,
      tone: getBatteryTone(socPct),
    },
    range: {
      ...formatter.formatRange(estimate.rangeKm),
      tag: isRangeStale ? t("dashboard.gauges.stale") : undefined,
    },
    runtime: formatter.formatDuration(isLive ? estimate.runtimeH : null),
  };
}
