import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { Pill } from "@/design-system";
import type { Daylight } from "@/domain/weather/forecast-days";
import { t } from "@/i18n";

export function DaylightTimes({ daylight }: { daylight: Daylight }): ReactElement {
  const { formatTime } = useFormatter();
  return (
    <View style={styles.row}>
      {daylight.kind === "normal" ? (
        <>
          <Pill
            isRaised
            tone="warning"
            icon="wb-twilight"
            label={t("weather.sunrise", { time: formatTime(daylight.sunrise) })}
          />
          <Pill
            isRaised
            tone="water"
            icon="bedtime"
            label={t("weather.sunset", { time: formatTime(daylight.sunset) })}
          />
        </>
      ) : (
        <Pill isRaised icon="wb-twilight" label={t(`weather.${daylight.kind}`)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
