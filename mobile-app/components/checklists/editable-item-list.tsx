import type { ChecklistItem } from "@leeway/contract/checklists";
import { LIMITS } from "@leeway/contract/limits";
import { type ReactElement, useRef, useState } from "react";
import { type FlatList, StyleSheet } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useKeyboardState } from "react-native-keyboard-controller";
import ReorderableList, { type ReorderableListReorderEvent } from "react-native-reorderable-list";
import { BlankListIllustration } from "@/components/checklists/checklist-illustrations";
import { EditableItemRow } from "@/components/checklists/editable-item-row";
import { EmptyState, SPACE } from "@/design-system";
import { t } from "@/i18n";

/**
 * In screen heights, and large enough to mount every row. Rows differ in height, so the list's content ends at
 * its last measured row, and it could not scroll to an item that is added beyond a smaller window.
 */
const RENDER_WINDOW_SIZE = 2 * LIMITS.itemsPerChecklist + 1;

interface EditableItemListProps {
  items: ChecklistItem[];
  header: ReactElement;
  onEdit(itemId: string): void;
  onMove(itemId: string, toIndex: number): void;
}

export function EditableItemList({ items, header, onEdit, onMove }: EditableItemListProps): ReactElement {
  const listRef = useRef<FlatList<ChecklistItem>>(null);
  const laidOutItemCount = useRef(items.length);
  const keyboardHeight = useKeyboardState(({ height }) => height);
  // The library's default gesture would also capture the swipe back on iOS.
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ left: -SPACE.xl }));

  function scrollToAddedItem(_width: number, contentHeight: number): void {
    if (items.length > laidOutItemCount.current) listRef.current?.scrollToOffset({ offset: contentHeight });
    laidOutItemCount.current = items.length;
  }

  function moveDroppedItem({ from, to }: ReorderableListReorderEvent): void {
    const item = items[from];
    if (item) onMove(item.id, to);
  }

  return (
    <ReorderableList
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, text }, index }) => (
        <EditableItemRow
          id={id}
          text={text}
          index={index}
          isLast={index === items.length - 1}
          onEdit={onEdit}
          onMove={onMove}
        />
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          illustration={<BlankListIllustration />}
          title={t("checklists.editor.emptyTitle")}
          message={t("checklists.editor.emptyMessage")}
        />
      }
      windowSize={RENDER_WINDOW_SIZE}
      panGesture={panGesture}
      onReorder={moveDroppedItem}
      onContentSizeChange={scrollToAddedItem}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: keyboardHeight + SPACE.s }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.margin },
  header: { gap: SPACE.gap, paddingBottom: SPACE.gap },
});
