import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { CheckRow } from "@/components/checklists/check-row";
import { CompletedListIllustration } from "@/components/checklists/checklist-illustrations";
import { DeleteButton } from "@/components/checklists/delete-button";
import { DeletedPage } from "@/components/checklists/deleted-page";
import { useFormatter } from "@/components/common/formatter-context";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { SyncStatusPill } from "@/components/common/sync-status-pill";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import { ActionButton, EmptyState, SPACE } from "@/design-system";
import { sortItems } from "@/domain/checklists/checklist-items";
import { isCompleted } from "@/domain/checklists/checklist-runs";
import { t } from "@/i18n";

/** A completed run as it was, whatever has happened to its checklist since. */
export function RunRecordPage({ runId }: { runId: string }): ReactElement {
  const navigation = useNavigation();
  const { checklistHistory } = useStores();
  const { formatDate, formatTime } = useFormatter();
  const run = useStore(checklistHistory, (runs) => runs.get(runId));
  const syncStatus = useSyncStatus(checklistHistory.getRecordPath(runId));
  if (!run || !isCompleted(run)) return <DeletedPage />;

  function deleteRun(): void {
    navigation.goBack();
    checklistHistory.remove(runId);
  }

  const summary = (
    <View>
      <EmptyState
        illustration={<CompletedListIllustration />}
        title={t("checklists.record.complete")}
        message={t("checklists.record.completedAt", {
          date: formatDate(run.completedAt),
          time: formatTime(run.completedAt),
        })}
      />
      <View style={styles.syncStatus}>
        <SyncStatusPill status={syncStatus} />
      </View>
    </View>
  );

  return (
    <StackPage
      title={run.title}
      isScrollable={false}
      actions={
        <DeleteButton
          label={t("checklists.record.delete")}
          question={t("checklists.record.deleteTitle")}
          message={t("checklists.record.deleteMessage")}
          onDelete={deleteRun}
        />
      }
      footer={<ActionButton label={t("checklists.record.done")} onPress={navigation.goBack} />}
    >
      <GroupedList
        header={summary}
        sections={[
          { title: t("checklists.itemCount", { count: run.items.length }), items: sortItems(run.items) },
        ]}
        getKey={({ id }) => id}
        renderRow={({ id, text }) => <CheckRow text={text} isChecked={run.checkedItemIds.includes(id)} />}
      />
    </StackPage>
  );
}

export function ChecklistRecordScreen({ route }: StaticScreenProps<{ runId: string }>): ReactElement {
  return <RunRecordPage runId={route.params.runId} />;
}

const styles = StyleSheet.create({ syncStatus: { position: "absolute", top: SPACE.m, left: SPACE.m } });
