import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { EnergyGauges } from "@/components/dashboard/energy-gauges";
import { buildEnergyViewModel } from "@/components/dashboard/energy-view-model";
import { MotorGauges } from "@/components/dashboard/motor-gauges";
import { useStores } from "@/composition/app-context";
import { useFocusedStore } from "@/composition/use-focused-store";
import { SPACE, Touchable } from "@/design-system";

function LiveEnergyGauges({ isLive }: { isLive: boolean }): ReactElement {
  const state = useFocusedStore(useStores().telemetry, (telemetry) => telemetry);
  return <EnergyGauges {...buildEnergyViewModel(state, isLive, useFormatter())} isLive={isLive} />;
}

function LiveMotorGauges({ isLive }: { isLive: boolean }): ReactElement {
  const readings = useFocusedStore(useStores().telemetry, (telemetry) => telemetry.readings);
  return <MotorGauges readings={readings} isLive={isLive} />;
}

/** `children` stand between the energy gauges and the motor gauges. */
export function LiveGauges({ isLive, children }: { isLive: boolean; children: ReactElement }): ReactElement {
  const navigation = useNavigation();
  // Not one accessibility element, so that each gauge speaks its own value.
  const chartLink = {
    accessible: false,
    role: "none",
    style: styles.group,
    onPress: () => navigation.navigate("Gauges"),
  } as const;
  return (
    <>
      <Touchable {...chartLink}>
        <LiveEnergyGauges isLive={isLive} />
      </Touchable>
      {children}
      <Touchable {...chartLink}>
        <LiveMotorGauges isLive={isLive} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACE.gap } });
