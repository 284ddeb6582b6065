import type { ReactElement } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { t } from "@/i18n";

export function DiscardPlanSheet(props: { onConfirm(): void; onClose(): void }): ReactElement {
  return (
    <ConfirmationSheet
      title={t("trips.discard.title")}
      message={t("trips.discard.message")}
      confirmLabel={t("trips.discard.confirm")}
      cancelLabel={t("trips.discard.cancel")}
      isDestructive
      {...props}
    />
  );
}
