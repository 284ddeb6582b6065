import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroupItem, SectionLabel, SPACE } from "@/design-system";

export interface ListSection<T> {
  title?: string;
  items: readonly T[];
}

interface GroupedListProps<T> {
  /** Empty sections are left out. */
  sections: readonly ListSection<T>[];
  getKey(item: T): string;
  renderRow(item: T): ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

type Entry<T> =
  { type: "title"; key: string } | { type: "row"; key: string; item: T; isFirst: boolean; isLast: boolean };

/** A virtualised list that looks like titled `ListGroup`s. Put it in a page with `isScrollable={false}`. */
export function GroupedList<T>({
  sections,
  getKey,
  renderRow,
  header,
  footer,
}: GroupedListProps<T>): ReactElement {
  const entries = sections.flatMap(({ title, items }): Entry<T>[] => {
    const rows = items.map(
      (item, index): Entry<T> => ({
        type: "row",
        key: getKey(item),
        item,
        isFirst: index === 0,
        isLast: index === items.length - 1,
      }),
    );
    return title && rows.length > 0 ? [{ type: "title", key: title }, ...rows] : rows;
  });

  function renderEntry({ item: entry }: { item: Entry<T> }): ReactElement {
    if (entry.type === "title")
      return (
        <View style={styles.spaced}>
          <SectionLabel>{entry.key}</SectionLabel>
        </View>
      );
    return (
      <View style={entry.isLast && styles.spaced}>
        <ListGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
          {renderRow(entry.item)}
        </ListGroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      ListHeaderComponent={header && <View style={[styles.stack, styles.spaced]}>{header}</View>}
      ListFooterComponent={footer && <View style={styles.stack}>{footer}</View>}
      // By default a row that is added at the top would stay out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.margin, paddingBottom: SPACE.margin },
  spaced: { paddingBottom: SPACE.gap },
  stack: { gap: SPACE.gap },
});
