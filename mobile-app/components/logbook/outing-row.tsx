import type { Outing } from "@leeway/contract/outings";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { RouteThumbnail } from "@/components/trips/route-thumbnail";
import { type GlyphName, Icon, ListRow, RADIUS, SPACE, useColors, useWindowSizeClass } from "@/design-system";
import { getOutingDurationMs } from "@/domain/outing/logbook-figures";
import { decodeOutingTrack } from "@/domain/outing/outing-track";
import type { RecordSyncStatus } from "@/domain/sync/record-sync-status";
import { MS_PER_HOUR } from "@/domain/units/conversions";
import { t } from "@/i18n";

const THUMBNAIL_SIZE = 60;

function OutingThumbnail({ outing }: { outing: Outing }): ReactElement {
  const colors = useColors();
  const track = decodeOutingTrack(outing);
  if (track.length > 0) return <RouteThumbnail path={track} size={THUMBNAIL_SIZE} />;
  return (
    <View style={[styles.noTrack, { backgroundColor: colors.neutral.fill }]}>
      <Icon name="location-off" color={colors.foregroundSecondary} />
    </View>
  );
}

function StatusIcon({ name, label, color }: { name: GlyphName; label: string; color: string }): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <Icon name={name} size={20} color={color} />
    </View>
  );
}

interface OutingRowProps {
  outing: Outing;
  syncStatus: RecordSyncStatus;
  onPress(): void;
}

export function OutingRow({ outing, syncStatus, onPress }: OutingRowProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { isNarrow } = useWindowSizeClass();
  const figures = [
    formatter.formatDistance(outing.distanceKm),
    formatter.formatDuration(getOutingDurationMs(outing) / MS_PER_HOUR),
    // A narrow row would wrap a third figure.
    ...(isNarrow ? [] : [formatter.formatEnergy(outing.energyKWh)]),
  ];
  const statusIcons = (
    <View style={styles.icons}>
      {outing.alarms.length > 0 && (
        <StatusIcon name="warning" label={t("logbook.hasAlarms")} color={colors.warning.accent} />
      )}
      {syncStatus === "pending" && (
        <StatusIcon name="cloud-upload" label={t("sync.pending")} color={colors.foregroundTertiary} />
      )}
      {syncStatus === "refused" && (
        <StatusIcon name="sync-problem" label={t("sync.refused")} color={colors.danger.accent} />
      )}
    </View>
  );
  return (
    <ListRow
      leading={<OutingThumbnail outing={outing} />}
      title={format(outing.startedAt, "EEEE d MMM")}
      subtitle={figures.map(({ value, unit }) => `${value}\u00a0${unit}`).join(" · ")}
      trailing={outing.alarms.length > 0 || syncStatus !== "synced" ? statusIcons : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  noTrack: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.tile,
  },
  icons: { width: 24, alignItems: "center", gap: SPACE.xs },
});
