import type { CatalogModel } from "@leeway/contract/catalog";
import type { Product } from "@leeway/contract/products";
import { type ReactElement, useState } from "react";
import { describeError } from "@/components/common/describe-error";
import { describeModel, PRODUCT_ICONS } from "@/components/products/product-appearance";
import { useStores } from "@/composition/app-context";
import {
  ActionButton,
  FieldMessage,
  ListGroup,
  ListRow,
  playLightHaptic,
  SectionLabel,
  TextField,
} from "@/design-system";
import { t } from "@/i18n";

interface ProductForm {
  fields: ReactElement;
  submitButton: ReactElement;
  hasTypedText: boolean;
}

/** The form in two parts, because a screen or sheet pins the button to its footer. */
export function useProductForm(
  models: readonly CatalogModel[],
  onAdded: (product: Product) => void,
): ProductForm {
  const { products } = useStores();
  const [model, setModel] = useState<string | null>(null);
  const [serial, setSerial] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [serialErrorCount, setSerialErrorCount] = useState(0);

  function addProduct(): void {
    try {
      onAdded(products.add(model ?? "", serial));
      playLightHaptic();
    } catch (cause) {
      setError(describeError(cause));
      if (model !== null) setSerialErrorCount(serialErrorCount + 1);
    }
  }

  function changeForm(nextModel: string | null, nextSerial: string): void {
    setModel(nextModel);
    setSerial(nextSerial);
    setError(null);
  }

  const fields = (
    <>
      <TextField
        // An error remounts the field with the focus, which scrolls it into view.
        key={serialErrorCount}
        autoFocus={serialErrorCount > 0}
        label={t("products.serialLabel")}
        placeholder={t("products.serialPlaceholder")}
        hint={t("products.serialHint")}
        error={model === null ? null : error}
        value={serial}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={(text) => changeForm(model, text)}
      />
      <SectionLabel>{t("products.model")}</SectionLabel>
      <FieldMessage error={model === null ? error : null} />
      <ListGroup>
        {models.map((entry) => (
          <ListRow
            key={entry.model}
            {...PRODUCT_ICONS[entry.kind]}
            title={entry.model}
            subtitle={describeModel(entry)}
            isSelected={entry.model === model}
            onPress={() => changeForm(entry.model, serial)}
          />
        ))}
      </ListGroup>
    </>
  );
  const submitButton = <ActionButton label={t("products.add")} onPress={addProduct} />;
  return { fields, submitButton, hasTypedText: serial.trim() !== "" };
}
