import type { ChecklistTemplate } from "@leeway/contract/checklists";
import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { NewItemField } from "@/components/checklists/new-item-field";
import { describeError } from "@/components/common/describe-error";
import { DiscardTextSheet } from "@/components/common/discard-text-sheet";
import { useStores } from "@/composition/app-context";
import { ActionButton, playLightHaptic } from "@/design-system";
import { t } from "@/i18n";

export function EditorFooter({ template: { id, items } }: { template: ChecklistTemplate }): ReactElement {
  const navigation = useNavigation();
  const { checklists } = useStores();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const [draft, setDraft] = useState<{ text: string; error?: string }>({ text: "" });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(draft.text.trim() !== "", ({ data: { action } }) => {
    const isDeleted = !checklists.getState().has(id);
    if (isDeleted) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function addItem(): void {
    try {
      checklists.addItem(id, draft.text);
      playLightHaptic();
      setDraft({ text: "" });
    } catch (cause) {
      setDraft({ text: draft.text, error: describeError(cause) });
    }
  }

  return (
    <>
      <NewItemField {...draft} onChangeText={(text) => setDraft({ text })} onSubmit={addItem} />
      {items.length > 0 && !isKeyboardVisible && (
        <ActionButton
          icon="play-arrow"
          label={t("checklists.editor.start")}
          onPress={() => navigation.dispatch(StackActions.popTo("ChecklistRun", { templateId: id }))}
        />
      )}
      {blockedAction && (
        <DiscardTextSheet
          message={t("checklists.editor.discardMessage")}
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(null)}
        />
      )}
    </>
  );
}
