import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Sheet } from "@/components/common/sheet";
import { AppText, FONTS, Icon, ListGroup, SPACE, Touchable, useColors } from "@/design-system";
import type { SectionHeading } from "@/domain/learn/sections";
import { t } from "@/i18n";

interface ContentsSheetProps {
  headings: readonly SectionHeading[];
  onSelect(anchor: string): void;
  /** Called on every way out, and before `onSelect`. */
  onClose(): void;
}

export function ContentsSheet({ headings, onSelect, onClose }: ContentsSheetProps): ReactElement {
  const colors = useColors();

  function selectHeading(anchor: string): void {
    onClose();
    onSelect(anchor);
  }

  return (
    <Sheet title={t("learn.article.contents")} onClose={onClose}>
      <ListGroup>
        {headings.map(({ title, anchor, isSubheading }) => (
          <Touchable key={anchor} onPress={() => selectHeading(anchor)} style={styles.row}>
            <AppText variant="rowTitle" style={[styles.title, isSubheading && styles.subheading]}>
              {title}
            </AppText>
            <Icon name="chevron-right" color={colors.foregroundTertiary} />
          </Touchable>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.s, padding: SPACE.card },
  title: { flex: 1 },
  subheading: { marginLeft: SPACE.margin, fontFamily: FONTS.medium },
});
