import { memo, type ReactElement } from "react";
import { type AccessibilityActionEvent, StyleSheet, View } from "react-native";
import { useReorderableDrag } from "react-native-reorderable-list";
import {
  AppText,
  CONTROL_HEIGHT,
  Icon,
  playLightHaptic,
  RADIUS,
  SPACE,
  Touchable,
  useColors,
} from "@/design-system";
import { t } from "@/i18n";

/** Longer than a tap: the list does not end a drag that reaches the UI thread after the finger has lifted. */
const HANDLE_DRAG_DELAY_MS = 200;

interface EditableItemRowProps {
  id: string;
  text: string;
  index: number;
  isLast: boolean;
  onEdit(id: string): void;
  onMove(id: string, toIndex: number): void;
}

// Takes primitives and is memoised, because every save replaces all item objects of the checklist.
export const EditableItemRow = memo(function EditableItemRow({
  id,
  text,
  index,
  isLast,
  onEdit,
  onMove,
}: EditableItemRowProps): ReactElement {
  const colors = useColors();
  const drag = useReorderableDrag();
  const moveActions = [
    ...(index === 0 ? [] : [{ name: "moveUp", label: t("checklists.item.moveUp") }]),
    ...(isLast ? [] : [{ name: "moveDown", label: t("checklists.item.moveDown") }]),
  ];

  function startDrag(): void {
    playLightHaptic();
    drag();
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === "moveUp") onMove(id, index - 1);
    if (actionName === "moveDown") onMove(id, index + 1);
  }

  return (
    <View style={styles.cell}>
      <View style={[styles.row, { backgroundColor: colors.card }]}>
        <Touchable
          aria-label={text}
          accessibilityHint={t("checklists.item.title")}
          accessibilityActions={moveActions}
          onAccessibilityAction={handleAction}
          onPress={() => onEdit(id)}
          onLongPress={startDrag}
          style={styles.content}
        >
          <AppText variant="caption">{index + 1}</AppText>
          <AppText style={styles.text}>{text}</AppText>
        </Touchable>
        <Touchable
          aria-hidden
          accessible={false}
          focusable={false}
          testID="drag-handle"
          delayLongPress={HANDLE_DRAG_DELAY_MS}
          onLongPress={startDrag}
          style={styles.handle}
        >
          <Icon name="drag-indicator" size={24} color={colors.foregroundTertiary} />
        </Touchable>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { paddingBottom: SPACE.xs },
  row: { flexDirection: "row", borderRadius: RADIUS.control },
  content: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingLeft: SPACE.margin,
    paddingVertical: SPACE.gap,
  },
  text: { flex: 1 },
  handle: { width: CONTROL_HEIGHT, alignItems: "center", justifyContent: "center" },
});
