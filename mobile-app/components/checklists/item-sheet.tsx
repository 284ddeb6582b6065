import { type ReactElement, useState } from "react";
import { describeError } from "@/components/common/describe-error";
import { Sheet } from "@/components/common/sheet";
import { ActionButton, ButtonRow, TextField } from "@/design-system";
import { t } from "@/i18n";

interface ItemSheetProps {
  savedText: string;
  index: number;
  itemCount: number;
  /** If it throws, the sheet stays open and shows the error beside the field. */
  onSave(text: string): void;
  onMove(toIndex: number): void;
  onDelete(): void;
  onClose(): void;
}

/** Every action of an item, none of which needs dragging. */
export function ItemSheet({
  savedText,
  index,
  itemCount,
  onSave,
  onMove,
  onDelete,
  onClose,
}: ItemSheetProps): ReactElement {
  const [draft, setDraft] = useState<{ text: string; error?: string }>({ text: savedText });

  function saveDraft(): void {
    try {
      onSave(draft.text);
      onClose();
    } catch (cause) {
      setDraft({ text: draft.text, error: describeError(cause) });
    }
  }

  return (
    <Sheet
      title={t("checklists.item.title")}
      hasTypedText={draft.text !== savedText}
      onClose={onClose}
      footer={<ActionButton label={t("common.save")} onPress={saveDraft} />}
    >
      <TextField
        label={t("checklists.item.label")}
        value={draft.text}
        error={draft.error}
        hint={t("checklists.item.position", { position: index + 1, itemCount })}
        lineCount={3}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => setDraft({ text })}
        onSubmitEditing={saveDraft}
      />
      <ButtonRow>
        <ActionButton
          isCompact
          variant="secondary"
          icon="arrow-upward"
          label={t("checklists.item.moveUp")}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <ActionButton
          isCompact
          variant="secondary"
          icon="arrow-downward"
          label={t("checklists.item.moveDown")}
          isDisabled={index === itemCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </ButtonRow>
      <ActionButton
        isCompact
        variant="secondary"
        icon="delete-outline"
        label={t("checklists.item.delete")}
        onPress={onDelete}
      />
    </Sheet>
  );
}
