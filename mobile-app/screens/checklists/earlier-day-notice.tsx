import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { describeInstant } from "@/components/common/describe-instant";
import { useFormatter } from "@/components/common/formatter-context";
import { useNow } from "@/components/common/use-now";
import { useStores } from "@/composition/app-context";
import { Notice, SPACE } from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { t } from "@/i18n";

/** Warns that a resumed run may no longer describe the boat. */
export function EarlierDayNotice({ templateId }: { templateId: string }): ReactElement | null {
  const formatter = useFormatter();
  const nowMs = useNow(MS_PER_MINUTE);
  const startedAt = useStore(useStores().activeChecklistRuns, (runs) => runs.get(templateId)?.startedAt);
  if (!startedAt || isSameDay(startedAt, nowMs)) return null;
  return (
    <View style={styles.notice}>
      <Notice
        tone="warning"
        icon="schedule"
        title={t("checklists.run.earlierDayTitle")}
        detail={t("checklists.run.earlierDayDetail", { time: describeInstant(formatter, startedAt, nowMs) })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACE.s } });
