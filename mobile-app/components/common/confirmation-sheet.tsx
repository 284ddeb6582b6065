import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Sheet } from "@/components/common/sheet";
import { ActionButton, AppText, playLightHaptic, SPACE, useColors } from "@/design-system";
import { t } from "@/i18n";

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  /** Called on every way out, and before `onConfirm`. */
  onClose(): void;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationSheetProps): ReactElement {
  const colors = useColors();

  function confirmAction(): void {
    playLightHaptic();
    onClose();
    onConfirm();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color={colors.foregroundSecondary} style={styles.message}>
        {message}
      </AppText>
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? "danger" : "primary"}
        onPress={confirmAction}
      />
      <ActionButton label={cancelLabel ?? t("common.cancel")} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ message: { marginHorizontal: SPACE.xs, marginBottom: SPACE.s } });
