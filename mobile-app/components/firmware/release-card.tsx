import type { FirmwareRelease } from "@leeway/contract/firmware";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, AppText, Icon, MetricValue, SPACE, Surface, useColors } from "@/design-system";
import { t } from "@/i18n";

interface ReleaseCardProps {
  release: FirmwareRelease;
  /** The available releases whose image is not on the phone. One download fetches them all. */
  unsavedReleases: readonly FirmwareRelease[];
  isDownloading: boolean;
  onDownload(): void;
}

function formatSize(sizeBytes: number): string {
  const sizeKB = Math.ceil(sizeBytes / 1_000);
  return sizeKB < 1_000
    ? t("firmware.release.kilobytes", { value: sizeKB })
    : t("firmware.release.megabytes", { value: (sizeKB / 1_000).toFixed(1) });
}

function describeDownload(releases: readonly FirmwareRelease[]): string {
  const size = formatSize(releases.reduce((totalBytes, { sizeBytes }) => totalBytes + sizeBytes, 0));
  return t(releases.length > 1 ? "firmware.release.downloadBoth" : "firmware.release.download", { size });
}

export function ReleaseCard({
  release,
  unsavedReleases,
  isDownloading,
  onDownload,
}: ReleaseCardProps): ReactElement {
  const colors = useColors();
  const isSaved = !unsavedReleases.some(({ id }) => id === release.id);
  const changes = new Set(
    release.releaseNotes
      .split("\n")
      .map((line) => line.trim())
      .filter(Boolean),
  );
  return (
    <Surface isMain tone="water" style={styles.card}>
      <View accessible>
        <AppText variant="label" color={colors.foregroundSecondary}>
          {t("firmware.release.label", { target: t(`firmware.targets.${release.target}`) })}
        </AppText>
        <MetricValue value={release.version} unit="" size="large" />
      </View>
      <View style={styles.changes}>
        {[...changes].map((change) => (
          <View key={change} style={styles.line}>
            <AppText aria-hidden variant="secondary" color={colors.water.accent}>
              •
            </AppText>
            <AppText variant="secondary" color={colors.foreground} style={styles.text}>
              {change}
            </AppText>
          </View>
        ))}
      </View>
      {isSaved ? (
        <View style={[styles.line, styles.saved]}>
          <Icon name="offline-pin" color={colors.water.accent} />
          <AppText variant="tag" style={styles.text}>
            {t("firmware.release.saved")}
          </AppText>
        </View>
      ) : (
        <ActionButton
          isCompact
          variant="secondary"
          icon="download"
          label={describeDownload(unsavedReleases)}
          isBusy={isDownloading}
          onPress={onDownload}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap },
  changes: { gap: SPACE.xs },
  line: { flexDirection: "row", gap: SPACE.s },
  saved: { alignItems: "center" },
  text: { flex: 1 },
});
