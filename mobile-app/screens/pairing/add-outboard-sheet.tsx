import { OUTBOARD_MODELS } from "@leeway/contract/catalog";
import type { ReactElement } from "react";
import { Sheet } from "@/components/common/sheet";
import { t } from "@/i18n";
import { useProductForm } from "@/screens/products/use-product-form";

interface AddOutboardSheetProps {
  onAdded(productId: string): void;
  onClose(): void;
}

export function AddOutboardSheet({ onAdded, onClose }: AddOutboardSheetProps): ReactElement {
  const { fields, submitButton, hasTypedText } = useProductForm(OUTBOARD_MODELS, ({ id }) => {
    onAdded(id);
    onClose();
  });

  return (
    <Sheet
      title={t("pairing.addOutboard")}
      hasTypedText={hasTypedText}
      footer={submitButton}
      onClose={onClose}
    >
      {fields}
    </Sheet>
  );
}
