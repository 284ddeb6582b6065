import type { ReactElement } from "react";
import { View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, Columns, MetricValue, useWidth, useWindowSizeClass } from "@/design-system";
import { t } from "@/i18n";

/** Three longer values of the medium size do not fit side by side. */
const MAX_MEDIUM_CHARACTER_COUNT = 4;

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
  const { isNarrow } = useWindowSizeClass();
  const fitsMediumSize =
    !isNarrow && figures.every(({ value }) => value.length <= MAX_MEDIUM_CHARACTER_COUNT);
  const [columnWidth, onLayout] = useWidth();
  return (
    <Columns>
      {figures.map(({ label, value, unit, text }) => (
        <View key={label} accessible aria-label={`${label}, ${text}`} onLayout={onLayout}>
          <AppText variant="label" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <MetricValue
            value={value}
            unit={unit}
            size={fitsMediumSize ? "medium" : "small"}
            maxWidth={columnWidth}
          />
        </View>
      ))}
    </Columns>
  );
}
