import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { ActiveAlarmNotice } from "@/components/alarms/active-alarm-notice";
import { useStores } from "@/composition/app-context";
import { SPACE } from "@/design-system";
import { getAlarmSeverity } from "@/domain/alarms/alarm-definitions";

/** Repeats the Dashboard's banner on the other tabs while an alarm is critical. */
export function CriticalAlarmBar(): ReactElement | null {
  const navigation = useNavigation();
  const [alarm, ...otherAlarms] = useStore(useStores().alarms, ({ active }) => active);
  if (!alarm || getAlarmSeverity(alarm.code) !== "critical") return null;
  return (
    <View style={styles.bar}>
      <ActiveAlarmNotice
        isCompact
        code={alarm.code}
        otherAlarmCount={otherAlarms.length}
        onPress={() => navigation.navigate("AlarmDetail", { eventId: alarm.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: SPACE.margin, paddingVertical: SPACE.xs } });
