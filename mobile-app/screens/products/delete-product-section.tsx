import type { Product } from "@leeway/contract/products";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ConfirmedRow } from "@/components/account/confirmed-row";
import { describeError } from "@/components/common/describe-error";
import { useStores } from "@/composition/app-context";
import { ListGroup, SPACE, useSnackbar } from "@/design-system";
import { t } from "@/i18n";

export function DeleteProductSection({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const { productActions } = useStores();
  const showMessage = useSnackbar();
  const { id, model, serial, moduleId } = product;
  const deletion = useMutation({
    mutationFn: () => productActions.deleteProduct(id),
    onMutate: () => navigation.goBack(),
    onSuccess: () => showMessage(t("products.deletion.done", { model })),
    onError: (error) => showMessage(describeError(error)),
  });
  return (
    <View style={styles.section}>
      <ListGroup>
        <ConfirmedRow
          icon="delete-outline"
          tone="danger"
          title={t("products.deletion.action")}
          question={t("products.deletion.title")}
          message={t(moduleId ? "products.deletion.pairedMessage" : "products.deletion.message", {
            model,
            serial,
          })}
          isDestructive
          onConfirm={deletion.mutate}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACE.gap } });
