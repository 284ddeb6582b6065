import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { buildTrackLines } from "@/components/outings/track-lines";
import { AppText, Notice, SPACE, useColors } from "@/design-system";
import { getBoundsAroundPoints } from "@/domain/map/bounds";
import type { MapMarker } from "@/domain/ports/map-view";
import type { PathPoint } from "@/domain/track/track";
import { t } from "@/i18n";
import { MapCard } from "@/screens/outings/map-card";

export function TrackMap({
  track,
  isRoundTrip,
}: {
  track: readonly PathPoint[];
  isRoundTrip: boolean;
}): ReactElement {
  const colors = useColors();
  const [start, end] = [track[0], track.at(-1)];
  if (!start || !end) {
    return (
      <Notice
        tone="neutral"
        icon="location-off"
        title={t("logbook.entry.noTrack")}
        detail={t("logbook.entry.noTrackDetail")}
      />
    );
  }

  const buildMarker = (id: "start" | "end", coordinate: PathPoint): MapMarker => ({
    id,
    coordinate,
    kind: "icon",
    icon: id === "start" ? "anchor" : "flag",
    color: colors.primary,
    accessibilityLabel: t(`logbook.entry.${id}`),
  });
  const endMarker = buildMarker("end", end);
  return (
    <>
      <MapCard
        style={styles.map}
        isInteractive={false}
        camera={{ kind: "bounds", bounds: getBoundsAroundPoints(track) }}
        lines={buildTrackLines("track", track, colors.water.accent)}
        markers={isRoundTrip ? [endMarker] : [buildMarker("start", start), endMarker]}
      />
      {track.some((point) => point.isAfterGap) && (
        <AppText variant="secondary" style={styles.caption}>
          {t("logbook.entry.gaps")}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { width: "100%", aspectRatio: 358 / 250 },
  caption: { marginHorizontal: SPACE.xs },
});
