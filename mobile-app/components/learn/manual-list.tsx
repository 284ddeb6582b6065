import type { ReactElement } from "react";
import { DownloadButton } from "@/components/learn/download-button";
import { type GlyphName, ListGroup, ListRow, type Tone } from "@/design-system";
import type { LibraryEntry } from "@/domain/learn/library";
import { t } from "@/i18n";

interface Appearance {
  icon: GlyphName;
  tone: Tone;
}

const APPEARANCES: Record<string, Appearance> = {
  operation: { icon: "speed", tone: "water" },
  maintenance: { icon: "build", tone: "warning" },
  installation: { icon: "handyman", tone: "energy" },
};

/** For a section that the server adds after the app's release. */
const DEFAULT_APPEARANCE: Appearance = { icon: "menu-book", tone: "neutral" };

interface ManualListProps {
  entries: readonly LibraryEntry[];
  onOpen(articleId: string): void;
  onPressDownload(entry: LibraryEntry): void;
}

export function ManualList({ entries, onOpen, onPressDownload }: ManualListProps): ReactElement {
  return (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.summary.id}
          {...(APPEARANCES[entry.summary.id] ?? DEFAULT_APPEARANCE)}
          title={entry.summary.title}
          subtitle={t(`learn.status.${entry.status}`)}
          control={<DownloadButton entry={entry} onPress={onPressDownload} />}
          onPress={() => onOpen(entry.summary.id)}
        />
      ))}
    </ListGroup>
  );
}
