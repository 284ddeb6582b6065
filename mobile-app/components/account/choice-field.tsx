import { type ReactElement, useState } from "react";
import { Sheet } from "@/components/common/sheet";
import { Icon, ListGroup, ListRow, type ListRowProps, SectionLabel } from "@/design-system";

export interface Choice<T> extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> {
  value: T;
}

interface ChoiceFieldProps<T> {
  label: string;
  /** The first one is shown when none has `value`. */
  choices: readonly Choice<T>[];
  value: T;
  onChange(value: T): void;
}

/** Shows the current choice, and opens a sheet with all of them. */
export function ChoiceField<T extends string | null>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedChoice = choices.find((choice) => choice.value === value) ?? choices[0];

  function selectChoice(choice: Choice<T>): void {
    setIsOpen(false);
    onChange(choice.value);
  }

  return (
    <>
      <SectionLabel>{label}</SectionLabel>
      <ListGroup>
        {selectedChoice && (
          <ListRow
            {...selectedChoice}
            trailing={<Icon name="expand-more" />}
            onPress={() => setIsOpen(true)}
          />
        )}
      </ListGroup>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {choices.map((choice) => (
              <ListRow
                key={String(choice.value)}
                {...choice}
                isSelected={choice === selectedChoice}
                onPress={() => selectChoice(choice)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
