import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { Touchable } from "@/design-system/atoms/touchable";
import { useColors } from "@/design-system/theme/theme-context";
import { RADIUS } from "@/design-system/tokens";

interface RoundButtonProps {
  icon: GlyphName;
  /** Spoken by screen readers. */
  label: string;
  onPress(): void;
  /** "tonal" is for a card. */
  variant?: "card" | "tonal" | "plain";
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  variant = "card",
  isDisabled = false,
}: RoundButtonProps): ReactElement {
  const colors = useColors();
  const backgroundColor = { card: colors.card, tonal: colors.neutral.fill, plain: "transparent" }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
  disabled: { opacity: 0.35 },
});
