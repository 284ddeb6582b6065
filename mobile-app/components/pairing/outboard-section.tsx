import type { Product } from "@leeway/contract/products";
import type { ReactElement } from "react";
import { OutboardChoice } from "@/components/products/outboard-choice";
import { ListRow, SectionLabel } from "@/design-system";
import { t } from "@/i18n";

interface OutboardSectionProps {
  outboards: readonly Product[];
  selectedId: string | undefined;
  onSelect(productId: string): void;
  onAdd(): void;
}

export function OutboardSection({ onAdd, ...choice }: OutboardSectionProps): ReactElement {
  const isFirst = choice.outboards.length === 0;
  return (
    <>
      <SectionLabel>{t("pairing.outboard")}</SectionLabel>
      <OutboardChoice {...choice}>
        <ListRow
          icon="add"
          title={t(isFirst ? "pairing.addOutboard" : "pairing.addAnotherOutboard")}
          subtitle={isFirst ? t("pairing.addOutboardHint") : undefined}
          onPress={onAdd}
        />
      </OutboardChoice>
    </>
  );
}
