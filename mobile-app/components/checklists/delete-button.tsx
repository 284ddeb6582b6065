import { type ReactElement, useState } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { RoundButton } from "@/design-system";
import { t } from "@/i18n";

interface DeleteButtonProps {
  label: string;
  question: string;
  message: string;
  onDelete(): void;
}

/** A header button that asks before it deletes. */
export function DeleteButton({ label, question, message, onDelete }: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RoundButton icon="delete-outline" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={question}
          message={message}
          confirmLabel={t("common.delete")}
          onConfirm={onDelete}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
