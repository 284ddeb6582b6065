import { findOutboardModel } from "@leeway/contract/catalog";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { useFormatter } from "@/components/common/formatter-context";
import { RangeChart } from "@/components/outings/range-chart";
import { buildRangeCurve, getRangeAtSpeedKm } from "@/components/outings/range-curve";
import { useStores } from "@/composition/app-context";
import { ActionButton, AppText, SectionLabel, SPACE, Surface, useColors } from "@/design-system";
import { t } from "@/i18n";

/** A titled section for Product Detail. Empty for a product that is not an outboard. */
export function BoatCurveSection({ productId }: { productId: string }): ReactElement | null {
  const { products, boatCurves } = useStores();
  const colors = useColors();
  const formatter = useFormatter();
  const product = useStore(products, (byId) => byId.get(productId));
  const fit = useStore(boatCurves, (curves) => curves.get(productId)?.fit ?? null);
  const [isConfirming, setIsConfirming] = useState(false);
  const model = product && findOutboardModel(product.model);
  if (!product || !model) return null;

  const capacityKWh = product.batteryCapacityKWh;
  const { speedKmh } = model.planningRow;
  const sentences = fit
    ? [
        t("logbook.curve.comparison", {
          speed: formatter.formatSpeed(speedKmh).text,
          boatRange: formatter.formatRange(getRangeAtSpeedKm(fit.table, capacityKWh, speedKmh)).text,
          tableRange: formatter.formatRange(getRangeAtSpeedKm(model.table, capacityKWh, speedKmh)).text,
        }),
        t("logbook.curve.basis", { count: fit.model.outingCount }),
      ]
    : [t("logbook.curve.learning")];

  return (
    <>
      <SectionLabel>{t("logbook.curve.title")}</SectionLabel>
      <Surface style={styles.card}>
        <RangeChart
          tableCurve={buildRangeCurve(model.table, capacityKWh)}
          boatCurve={fit && buildRangeCurve(fit.table, capacityKWh)}
        />
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {sentences.join(" ")}
        </AppText>
        {fit && (
          <ActionButton
            isCompact
            variant="tonal"
            icon="restart-alt"
            label={t("logbook.curve.reset")}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Surface>
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t("logbook.curve.resetTitle")}
          message={t("logbook.curve.resetMessage")}
          confirmLabel={t("logbook.curve.reset")}
          onConfirm={() => boatCurves.reset(productId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.m } });
