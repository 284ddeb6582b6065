import { OUTBOARD_MODELS } from "@leeway/contract/catalog";
import type { Product } from "@leeway/contract/products";
import { type ReactElement, useState } from "react";
import { Sheet } from "@/components/common/sheet";
import { OutboardChoice } from "@/components/products/outboard-choice";
import { ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";
import { useProductForm } from "@/screens/products/use-product-form";

interface OutboardSectionProps {
  outboards: readonly Product[];
  selectedId: string | undefined;
  onSelect(productId: string): void;
}

function AddOutboardSheet({
  onAdded,
  onClose,
}: {
  onAdded(productId: string): void;
  onClose(): void;
}): ReactElement {
  const { fields, submitButton } = useProductForm(OUTBOARD_MODELS, ({ id }) => {
    onAdded(id);
    onClose();
  });
  return (
    <Sheet title={t("pairing.addOutboard")} onClose={onClose}>
      {fields}
      {submitButton}
    </Sheet>
  );
}

export function OutboardSection(props: OutboardSectionProps): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const isFirst = props.outboards.length === 0;
  return (
    <>
      <SectionLabel>{t("pairing.outboard")}</SectionLabel>
      <OutboardChoice {...props}>
        <ListRow
          icon="add"
          title={t(isFirst ? "pairing.addOutboard" : "pairing.addAnotherOutboard")}
          subtitle={isFirst ? t("pairing.addOutboardHint") : undefined}
          onPress={() => setIsAdding(true)}
        />
      </OutboardChoice>
      {isAdding && <AddOutboardSheet onAdded={props.onSelect} onClose={() => setIsAdding(false)} />}
    </>
  );
}
