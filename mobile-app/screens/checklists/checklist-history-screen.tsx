import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { CalendarIllustration } from "@/components/checklists/checklist-illustrations";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { useNow } from "@/components/common/use-now";
import { useStores } from "@/composition/app-context";
import { EmptyState } from "@/design-system";
import { listCompletedRuns } from "@/domain/checklists/checklist-runs";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { t } from "@/i18n";
import { HistoryRow } from "@/screens/checklists/history-row";
import { PRE_DEPARTURE } from "@/stores/checklists/built-in-checklists";

export function ChecklistHistoryScreen(): ReactElement {
  const navigation = useNavigation();
  const nowMs = useNow(MS_PER_MINUTE);
  const runs = listCompletedRuns(useStore(useStores().checklistHistory));

  if (runs.length === 0) {
    return (
      <StackPage title={t("checklists.history.title")}>
        <EmptyState
          illustration={<CalendarIllustration />}
          title={t("checklists.history.emptyTitle")}
          message={t("checklists.history.emptyMessage")}
          action={{
            label: t("checklists.history.emptyAction"),
            onPress: () => navigation.navigate("ChecklistRun", { templateId: PRE_DEPARTURE.id }),
          }}
        />
      </StackPage>
    );
  }

  return (
    <StackPage title={t("checklists.history.title")} isScrollable={false}>
      <GroupedList
        sections={[{ title: t("checklists.history.runCount", { count: runs.length }), items: runs }]}
        getKey={({ id }) => id}
        renderRow={(run) => <HistoryRow run={run} nowMs={nowMs} />}
      />
    </StackPage>
  );
}
