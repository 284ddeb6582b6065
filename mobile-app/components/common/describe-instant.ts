import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

/** "Today, 14:32", "Yesterday, 09:10" or "3 Jun 2026, 18:05", in the phone's time zone. */
export function describeInstant(formatter: Formatter, instant: number | string, nowMs: number): string {
  const dayNames = [t("common.today"), t("common.yesterday")];
  const day = dayNames[differenceInCalendarDays(nowMs, instant)] ?? formatter.formatDate(instant);
  return `${day}, ${formatter.formatTime(instant)}`;
}
