import { type ReactElement, useState } from "react";
import { ActionButton, ModalSheet, type ModalSheetProps } from "@/design-system";
import { t } from "@/i18n";

interface SheetProps extends Omit<ModalSheetProps, "closeLabel"> {
  /** Makes the sheet ask before it closes. */
  hasTypedText?: boolean;
}

export function Sheet({ title, hasTypedText = false, onClose, footer, children }: SheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const closeLabel = t("common.close");

  // The question replaces the content, because iOS presents only one modal at a time.
  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <ModalSheet title={t("common.discardText.title")} closeLabel={closeLabel} onClose={resumeEditing}>
        <ActionButton label={t("common.discardText.discard")} variant="danger" onPress={onClose} />
        <ActionButton label={t("common.discardText.keep")} variant="secondary" onPress={resumeEditing} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title={title}
      closeLabel={closeLabel}
      footer={footer}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </ModalSheet>
  );
}
