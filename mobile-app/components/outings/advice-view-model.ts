import type { NoticeProps } from "@/design-system";
import type { Advice, AdviceLevel } from "@/domain/return/advice";
import {
  ARRIVAL_DISTANCE_KM,
  type ReturnEstimate,
  type ReturnFigures,
} from "@/domain/return/return-estimate";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";
import { getAdviceWording } from "@/i18n/advice-wording";

export type AdviceViewModel = Pick<NoticeProps, "tone" | "icon" | "title" | "detail">;

type Appearance = Pick<NoticeProps, "tone" | "icon">;

/** Each level has an icon of its own, because the night theme has one colour. */
const APPEARANCES: Record<AdviceLevel, Appearance> = {
  enough: { tone: "energy", icon: "u-turn-left" },
  "turn-soon": { tone: "warning", icon: "timer" },
  "turn-now": { tone: "warning", icon: "warning" },
  "change-speed": { tone: "danger", icon: "speed" },
  "not-enough": { tone: "critical", icon: "error" },
};

function getAppearance({ kind }: Advice, { longTrack }: ReturnFigures): Appearance {
  if (kind !== "enough" || !longTrack) return APPEARANCES[kind];
  return { tone: longTrack.isDownstream ? "warning" : "water", icon: "alt-route" };
}

function describeMissingInput(
  { missing, distanceKm }: Extract<ReturnEstimate, { status: "unavailable" }>,
  formatter: Formatter,
): string {
  if (distanceKm === null || distanceKm < ARRIVAL_DISTANCE_KM)
    return t(`returnAdvice.unavailable.${missing}`);
  return t("returnAdvice.unavailable.withDistance", { distance: formatter.formatDistance(distanceKm).text });
}

/** `estimate` is null between outings. */
export function buildAdviceViewModel(
  estimate: ReturnEstimate | null,
  isGpsOff: boolean,
  formatter: Formatter,
): AdviceViewModel {
  if (isGpsOff && (!estimate || estimate.status === "unavailable")) {
    return {
      tone: "warning",
      icon: "location-off",
      title: t("returnAdvice.unavailable.title"),
      detail: t("returnAdvice.unavailable.servicesOff"),
    };
  }
  if (!estimate)
    return { tone: "neutral", icon: "u-turn-left", ...t("returnAdvice.standby", { returnObjects: true }) };
  switch (estimate.status) {
    case "ready":
      return {
        ...getAppearance(estimate.advice, estimate.figures),
        ...getAdviceWording(estimate.advice, estimate.figures, formatter),
      };
    case "low-at-return-point":
      return {
        tone: "warning",
        icon: "battery-alert",
        ...t("returnAdvice.lowAtReturnPoint", { returnObjects: true }),
      };
    case "one-way":
      return { tone: "water", icon: "east", ...t("returnAdvice.oneWay", { returnObjects: true }) };
    case "unavailable":
      return {
        tone: "neutral",
        icon: estimate.missing === "position" ? "location-searching" : "help-outline",
        title: t("returnAdvice.unavailable.title"),
        detail: describeMissingInput(estimate, formatter),
      };
  }
}
