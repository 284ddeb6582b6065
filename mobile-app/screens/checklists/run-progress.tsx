import type { ChecklistTemplate } from "@leeway/contract/checklists";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { useStores } from "@/composition/app-context";
import { ActionButton, LevelCard, RoundButton, SPACE } from "@/design-system";
import { isFullyChecked, listCheckedIds } from "@/domain/checklists/checklist-runs";
import { t } from "@/i18n";

interface RunProgressProps {
  template: ChecklistTemplate;
  /** Saves a run that is fully checked but still open: the history was full, or the last open item was deleted. */
  onSave(): void;
}

export function RunProgress({ template: { id, items }, onSave }: RunProgressProps): ReactElement {
  const { activeChecklistRuns } = useStores();
  const run = useStore(activeChecklistRuns, (runs) => runs.get(id));
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);
  const checkedCount = listCheckedIds(items, run).length;

  return (
    <View style={styles.stack}>
      <View style={styles.level}>
        <LevelCard
          tone="energy"
          size="large"
          label={t("checklists.run.checked")}
          value={String(checkedCount)}
          unit={t("checklists.run.total", { itemCount: items.length })}
          ratio={checkedCount / items.length}
        />
        {run && (
          <View style={styles.restart}>
            <RoundButton
              icon="restart-alt"
              variant="tonal"
              label={t("checklists.run.restart")}
              onPress={() => setIsConfirmingRestart(true)}
            />
          </View>
        )}
      </View>
      {isFullyChecked(items, run) && <ActionButton label={t("checklists.run.save")} onPress={onSave} />}
      {isConfirmingRestart && (
        <ConfirmationSheet
          title={t("checklists.run.restartTitle")}
          message={t("checklists.run.restartMessage")}
          confirmLabel={t("checklists.run.restart")}
          onConfirm={() => activeChecklistRuns.remove(id)}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.gap, paddingHorizontal: SPACE.margin, paddingBottom: SPACE.xs },
  level: { justifyContent: "center" },
  restart: { position: "absolute", right: SPACE.margin },
});
