import { type ReactElement, useState } from "react";
import { ActionButton, ModalSheet, type ModalSheetProps } from "@/design-system";
import { t } from "@/i18n";

interface SheetProps extends Omit<ModalSheetProps, "closeLabel"> {
  /** Makes the sheet ask before it closes. */
  hasTypedText?: boolean;
}

export function Sheet({ title, hasTypedText = false, onClose, children }: SheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const closeLabel = t("common.close");

  // The question replaces the content, because iOS presents only one modal at a time.
  if (isConfirmingDiscard) {
    const resumeEditing = (): void => setIsConfirmingDiscard(false);
    return (
      <ModalSheet title={t("common.discardText.title")} closeLabel={closeLabel} onClose={resumeEditing}>
        <ActionButton label={t("common.discardText.keep")} onPress={resumeEditing} />
        <ActionButton label={t("common.discardText.discard")} variant="secondary" onPress={onClose} />
      </ModalSheet>
    );
  }
  return (
    <ModalSheet
      title={title}
      closeLabel={closeLabel}
      onClose={hasTypedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
    </ModalSheet>
  );
}
