import type { ChecklistItem, ChecklistTemplate } from "@leeway/contract/checklists";
import { StackActions, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { CheckRow } from "@/components/checklists/check-row";
import { BlankListIllustration } from "@/components/checklists/checklist-illustrations";
import { DeletedPage } from "@/components/checklists/deleted-page";
import { describeError } from "@/components/common/describe-error";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { useStores } from "@/composition/app-context";
import { EmptyState, playLightHaptic, RoundButton, useAnnouncement, useSnackbar } from "@/design-system";
import { sortItems } from "@/domain/checklists/checklist-items";
import { t } from "@/i18n";
import { RunRecordPage } from "@/screens/checklists/checklist-record-screen";
import { CreateChecklistSheet } from "@/screens/checklists/create-checklist-sheet";
import { EarlierDayNotice } from "@/screens/checklists/earlier-day-notice";
import { RunProgress } from "@/screens/checklists/run-progress";
import { findTemplate } from "@/stores/checklists/template-store";

interface RunRowProps {
  templateId: string;
  item: ChecklistItem;
  onToggle(itemId: string): void;
}

/** Subscribes to its own tick, so that a tick renders neither the list nor another row. */
function RunRow({ templateId, item, onToggle }: RunRowProps): ReactElement {
  const isChecked = useStore(
    useStores().activeChecklistRuns,
    (runs) => runs.get(templateId)?.checkedItemIds.includes(item.id) ?? false,
  );
  return <CheckRow text={item.text} isChecked={isChecked} onToggle={() => onToggle(item.id)} />;
}

function CopyButton({ source }: { source: ChecklistTemplate }): ReactElement {
  const navigation = useNavigation();
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <RoundButton icon="content-copy" label={t("checklists.copy.title")} onPress={() => setIsNaming(true)} />
      {isNaming && (
        <CreateChecklistSheet
          source={source}
          onCreate={(templateId) =>
            navigation.dispatch(StackActions.replace("ChecklistEditor", { templateId }))
          }
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

interface ActiveRunPageProps {
  template: ChecklistTemplate;
  onComplete(runId: string): void;
}

function ActiveRunPage({ template, onComplete }: ActiveRunPageProps): ReactElement {
  const navigation = useNavigation();
  const { activeChecklistRuns } = useStores();
  const showMessage = useSnackbar();
  const openEditor = (): void => navigation.navigate("ChecklistEditor", { templateId: template.id });

  function saveIfChecked(): void {
    try {
      const completedRun = activeChecklistRuns.completeIfChecked(template);
      if (completedRun) onComplete(completedRun.id);
    } catch (error) {
      showMessage(describeError(error));
    }
  }

  function toggleItem(itemId: string): void {
    playLightHaptic();
    activeChecklistRuns.toggleItem(template, itemId);
    saveIfChecked();
  }

  if (template.items.length === 0) {
    return (
      <StackPage title={template.title}>
        <EmptyState
          illustration={<BlankListIllustration />}
          title={t("checklists.noItems")}
          message={t("checklists.run.emptyMessage")}
          action={{ label: t("checklists.run.addItems"), icon: "add", onPress: openEditor }}
        />
      </StackPage>
    );
  }

  const editButton = <RoundButton icon="edit" label={t("checklists.editor.title")} onPress={openEditor} />;
  return (
    <StackPage
      title={template.title}
      isScrollable={false}
      actions={template.builtIn ? <CopyButton source={template} /> : editButton}
    >
      <RunProgress template={template} onSave={saveIfChecked} />
      <GroupedList
        header={<EarlierDayNotice templateId={template.id} />}
        sections={[{ items: sortItems(template.items) }]}
        getKey={({ id }) => id}
        renderRow={(item) => <RunRow templateId={template.id} item={item} onToggle={toggleItem} />}
      />
    </StackPage>
  );
}

export function ChecklistRunScreen({ route }: StaticScreenProps<{ templateId: string }>): ReactElement {
  const template = useStore(useStores().checklists, (templates) =>
    findTemplate(templates, route.params.templateId),
  );
  const [completedRunId, setCompletedRunId] = useState<string | null>(null);
  useAnnouncement(completedRunId && t("checklists.record.saved"));

  if (completedRunId) return <RunRecordPage runId={completedRunId} />;
  return template ? <ActiveRunPage template={template} onComplete={setCompletedRunId} /> : <DeletedPage />;
}
