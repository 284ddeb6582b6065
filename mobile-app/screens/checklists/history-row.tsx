import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { describeInstant } from "@/components/common/describe-instant";
import { useFormatter } from "@/components/common/formatter-context";
import { ListRow } from "@/design-system";
import type { CompletedRun } from "@/domain/checklists/checklist-runs";

export function HistoryRow({ run, nowMs }: { run: CompletedRun; nowMs: number }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <ListRow
      icon="task-alt"
      tone="energy"
      title={run.title}
      subtitle={describeInstant(formatter, run.completedAt, nowMs)}
      onPress={() => navigation.navigate("ChecklistRecord", { runId: run.id })}
    />
  );
}
