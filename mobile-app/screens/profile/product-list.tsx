import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { PRODUCT_ICONS } from "@/components/products/product-appearance";
import { useStores } from "@/composition/app-context";
import { useSyncStatus } from "@/composition/use-sync-status";
import { ListGroup, ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import { listProducts } from "@/stores/product-store";

const REFUSED_ICON = { icon: "sync-problem", tone: "danger" } as const;

function ProductRow({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const { products, pairings } = useStores();
  const syncStatus = useSyncStatus(products.getRecordPath(product.id));
  const isPaired = useStore(pairings, ({ pairedOutboards }) => pairedOutboards.includes(product));
  const pairingText = t(isPaired ? "products.paired" : "products.notPaired");
  const summary = product.kind === "outboard" ? `${product.serial} · ${pairingText}` : product.serial;
  return (
    <ListRow
      {...(syncStatus === "refused" ? REFUSED_ICON : PRODUCT_ICONS[product.kind])}
      title={product.model}
      subtitle={syncStatus === "synced" ? summary : `${summary}\n${t(`sync.${syncStatus}`)}`}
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
