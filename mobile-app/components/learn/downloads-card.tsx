import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton, AppText, IconTile, SPACE, Surface } from "@/design-system";
import type { LibraryEntry } from "@/domain/learn/library";
import { t } from "@/i18n";

interface DownloadsCardProps {
  entries: readonly LibraryEntry[];
  onDownload(entries: readonly LibraryEntry[]): void;
  onRemove(entries: readonly LibraryEntry[]): void;
}

export function DownloadsCard({ entries, onDownload, onRemove }: DownloadsCardProps): ReactElement {
  const savedEntries = entries.filter(({ isSaved }) => isSaved);
  const pendingEntries = entries.filter(({ status }) => status !== "saved");
  const isAllSaved = savedEntries.length === entries.length;
  const isComplete = pendingEntries.length === 0;
  const pendingHint = isAllSaved ? t("learn.downloads.updateHint") : t("learn.downloads.hint");
  return (
    <Surface style={styles.card}>
      <View accessible style={styles.header}>
        <IconTile
          icon={isComplete ? "offline-pin" : "cloud-download"}
          tone={isComplete ? "energy" : "neutral"}
        />
        <View style={styles.texts}>
          <AppText variant="rowTitle">
            {t("learn.downloads.count", { savedCount: savedEntries.length, totalCount: entries.length })}
          </AppText>
          <AppText variant="secondary">
            {isComplete ? t("learn.downloads.completeHint") : pendingHint}
          </AppText>
        </View>
      </View>
      {!isComplete && (
        <ActionButton
          label={isAllSaved ? t("learn.downloads.updateAll") : t("learn.downloads.downloadAll")}
          icon="download"
          isBusy={pendingEntries.every(({ status }) => status === "downloading")}
          onPress={() => onDownload(pendingEntries)}
        />
      )}
      {savedEntries.length > 0 && (
        <ActionButton
          label={t("learn.downloads.removeAll")}
          variant="tonal"
          onPress={() => onRemove(savedEntries)}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.gap, paddingHorizontal: SPACE.card },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.m, marginBottom: SPACE.xs },
  texts: { flex: 1 },
});
