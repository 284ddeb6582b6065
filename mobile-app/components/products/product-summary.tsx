import type { Product } from "@leeway/contract/products";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "@/components/common/formatter-context";
import { ProductIllustration } from "@/components/products/product-illustration";
import { AppText, Columns, MetricCard, RADIUS, SPACE, useColors } from "@/design-system";
import { getEquivalentHorsepower } from "@/domain/products/horsepower";
import { t } from "@/i18n";

interface ProductSummaryProps {
  product: Product;
  /** Pills beside the serial number. */
  children: ReactNode;
}

export function ProductSummary({ product, children }: ProductSummaryProps): ReactElement {
  const colors = useColors();
  const formatter = useFormatter();
  const { kind, serial, addedAt, nominalKW, batteryCapacityKWh } = product;
  return (
    <>
      <View style={[styles.card, { backgroundColor: colors.card }]}>
        <ProductIllustration kind={kind} />
        <View style={styles.facts}>
          <View accessible>
            <AppText variant="label">{t("products.serialLabel")}</AppText>
            <AppText variant="subheading" selectable>
              {serial}
            </AppText>
            <AppText variant="secondary">
              {t("products.addedAt", { date: formatter.formatDate(addedAt) })}
            </AppText>
          </View>
          {children}
        </View>
      </View>
      {kind !== "module" && (
        <Columns>
          {kind === "outboard" && (
            <MetricCard
              label={t("products.power")}
              tag={t("products.horsepower", { horsepower: getEquivalentHorsepower(nominalKW) })}
              {...formatter.formatPower(nominalKW)}
            />
          )}
          <MetricCard label={t("products.capacity")} {...formatter.formatEnergy(batteryCapacityKWh)} />
        </Columns>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.mainCard, overflow: "hidden" },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.gap,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.margin,
  },
});
