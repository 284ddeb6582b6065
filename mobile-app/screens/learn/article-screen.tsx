import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StackPage } from "@/components/common/page";

export function ArticleScreen(
  _props: StaticScreenProps<{ articleId: string; anchor?: string }>,
): ReactElement {
  return <StackPage title="Article">{null}</StackPage>;
}
