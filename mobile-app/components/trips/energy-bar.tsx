import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { AppText, RADIUS, SPACE, useColors, useColorThemeName } from "@/design-system";
import type { PlanningBattery } from "@/domain/trips/planning-battery";
import { isWithinRange, MAX_USABLE_ENERGY_RATIO } from "@/domain/trips/trip-energy";
import { t } from "@/i18n";

const USABLE_PCT = MAX_USABLE_ENERGY_RATIO * 100;

/** The trip's share of the remaining energy, with the reserve at the end. */
export function EnergyBar({
  energyKWh,
  battery,
}: {
  energyKWh: number;
  battery: PlanningBattery;
}): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { remainingKWh, source } = battery;
  const usedPct = energyKWh < remainingKWh ? (energyKWh / remainingKWh) * 100 : 100;
  const usedColor = colors[isWithinRange(energyKWh, remainingKWh) ? "energy" : "danger"].accent;
  // At night the warning fill is as dark as the empty bar.
  const reserveColor = useColorThemeName() === "night" ? `${colors.warning.accent}59` : colors.warning.fill;
  return (
    <View style={styles.stack}>
      <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View style={[styles.reserve, { backgroundColor: reserveColor }]} />
        <View style={{ width: `${usedPct}%`, backgroundColor: usedColor }} />
        <View style={[styles.limit, { backgroundColor: colors.card }]} />
      </View>
      <View style={styles.captions}>
        <AppText variant="caption">
          {t(`trips.panel.energyUse.${source}`, {
            used: formatter.formatEnergy(energyKWh).value,
            remaining: formatter.formatEnergy(remainingKWh).text,
          })}
        </AppText>
        <AppText variant="caption">
          {t("trips.panel.reserve", { percent: formatter.formatPercent(100 - USABLE_PCT).text })}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.xs },
  bar: { height: 12, flexDirection: "row", borderRadius: RADIUS.round, overflow: "hidden" },
  reserve: { ...StyleSheet.absoluteFill, left: `${USABLE_PCT}%` },
  limit: { position: "absolute", top: 0, bottom: 0, left: `${USABLE_PCT}%`, width: 2 },
  captions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACE.s },
});
