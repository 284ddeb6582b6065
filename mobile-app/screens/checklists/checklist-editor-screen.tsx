import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import { DeleteButton } from "@/components/checklists/delete-button";
import { DeletedPage } from "@/components/checklists/deleted-page";
import { EditableItemList } from "@/components/checklists/editable-item-list";
import { ItemSheet } from "@/components/checklists/item-sheet";
import { StackPage } from "@/components/common/page";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { useStores } from "@/composition/app-context";
import { Icon, ListGroup, ListRow, SectionLabel } from "@/design-system";
import { sortItems } from "@/domain/checklists/checklist-items";
import { t } from "@/i18n";
import { EditorFooter } from "@/screens/checklists/editor-footer";

function EditorHeader({ template: { id, title, items } }: { template: ChecklistTemplate }): ReactElement {
  const { checklists } = useStores();
  const [isRenaming, setIsRenaming] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="checklist"
          tone="warning"
          title={title}
          subtitle={t("checklists.editor.rename")}
          trailing={<Icon name="edit" />}
          onPress={() => setIsRenaming(true)}
        />
      </ListGroup>
      {items.length > 0 && (
        <SectionLabel>{t("checklists.editor.itemsLabel", { count: items.length })}</SectionLabel>
      )}
      {isRenaming && (
        <TextPromptSheet
          title={t("checklists.editor.rename")}
          label={t("checklists.nameLabel")}
          initialValue={title}
          onSubmit={(newTitle) => checklists.rename(id, newTitle)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}

export function ChecklistEditorScreen({ route }: StaticScreenProps<{ templateId: string }>): ReactElement {
  const { templateId } = route.params;
  const navigation = useNavigation();
  const { checklists } = useStores();
  const template = useStore(checklists, (templates) => templates.get(templateId));
  const [editedItemId, setEditedItemId] = useState<string | null>(null);

  function moveItem(itemId: string, toIndex: number): void {
    checklists.moveItem(templateId, itemId, toIndex);
    AccessibilityInfo.announceForAccessibility(t("checklists.item.moved", { position: toIndex + 1 }));
  }

  function deleteChecklist(): void {
    checklists.remove(templateId);
    navigation.dispatch(StackActions.popToTop());
  }

  if (!template) return <DeletedPage />;
  const items = sortItems(template.items);
  const editedItem = items.find(({ id }) => id === editedItemId);

  return (
    <StackPage
      title={t("checklists.editor.title")}
      isScrollable={false}
      actions={
        <DeleteButton
          label={t("checklists.editor.delete")}
          question={t("checklists.editor.deleteTitle")}
          message={t("checklists.editor.deleteMessage", { title: template.title })}
          onDelete={deleteChecklist}
        />
      }
      footer={<EditorFooter template={template} />}
    >
      <EditableItemList
        items={items}
        header={<EditorHeader template={template} />}
        onEdit={setEditedItemId}
        onMove={moveItem}
      />
      {editedItem && (
        <ItemSheet
          savedText={editedItem.text}
          index={items.indexOf(editedItem)}
          itemCount={items.length}
          onSave={(text) => checklists.editItem(templateId, editedItem.id, text)}
          onMove={(toIndex) => moveItem(editedItem.id, toIndex)}
          onDelete={() => checklists.removeItem(templateId, editedItem.id)}
          onClose={() => setEditedItemId(null)}
        />
      )}
    </StackPage>
  );
}
