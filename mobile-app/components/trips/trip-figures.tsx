import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, Columns, MetricValue } from "@/design-system";
import { t } from "@/i18n";

/** Beyond either limit, three figures of the medium size do not fit side by side. */
const MEDIUM_SIZE_LIMITS = { minWindowWidth: 360, maxCharacterCount: 4 };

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
  const { width } = useWindowDimensions();
  const fitsMediumSize =
    width >= MEDIUM_SIZE_LIMITS.minWindowWidth &&
    figures.every(({ value }) => value.length <= MEDIUM_SIZE_LIMITS.maxCharacterCount);
  return (
    <Columns>
      {figures.map(({ label, value, unit, text }) => (
        <View key={label} accessible aria-label={`${label}, ${text}`}>
          <AppText variant="label" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <MetricValue value={value} unit={unit} size={fitsMediumSize ? "medium" : "small"} />
        </View>
      ))}
    </Columns>
  );
}
