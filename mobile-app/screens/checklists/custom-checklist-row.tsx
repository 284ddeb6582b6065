import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import { ListRow, RoundButton } from "@/design-system";
import { t } from "@/i18n";
import { useProgressText } from "@/screens/checklists/use-progress-text";

export function CustomChecklistRow({ template }: { template: ChecklistTemplate }): ReactElement {
  const { id: templateId, title, items } = template;
  const navigation = useNavigation();
  const syncStatus = useSyncStatus(useStores().checklists.getRecordPath(templateId));
  const progressText = useProgressText(template);
  const summary = progressText ?? t("checklists.itemCount", { count: items.length });
  return (
    <ListRow
      icon="checklist"
      tone="warning"
      title={title}
      subtitle={syncStatus === "synced" ? summary : `${summary} · ${t(`sync.${syncStatus}`)}`}
      onPress={() => navigation.navigate("ChecklistRun", { templateId })}
      control={
        <RoundButton
          icon="edit"
          variant="plain"
          label={t("checklists.editNamed", { title })}
          onPress={() => navigation.navigate("ChecklistEditor", { templateId })}
        />
      }
    />
  );
}
