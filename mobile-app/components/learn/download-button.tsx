import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type GlyphName, Icon, RADIUS, Touchable, useColors } from "@/design-system";
import type { DownloadStatus, LibraryEntry } from "@/domain/learn/library";
import { t } from "@/i18n";

const ICONS: Record<Exclude<DownloadStatus, "downloading">, GlyphName> = {
  notDownloaded: "download",
  needsConnection: "cloud-off",
  saved: "offline-pin",
  updateAvailable: "update",
};

interface DownloadButtonProps {
  entry: LibraryEntry;
  /** Adds the card colour, for a button on the screen's background. */
  isRaised?: boolean;
  onPress(entry: LibraryEntry): void;
}

/** Downloads, updates or removes an article, as its status suggests. */
export function DownloadButton({ entry, isRaised = false, onPress }: DownloadButtonProps): ReactElement {
  const colors = useColors();
  const { status, summary } = entry;
  const isBusy = status === "downloading";
  const color = status === "saved" ? colors.energy.accent : colors.foreground;
  return (
    <Touchable
      aria-label={t(`learn.control.${status}`, { title: summary.title })}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress(entry)}
      style={[styles.button, isRaised && { backgroundColor: colors.card }]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : <Icon name={ICONS[status]} size={24} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
