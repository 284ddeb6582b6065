import type { GlyphName } from "@/design-system";
import { LEARNING_FACTOR } from "@/domain/return/consumption";
import { ARRIVAL_DISTANCE_KM, type ReturnFigures } from "@/domain/return/return-estimate";
import type { Formatter } from "@/domain/units/formatter";
import { t } from "@/i18n";

/** A smaller drift is within the error of the boat's curve. */
const MIN_NOTABLE_DRIFT_KMH = 0.3;

export interface Reason {
  icon: GlyphName;
  title: string;
  detail: string;
}

function describeRoute({ basis, hasGaps, longTrack }: ReturnFigures, formatter: Formatter): string {
  if (basis === "track") return t(`returnAdvice.reasons.track.${hasGaps ? "gaps" : "detail"}`);
  if (!longTrack) return t("returnAdvice.reasons.direct.detail");
  return t("returnAdvice.reasons.direct.longTrack", {
    distance: formatter.formatDistance(longTrack.distanceKm).text,
  });
}

function describeDrift(
  { isLearning, driftSource, expectedDriftKmh }: ReturnFigures,
  formatter: Formatter,
): Reason {
  if (isLearning) {
    const margin = formatter.formatPercent(100 * (LEARNING_FACTOR - 1)).text;
    return {
      icon: "school",
      title: t("returnAdvice.reasons.learning.title"),
      detail: t("returnAdvice.reasons.learning.detail", { margin }),
    };
  }
  if (driftSource === "none")
    return { icon: "waves", ...t("returnAdvice.reasons.unmeasured", { returnObjects: true }) };
  if (Math.abs(expectedDriftKmh) < MIN_NOTABLE_DRIFT_KMH) {
    return { icon: "waves", ...t("returnAdvice.reasons.calm", { returnObjects: true }) };
  }
  const effect = expectedDriftKmh < 0 ? "against" : "helping";
  return {
    icon: "waves",
    title: t(`returnAdvice.reasons.${effect}.title`, {
      speed: formatter.formatSpeed(Math.abs(expectedDriftKmh)).text,
    }),
    detail: t(`returnAdvice.reasons.${effect}.${driftSource}`),
  };
}

/** The steps from the distance to the energy, in plain words. */
export function buildReasons(figures: ReturnFigures, formatter: Formatter): Reason[] {
  const { basis, distanceKm, isLearning } = figures;
  const { formatDistance, formatEnergy, formatPower, formatSpeed } = formatter;
  return [
    {
      icon: basis === "track" ? "route" : "straighten",
      title:
        distanceKm < ARRIVAL_DISTANCE_KM
          ? t("returnAdvice.distance.near")
          : t(`returnAdvice.reasons.${basis}.title`, { distance: formatDistance(distanceKm).text }),
      detail: describeRoute(figures, formatter),
    },
    {
      icon: "speed",
      title: t("returnAdvice.reasons.pace.title", { power: formatPower(figures.powerKW).text }),
      detail: t(`returnAdvice.reasons.pace.${isLearning ? "measured" : "fitted"}`, {
        speed: formatSpeed(figures.waterSpeedKmh).text,
      }),
    },
    describeDrift(figures, formatter),
    {
      icon: "bolt",
      title: t("returnAdvice.reasons.energy.title", { required: formatEnergy(figures.requiredKWh).text }),
      detail: t("returnAdvice.reasons.energy.detail", {
        expected: formatEnergy(figures.returnKWh).text,
        reserve: formatEnergy(figures.reserveKWh).text,
      }),
    },
  ];
}
