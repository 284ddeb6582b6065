import { MIN_BATTERY_PCT, type Precondition } from "@/domain/firmware/preconditions";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

export function describePrecondition(
  { name, status, valuePct }: Precondition,
  formatter: Formatter,
): { title: string; subtitle?: string } {
  if (name === "connection") {
    return status === "met"
      ? { title: t("firmware.preconditions.connection.met") }
      : {
          title: t("firmware.preconditions.connection.notMet"),
          subtitle: t("firmware.preconditions.connection.hint"),
        };
  }
  // Rounds toward the failing side, so that a battery at 29.6 % does not read as the required 30 %.
  const round = name === "throttle" ? Math.ceil : Math.floor;
  const value = formatter.formatPercent(valuePct === null ? null : round(valuePct)).text;
  const minimum = formatter.formatPercent(MIN_BATTERY_PCT).text;
  const subtitles = {
    met: name === "throttle" ? undefined : t("firmware.preconditions.minimum", { minimum }),
    unmet: t(`firmware.preconditions.${name}.hint`, { minimum }),
    unknown: t("firmware.preconditions.noReading"),
  };
  return { title: t(`firmware.preconditions.${name}.${status}`, { value }), subtitle: subtitles[status] };
}
