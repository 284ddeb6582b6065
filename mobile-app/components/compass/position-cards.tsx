import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { formatLatitude, formatLongitude } from "@/components/location/format-coordinate";
import { AppText, Columns, MetricCard } from "@/design-system";
import { getDeclinationDeg } from "@/domain/compass/true-heading";
import type { Position } from "@/domain/geo/position";
import { t } from "@/i18n";

/** `isStale` dims a position that the phone no longer confirms. */
export function PositionCards({ position, isStale }: { position: Position; isStale: boolean }): ReactElement {
  const declinationDeg = getDeclinationDeg(position);
  const appearance = {
    size: "small",
    isDimmed: isStale,
    tag: isStale ? t("compass.stale") : undefined,
  } as const;
  return (
    <>
      <Columns>
        <MetricCard label={t("compass.latitude")} {...formatLatitude(position.lat)} {...appearance} />
        <MetricCard label={t("compass.longitude")} {...formatLongitude(position.lon)} {...appearance} />
      </Columns>
      <AppText variant="caption" style={styles.variation}>
        {t("compass.variation", {
          degrees: Math.abs(declinationDeg).toFixed(1),
          side: t(`compass.points.${declinationDeg < 0 ? "W" : "E"}.short`),
        })}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ variation: { textAlign: "center" } });
