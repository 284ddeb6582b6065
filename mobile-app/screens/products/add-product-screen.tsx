import { CATALOG } from "@leeway/contract/catalog";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";
import { useSnackbar } from "@/design-system";
import { t } from "@/i18n";
import { useProductForm } from "@/screens/products/use-product-form";

export function AddProductScreen(): ReactElement {
  const navigation = useNavigation();
  const showMessage = useSnackbar();
  const { fields, submitButton } = useProductForm(CATALOG, ({ model }) => {
    showMessage(t("products.added", { model }));
    navigation.goBack();
  });
  return (
    <StackPage title={t("products.addTitle")} footer={submitButton}>
      {fields}
    </StackPage>
  );
}
