import type { ReactElement } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { t } from "@/i18n";

interface DiscardTextSheetProps {
  message: string;
  onDiscard(): void;
  onClose(): void;
}

/** Asks before a screen closes with typed text. */
export function DiscardTextSheet({ message, onDiscard, onClose }: DiscardTextSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      isDestructive
      title={t("common.discardText.title")}
      message={message}
      confirmLabel={t("common.discardText.discard")}
      cancelLabel={t("common.discardText.keep")}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
