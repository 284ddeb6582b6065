import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, Columns, MetricValue } from "@/design-system";
import { t } from "@/i18n";

interface TripFiguresProps {
  distanceKm: number;
  energyKWh: number;
  durationH: number;
}

export function TripFigures({ distanceKm, energyKWh, durationH }: TripFiguresProps): ReactElement {
  const formatter = useFormatter();
  const figures = [
    { label: t("trips.distance"), ...formatter.formatDistance(distanceKm) },
    { label: t("trips.energy"), ...formatter.formatEnergy(energyKWh) },
    { label: t("trips.time"), ...formatter.formatDuration(durationH) },
  ];
  return (
    <Columns>
      {figures.map(({ label, value, unit, text }) => (
        <View key={label} accessible aria-label={`${label}, ${text}`}>
          <AppText variant="label" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <MetricValue value={value} unit={unit} size={value.length > 4 ? "small" : "medium"} />
        </View>
      ))}
    </Columns>
  );
}
