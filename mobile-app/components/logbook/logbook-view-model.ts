import type { Outing } from "@leeway/contract/outings";
import { format } from "date-fns/format";
import type { ListSection } from "@/components/common/grouped-list";
import type { NoticeProps } from "@/design-system";
import { groupBy } from "@/domain/statistics";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

/** Load and weather alone make this much of a difference. */
const MIN_NOTABLE_DIFFERENCE_PCT = 3;

/** The outings of `year` by month, newest first. */
export function buildMonthSections(outings: readonly Outing[], year: number): ListSection<Outing>[] {
  const newestFirst = outings
    .map((outing) => ({ outing, start: new Date(outing.startedAt) }))
    .filter(({ start }) => start.getFullYear() === year)
    .sort((first, second) => second.start.getTime() - first.start.getTime());
  return [...groupBy(newestFirst, ({ start }) => start.getMonth())].map(([month, entries]) => ({
    title: format(new Date(year, month), "MMMM"),
    items: entries.map(({ outing }) => outing),
  }));
}

export function buildComparisonNotice(differencePct: number, formatter: Formatter): NoticeProps {
  const detail = t("logbook.entry.comparison");
  if (Math.abs(differencePct) < MIN_NOTABLE_DIFFERENCE_PCT) {
    return { tone: "neutral", icon: "balance", title: t("logbook.entry.usual"), detail };
  }
  const difference = formatter.formatPercent(Math.abs(differencePct)).text;
  return differencePct < 0
    ? { tone: "energy", icon: "eco", title: t("logbook.entry.less", { difference }), detail }
    : { tone: "warning", icon: "trending-up", title: t("logbook.entry.more", { difference }), detail };
}
