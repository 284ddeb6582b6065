import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import {
  AppText,
  Columns,
  MetricValue,
  RoundButton,
  SPACE,
  Surface,
  useColors,
  useWidth,
} from "@/design-system";
import type { SeasonTotals } from "@/domain/outing/logbook-figures";
import { MS_PER_HOUR } from "@/domain/units/conversions";
import { t } from "@/i18n";

interface SeasonCardProps {
  season: SeasonTotals;
  earlierYear: number | undefined;
  laterYear: number | undefined;
  onYearChange(year: number | undefined): void;
}

function SeasonFigure({ label, value, unit }: { label: string; value: string; unit: string }): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  return (
    <View accessible aria-label={`${label}, ${value} ${unit}`.trim()} onLayout={onLayout}>
      <AppText variant="label" color={colors.foregroundSecondary} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
      <MetricValue size="small" value={value} unit={unit} maxWidth={width} />
    </View>
  );
}

export function SeasonCard({ season, earlierYear, laterYear, onYearChange }: SeasonCardProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <Surface isMain tone="water" style={styles.card}>
      <View style={styles.header}>
        <View accessible style={styles.total}>
          <AppText variant="label" color={colors.foregroundSecondary}>
            {t("logbook.season.label", { year: season.year })}
          </AppText>
          <MetricValue size="large" {...formatter.formatRange(season.distanceKm)} />
        </View>
        {(earlierYear ?? laterYear) !== undefined && (
          <View style={styles.steppers}>
            <RoundButton
              icon="chevron-left"
              label={t("logbook.season.earlier")}
              isDisabled={earlierYear === undefined}
              onPress={() => onYearChange(earlierYear)}
            />
            <RoundButton
              icon="chevron-right"
              label={t("logbook.season.later")}
              isDisabled={laterYear === undefined}
              onPress={() => onYearChange(laterYear)}
            />
          </View>
        )}
      </View>
      <Columns>
        <SeasonFigure label={t("logbook.figures.outings")} value={String(season.outingCount)} unit="" />
        <SeasonFigure
          label={t("logbook.figures.time")}
          {...formatter.formatDuration(season.durationMs / MS_PER_HOUR)}
        />
        <SeasonFigure label={t("logbook.figures.energy")} {...formatter.formatEnergy(season.energyKWh)} />
      </Columns>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.s,
  },
  total: { maxWidth: "100%" },
  steppers: { flexDirection: "row", gap: 6 },
});
