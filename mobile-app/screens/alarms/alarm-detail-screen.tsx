import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { AlarmExplanation } from "@/components/alarms/alarm-explanation";
import { describeInstant } from "@/components/common/describe-instant";
import { useFormatter } from "@/components/common/formatter-context";
import { StackPage } from "@/components/common/page";
import { useNow } from "@/components/common/use-now";
import { BellIllustration } from "@/components/illustrations/bell-illustration";
import { useStores } from "@/composition/app-context";
import { AppText, EmptyState, Notice, SPACE } from "@/design-system";
import { MS_PER_MINUTE } from "@/domain/units/conversions";
import { t } from "@/i18n";
import { AlarmHelpButtons } from "@/screens/alarms/alarm-help-buttons";

export function AlarmDetailScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const { eventId } = route.params;
  const navigation = useNavigation();
  const { alarms } = useStores();
  const formatter = useFormatter();
  const nowMs = useNow(MS_PER_MINUTE);
  const { active, history } = useStore(alarms);
  const event = [...active, ...history].find(({ id }) => id === eventId);

  useEffect(() => alarms.acknowledge(eventId), [alarms, eventId]);

  const openAlarms = (): void => navigation.navigate("Alarms", undefined, { pop: true });

  if (!event) {
    return (
      <StackPage title={t("alarms.detailTitle")}>
        <EmptyState
          illustration={<BellIllustration />}
          title={t("alarms.missing.title")}
          message={t("alarms.missing.message")}
          action={{ label: t("alarms.missing.action"), onPress: openAlarms }}
        />
      </StackPage>
    );
  }

  const { code, raisedAt, clearedAt } = event;
  const facts = [describeInstant(formatter, raisedAt, nowMs), t("alarms.code", { code })];
  if (clearedAt) {
    facts.push(
      t("alarms.clearedAfter", {
        duration: formatter.formatInterval(Date.parse(clearedAt) - Date.parse(raisedAt)),
      }),
    );
  }

  return (
    <StackPage title={t("alarms.detailTitle")}>
      <AlarmExplanation code={code} isActive={!clearedAt} />
      <AppText variant="caption" style={styles.facts}>
        {facts.join(" · ")}
      </AppText>
      {!clearedAt && active.length > 1 && (
        <Notice
          tone="neutral"
          icon="notifications"
          title={t("alarms.seeAll", { count: active.length })}
          onPress={openAlarms}
        />
      )}
      <AlarmHelpButtons code={code} />
    </StackPage>
  );
}

const styles = StyleSheet.create({ facts: { margin: SPACE.xs } });
