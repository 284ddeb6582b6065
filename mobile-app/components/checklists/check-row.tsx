import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, CONTROL_HEIGHT, Icon, SPACE, Touchable, useColors } from "@/design-system";

interface CheckRowProps {
  text: string;
  isChecked: boolean;
  /** Without it, the row is read-only. */
  onToggle?(): void;
}

export function CheckRow({ text, isChecked, onToggle }: CheckRowProps): ReactElement {
  const colors = useColors();
  const content = (
    <>
      <Icon
        name={isChecked ? "check-circle" : "radio-button-unchecked"}
        size={28}
        color={isChecked ? colors.energy.accent : colors.foregroundTertiary}
      />
      <AppText color={isChecked ? colors.foregroundTertiary : undefined} style={styles.text}>
        {text}
      </AppText>
    </>
  );
  if (!onToggle) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-label={text}
      aria-checked={isChecked}
      onPress={() => onToggle()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingHorizontal: SPACE.card,
    paddingVertical: SPACE.gap,
  },
  text: { flex: 1 },
});
