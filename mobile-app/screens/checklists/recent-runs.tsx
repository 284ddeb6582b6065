import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useNow } from "@/components/common/use-now";
import { useStores } from "@/composition/app-context";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { listCompletedRuns } from "@/domain/checklists/checklist-runs";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { t } from "@/i18n";
import { HistoryRow } from "@/screens/checklists/history-row";

const RECENT_RUN_COUNT = 3;

export function RecentRuns(): ReactElement | null {
  const navigation = useNavigation();
  const nowMs = useNow(MS_PER_MINUTE);
  const runs = listCompletedRuns(useStore(useStores().checklistHistory));
  if (runs.length === 0) return null;
  return (
    <>
      <SectionLabel>{t("checklists.history.recent")}</SectionLabel>
      <ListGroup>
        {runs.slice(0, RECENT_RUN_COUNT).map((run) => (
          <HistoryRow key={run.id} run={run} nowMs={nowMs} />
        ))}
        {runs.length > RECENT_RUN_COUNT && (
          <ListRow
            icon="history"
            title={t("checklists.history.showAll", { count: runs.length })}
            onPress={() => navigation.navigate("ChecklistHistory")}
          />
        )}
      </ListGroup>
    </>
  );
}
