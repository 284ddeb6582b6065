import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { LegendItem } from "@/components/outings/legend-item";
import { AppText, MetricValue, SPACE, Surface, useColors } from "@/design-system";
import type { ReturnFigures } from "@/domain/return/return-estimate";
import { t } from "@/i18n";

type EnergyBudgetProps = Pick<ReturnFigures, "remainingKWh" | "requiredKWh" | "reserveKWh" | "powerKW">;

interface BudgetPart {
  label: string;
  energyKWh: number;
  barKWh: number;
  color: string;
  /** Missing energy is hollow, because the night theme has one colour. */
  swatch?: "ring";
}

/** How the battery divides into the way back at the present power, the reserve and the rest. */
export function EnergyBudget({
  remainingKWh,
  requiredKWh,
  reserveKWh,
  powerKW,
}: EnergyBudgetProps): ReactElement {
  const colors = useColors();
  const { formatEnergy, formatPower } = useFormatter();
  const spareKWh = remainingKWh - requiredKWh - reserveKWh;
  // A shortfall is the part of the way back and the reserve that the battery does not cover.
  const coveredKWh = Math.min(requiredKWh, remainingKWh);
  const parts: BudgetPart[] = [
    {
      label: t("returnAdvice.budget.required"),
      energyKWh: requiredKWh,
      barKWh: coveredKWh,
      color: colors.water.accent,
    },
    {
      label: t("returnAdvice.budget.reserve"),
      energyKWh: reserveKWh,
      barKWh: Math.min(reserveKWh, remainingKWh - coveredKWh),
      color: `${colors.foregroundTertiary}66`,
    },
    spareKWh >= 0
      ? {
          label: t("returnAdvice.budget.spare"),
          energyKWh: spareKWh,
          barKWh: spareKWh,
          color: colors.energy.accent,
        }
      : {
          label: t("returnAdvice.budget.shortfall"),
          energyKWh: -spareKWh,
          barKWh: -spareKWh,
          color: colors.danger.accent,
          swatch: "ring",
        },
  ];

  return (
    <Surface isMain style={styles.card}>
      <View accessible style={styles.header}>
        <View>
          <AppText variant="label">{t("returnAdvice.budget.title")}</AppText>
          <MetricValue size="large" {...formatEnergy(remainingKWh)} />
        </View>
        <AppText variant="secondary">
          {t("returnAdvice.budget.basis", { power: formatPower(powerKW).text })}
        </AppText>
      </View>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ barKWh }) => barKWh > 0)
          .map(({ label, barKWh, color, swatch }) => (
            <View
              key={label}
              style={[
                styles.segment,
                { flexGrow: Math.round(1000 * barKWh) },
                swatch === "ring" ? { borderWidth: 2, borderColor: color } : { backgroundColor: color },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({ label, energyKWh, color, swatch }) => (
          <View key={label} accessible aria-label={`${label}, ${formatEnergy(energyKWh).text}`}>
            <LegendItem label={label} color={color} swatch={swatch} />
            <MetricValue size="small" {...formatEnergy(energyKWh)} />
          </View>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m },
  header: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", justifyContent: "space-between" },
  bar: { height: 20, flexDirection: "row", gap: 3 },
  segment: { borderRadius: 6 },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: SPACE.s },
});
