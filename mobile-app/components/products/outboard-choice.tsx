import type { Product } from "@leeway/contract/products";
import type { ReactElement, ReactNode } from "react";
import { PRODUCT_ICONS } from "@/components/products/product-appearance";
import { ListGroup, ListRow } from "@/design-system";

interface OutboardChoiceProps {
  outboards: readonly Product[];
  selectedId: string | undefined;
  onSelect(productId: string): void;
  /** A last row, such as "Add another outboard". */
  children?: ReactNode;
}

export function OutboardChoice({
  outboards,
  selectedId,
  onSelect,
  children,
}: OutboardChoiceProps): ReactElement {
  return (
    <ListGroup>
      {outboards.map(({ id, model, serial }) => (
        <ListRow
          key={id}
          {...PRODUCT_ICONS.outboard}
          title={model}
          subtitle={serial}
          isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        />
      ))}
      {children}
    </ListGroup>
  );
}
