import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { SyncStatusPill } from "@/components/common/sync-status-pill";
import { PRODUCT_ICONS } from "@/components/products/product-appearance";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import { listProducts } from "@/stores/product-store";

function ProductRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const { products, pairings } = useStores();
  const syncStatus = useSyncStatus(products.getRecordPath(product.id));
  const isPaired = useStore(pairings, ({ pairedOutboards }) => pairedOutboards.includes(product));
  const pairingText = t(isPaired ? "products.paired" : "products.notPaired");
  return (
    <ListRow
      {...PRODUCT_ICONS[product.kind]}
      title={product.model}
      subtitle={product.kind === "outboard" ? `${product.serial} · ${pairingText}` : product.serial}
      trailing={syncStatus === "synced" ? undefined : <SyncStatusPill status={syncStatus} />}
      onPress={() => navigation.navigate("ProductDetail", { productId: product.id })}
    />
  );
}

export function ProductList(): ReactElement {
  const navigation = useNavigation();
  const products = listProducts(useStore(useStores().products));
  return (
    <>
      <SectionLabel>{t("profile.myProducts")}</SectionLabel>
      <ListGroup>
        {products.map((product) => (
          <ProductRow key={product.id} product={product} />
        ))}
        <ListRow
          icon="add"
          title={t("products.add")}
          subtitle={t("profile.addProductHint")}
          onPress={() => navigation.navigate("AddProduct")}
        />
      </ListGroup>
    </>
  );
}
