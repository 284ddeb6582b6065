import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function ProductDetailScreen(_props: StaticScreenProps<{ productId: string }>): ReactElement {
  return <StackPage title="ProductDetail">{null}</StackPage>;
}
