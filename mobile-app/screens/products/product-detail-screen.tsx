import type { Product } from "@leeway/contract/products";
import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { StackPage } from "@/components/common/page";
import { SyncStatusPill } from "@/components/common/sync-status-pill";
import { BoatIllustration } from "@/components/illustrations/boat-illustration";
import { ProductSummary } from "@/components/products/product-summary";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import { EmptyState, Notice, Pill } from "@/design-system";
import { t } from "@/i18n";
import { DeleteProductSection } from "@/screens/products/delete-product-section";
import { OutboardSections } from "@/screens/products/outboard-sections";
import { useOutboardLink } from "@/screens/products/use-outboard-link";

function PairingPill({ outboard }: { outboard: Product }): ReactElement {
  const { pairingStatus } = useOutboardLink(outboard);
  const label = t(`products.connection.statuses.${pairingStatus}`);
  return pairingStatus === "paired" ? (
    <Pill icon="link" tone="energy" label={label} />
  ) : (
    <Pill label={label} />
  );
}

export function ProductDetailScreen({ route }: StaticScreenProps<{ productId: string }>): ReactElement {
  const { productId } = route.params;
  const navigation = useNavigation();
  const { products } = useStores();
  const product = useStore(products, (productsById) => productsById.get(productId));
  const syncStatus = useSyncStatus(products.getRecordPath(productId));

  if (!product) {
    return (
      <StackPage title={t("products.detailTitle")}>
        <EmptyState
          illustration={<BoatIllustration />}
          title={t("products.missing.title")}
          message={t("products.missing.message")}
          action={{ label: t("common.back"), onPress: navigation.goBack }}
        />
      </StackPage>
    );
  }

  return (
    <StackPage title={product.model}>
      <ProductSummary product={product}>
        {product.kind === "outboard" && <PairingPill outboard={product} />}
        <SyncStatusPill status={syncStatus} />
      </ProductSummary>
      {product.kind === "outboard" && <OutboardSections outboard={product} />}
      {product.kind === "module" && (
        <Notice
          tone="water"
          icon="bluetooth-searching"
          title={t("products.moduleUse.title")}
          detail={t("products.moduleUse.detail")}
          onPress={() => navigation.navigate("PairModule")}
        />
      )}
      <DeleteProductSection product={product} />
    </StackPage>
  );
}
