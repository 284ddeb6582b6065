import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { ActiveAlarmNotice } from "@/components/alarms/active-alarm-notice";
import { Shortcuts } from "@/components/dashboard/shortcuts";
import { useStores } from "@/composition/app-context";
import { useKeepAwake } from "@/composition/use-keep-awake";
import { AppText, ScreenLayout } from "@/design-system";
import { t } from "@/i18n";
import { ConnectionNotice } from "@/screens/dashboard/connection-notice";
import { LiveGauges } from "@/screens/dashboard/live-gauges";
import { OutboardHeader } from "@/screens/dashboard/outboard-header";
import { ReturnAdviceCard } from "@/screens/outings/return-advice-card";

export function OutboardDashboard({ outboard }: { outboard: Product }): ReactElement {
  const navigation = useNavigation();
  const { alarms, connection } = useStores();
  const isLive = useStore(connection, ({ status }) => status === "connected");
  const [alarm, ...otherAlarms] = useStore(alarms, ({ active }) => active);
  useKeepAwake(isLive);

  return (
    <ScreenLayout header={<OutboardHeader outboard={outboard} />} hasBottomInset={false}>
      {alarm && (
        <ActiveAlarmNotice
          code={alarm.code}
          otherAlarmCount={otherAlarms.length}
          onPress={() => navigation.navigate("AlarmDetail", { eventId: alarm.id })}
        />
      )}
      {!isLive && <ConnectionNotice productId={outboard.id} />}
      <LiveGauges isLive={isLive}>
        <ReturnAdviceCard />
      </LiveGauges>
      <Shortcuts hasCharts onOpen={(route) => navigation.navigate(route)} />
      <AppText variant="secondary" style={styles.disclaimer}>
        {t("dashboard.disclaimer")}
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ disclaimer: { fontSize: 12.5, textAlign: "center" } });
