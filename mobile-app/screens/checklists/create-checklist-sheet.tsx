import type { ChecklistTemplate } from "@leeway/contract/checklists";
import type { ReactElement } from "react";
import { TextPromptSheet } from "@/components/common/text-prompt-sheet";
import { useStores } from "@/composition/app-context";
import { t } from "@/i18n";

interface CreateChecklistSheetProps {
  /** The checklist to copy. */
  source?: ChecklistTemplate;
  onCreate(templateId: string): void;
  onClose(): void;
}

export function CreateChecklistSheet({ source, onCreate, onClose }: CreateChecklistSheetProps): ReactElement {
  const { checklists } = useStores();
  return (
    <TextPromptSheet
      title={t(source ? "checklists.copy.title" : "checklists.create.title")}
      label={t("checklists.nameLabel")}
      initialValue={source && t("checklists.copy.name", { title: source.title })}
      placeholder={t("checklists.create.placeholder")}
      submitLabel={t(source ? "checklists.copy.action" : "checklists.create.action")}
      onSubmit={(title) => onCreate(checklists.create(title, source?.items).id)}
      onClose={onClose}
    />
  );
}
