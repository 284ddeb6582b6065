import { type ReactElement, useState } from "react";
import { describeError } from "@/components/common/describe-error";
import { Sheet } from "@/components/common/sheet";
import { ActionButton, playLightHaptic, TextField } from "@/design-system";
import { t } from "@/i18n";

interface TextPromptSheetProps {
  title: string;
  label: string;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  /** If it throws, the sheet stays open and shows the error beside the field. */
  onSubmit(text: string): void;
  onClose(): void;
}

/** Asks for one line of text, such as a name. */
export function TextPromptSheet({
  title,
  label,
  initialValue = "",
  placeholder,
  submitLabel,
  onSubmit,
  onClose,
}: TextPromptSheetProps): ReactElement {
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const hasTypedText = text.trim() !== "" && text !== initialValue;

  function submitText(): void {
    try {
      onSubmit(text);
      playLightHaptic();
      onClose();
    } catch (cause) {
      setError(describeError(cause));
    }
  }

  function changeText(value: string): void {
    setText(value);
    setError(null);
  }

  return (
    <Sheet title={title} hasTypedText={hasTypedText} onClose={onClose}>
      <TextField
        label={label}
        value={text}
        placeholder={placeholder}
        error={error}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitText}
      />
      <ActionButton label={submitLabel ?? t("common.save")} onPress={submitText} />
    </Sheet>
  );
}
