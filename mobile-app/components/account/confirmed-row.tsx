import { type ReactElement, useState } from "react";
import { ConfirmationSheet } from "@/components/common/confirmation-sheet";
import { ListRow, type ListRowProps } from "@/design-system";

interface ConfirmedRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> {
  question: string;
  message: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onConfirm(): void;
}

/** A row whose action runs after a confirmation. `title` also labels the confirming button. */
export function ConfirmedRow({
  question,
  message,
  isDestructive,
  isDisabled = false,
  onConfirm,
  ...row
}: ConfirmedRowProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={isDisabled ? undefined : () => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmationSheet
          title={question}
          message={message}
          confirmLabel={row.title}
          isDestructive={isDestructive}
          onConfirm={onConfirm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
