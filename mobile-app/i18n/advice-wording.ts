import type { Advice } from "@/domain/return/advice";
import { ARRIVAL_DISTANCE_KM, type ReturnFigures } from "@/domain/return/return-estimate";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

function describeTimeUntilTurn(minutesUntilTurn: number, formatter: Formatter): string {
  return formatter.formatInterval(Math.max(1, minutesUntilTurn) * MS_PER_MINUTE);
}

function describeDistance({ basis, distanceKm }: ReturnFigures, formatter: Formatter): string {
  if (distanceKm < ARRIVAL_DISTANCE_KM) return t("returnAdvice.distance.near");
  return t(`returnAdvice.distance.${basis}`, { distance: formatter.formatDistance(distanceKm).text });
}

/** The same words on the Dashboard card and in a notification. */
export function getAdviceWording(
  advice: Advice,
  figures: ReturnFigures,
  formatter: Formatter,
): { title: string; detail: string } {
  const distance = describeDistance(figures, formatter);
  if (advice.kind === "enough" && figures.longTrack) {
    const { distanceKm, isDownstream } = figures.longTrack;
    return {
      title: t("returnAdvice.advice.directOnly.title"),
      detail: isDownstream
        ? t("returnAdvice.advice.directOnly.downstream", { distance })
        : t("returnAdvice.advice.directOnly.detail", {
            distance,
            trackDistance: formatter.formatDistance(distanceKm).text,
          }),
    };
  }
  if (advice.kind === "enough") {
    const level = formatter.formatEnergy(figures.remainingKWh - figures.requiredKWh).text;
    const detail =
      advice.minutesUntilTurn === null
        ? t("returnAdvice.advice.enough.inbound", { distance, level })
        : t("returnAdvice.advice.enough.outbound", {
            distance,
            time: describeTimeUntilTurn(advice.minutesUntilTurn, formatter),
          });
    return { title: t("returnAdvice.advice.enough.title"), detail };
  }
  if (advice.kind === "turn-soon") {
    const time = describeTimeUntilTurn(advice.minutesUntilTurn, formatter);
    return {
      title: t("returnAdvice.advice.turnSoon.title"),
      detail: t("returnAdvice.advice.turnSoon.detail", { distance, time }),
    };
  }

  const speed = formatter.formatSpeed(advice.speed.speedKmh).text;
  const throttle = formatter.formatPercent(advice.speed.throttlePct).text;
  switch (advice.kind) {
    case "turn-now":
      return {
        title: t("returnAdvice.advice.turnNow.title"),
        detail: t("returnAdvice.advice.turnNow.detail", { distance, speed, throttle }),
      };
    case "change-speed": {
      const change = t(`returnAdvice.advice.changeSpeed.${advice.direction}`, { speed });
      return {
        title: figures.isHeadingBack ? change : t("returnAdvice.advice.changeSpeed.outbound", { change }),
        detail: t("returnAdvice.advice.changeSpeed.detail", { distance, throttle }),
      };
    }
    case "not-enough":
      return {
        title: t("returnAdvice.advice.notEnough.title"),
        detail: advice.isReachableOnReserve
          ? t("returnAdvice.advice.notEnough.onReserve", { speed })
          : t("returnAdvice.advice.notEnough.beyondReserve"),
      };
  }
}
