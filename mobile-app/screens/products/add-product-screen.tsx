import { CATALOG } from "@leeway/contract/catalog";
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { DiscardTextSheet } from "@/components/common/discard-text-sheet";
import { StackPage } from "@/components/common/page";
import { useSnackbar } from "@/design-system";
import { t } from "@/i18n";
import { useProductForm } from "@/screens/products/use-product-form";

export function AddProductScreen(): ReactElement {
  const navigation = useNavigation();
  const showMessage = useSnackbar();
  const [isAdded, setIsAdded] = useState(false);
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const { fields, submitButton, hasTypedText } = useProductForm(CATALOG, ({ model }) => {
    showMessage(t("products.added", { model }));
    setIsAdded(true);
  });

  usePreventRemove(hasTypedText && !isAdded, ({ data }) => setLeaveAction(data.action));
  // An effect, so that `usePreventRemove` is already off when the screen closes.
  useEffect(() => {
    if (isAdded) navigation.goBack();
  }, [isAdded, navigation]);

  return (
    <StackPage title={t("products.addTitle")} footer={submitButton}>
      {fields}
      {leaveAction && (
        <DiscardTextSheet
          message={t("products.discardMessage")}
          onDiscard={() => navigation.dispatch(leaveAction)}
          onClose={() => setLeaveAction(null)}
        />
      )}
    </StackPage>
  );
}
