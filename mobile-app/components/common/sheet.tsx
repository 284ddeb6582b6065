import type { ReactElement } from "react";
import { ModalSheet, type ModalSheetProps } from "@/design-system";
import { t } from "@/i18n";

export function Sheet(props: Omit<ModalSheetProps, "closeLabel">): ReactElement {
  return <ModalSheet closeLabel={t("common.close")} {...props} />;
}
