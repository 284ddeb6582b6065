import { OUTBOARD_MODELS } from "@leeway/contract/catalog";
import { type ReactElement, useState } from "react";
import { Sheet } from "@/components/common/sheet";
import { ActionButton } from "@/design-system";
import { t } from "@/i18n";
import { useProductForm } from "@/screens/products/use-product-form";

interface AddOutboardSheetProps {
  onAdded(productId: string): void;
  onClose(): void;
}

export function AddOutboardSheet({ onAdded, onClose }: AddOutboardSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { fields, submitButton, hasTypedText } = useProductForm(OUTBOARD_MODELS, ({ id }) => {
    onAdded(id);
    onClose();
  });

  if (isConfirmingDiscard) {
    const keepEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <Sheet title={t("common.discardText.title")} onClose={keepEditing}>
        <ActionButton label={t("common.discardText.keep")} onPress={keepEditing} />
        <ActionButton label={t("common.discardText.discard")} variant="secondary" onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t("pairing.addOutboard")}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {fields}
      {submitButton}
    </Sheet>
  );
}
