import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { AlarmRow } from "@/components/alarms/alarm-row";
import { describeInstant } from "@/components/common/describe-instant";
import { useFormatter } from "@/components/common/formatter-context";
import { GroupedList } from "@/components/common/grouped-list";
import { StackPage } from "@/components/common/page";
import { useNow } from "@/components/common/use-now";
import { BellIllustration } from "@/components/illustrations/bell-illustration";
import { useStores } from "@/composition/app-context";
import { EmptyState } from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { t } from "@/i18n";

export function AlarmsScreen(): ReactElement {
  const navigation = useNavigation();
  const { alarms, pairings } = useStores();
  const formatter = useFormatter();
  const nowMs = useNow(MS_PER_MINUTE);
  const { active, history } = useStore(alarms);
  const isPaired = useStore(pairings, ({ activeOutboard }) => activeOutboard !== null);

  if (active.length === 0 && history.length === 0) {
    const pairAction = {
      label: t("dashboard.connect.action"),
      onPress: () => navigation.navigate("PairModule"),
    };
    return (
      <StackPage title={t("alarms.title")}>
        <EmptyState
          illustration={<BellIllustration />}
          title={t("alarms.emptyTitle")}
          message={t(isPaired ? "alarms.emptyMessage" : "alarms.unpairedMessage")}
          action={isPaired ? undefined : pairAction}
        />
      </StackPage>
    );
  }

  return (
    <StackPage title={t("alarms.title")} isScrollable={false}>
      <GroupedList
        sections={[
          { title: t("alarms.active"), items: active },
          { title: t("alarms.history"), items: history },
        ]}
        getKey={(event) => event.id}
        renderRow={({ id, code, raisedAt }) => (
          <AlarmRow
            code={code}
            timeText={describeInstant(formatter, raisedAt, nowMs)}
            onPress={() => navigation.navigate("AlarmDetail", { eventId: id })}
          />
        )}
      />
    </StackPage>
  );
}
