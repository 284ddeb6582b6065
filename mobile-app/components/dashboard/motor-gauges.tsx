import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { ThrottleGauge } from "@/components/dashboard/throttle-gauge";
import { Columns, MetricCard, SPACE } from "@/design-system";
import type { Readings } from "@/domain/telemetry/readings";
import { t } from "@/i18n";

export function MotorGauges({ readings, isLive }: { readings: Readings; isLive: boolean }): ReactElement {
  const formatter = useFormatter();
  const speed = formatter.formatSpeed(readings.speedKmh);
  const power = formatter.formatPower(readings.powerKW);
  const temperature = formatter.formatTemperature(readings.motorTempC);
  const engineHours = formatter.formatEngineHours(readings.engineHours);
  return (
    <>
      <Columns>
        <ThrottleGauge throttlePct={readings.throttlePct} isDimmed={!isLive} />
        <View style={styles.stack}>
          <MetricCard
            label={t("dashboard.gauges.speed")}
            value={speed.value}
            unit={speed.unit}
            isDimmed={!isLive}
          />
          <MetricCard
            label={t("dashboard.gauges.power")}
            value={power.value}
            unit={power.unit}
            isDimmed={!isLive}
          />
        </View>
      </Columns>
      <Columns>
        <MetricCard
          label={t("dashboard.gauges.motor")}
          value={temperature.value}
          unit={temperature.unit}
          size="small"
          isDimmed={!isLive}
        />
        <MetricCard
          label={t("dashboard.gauges.engineHours")}
          value={engineHours.value}
          unit={engineHours.unit}
          size="small"
          isDimmed={!isLive}
        />
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({ stack: { flexGrow: 1, gap: SPACE.gap } });
