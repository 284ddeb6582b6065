import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { AppText } from "@/design-system/atoms/app-text";
import { type GlyphName, Icon } from "@/design-system/atoms/icon";
import { Touchable } from "@/design-system/atoms/touchable";
import { useColors } from "@/design-system/theme/theme-context";
import type { ThemeColors } from "@/design-system/theme/themes";
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACE } from "@/design-system/tokens";

/** "secondary" is for the screen's background, "tonal" for a card. */
type Variant = "primary" | "secondary" | "tonal" | "plain" | "danger";

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: Variant;
  icon?: GlyphName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

function getButtonColors(
  colors: ThemeColors,
  variant: Variant | "disabled",
): [background: string, foreground: string] {
  switch (variant) {
    case "primary":
      return [colors.primary, colors.primaryForeground];
    case "secondary":
      return [colors.card, colors.foreground];
    case "tonal":
      return [colors.neutral.fill, colors.foreground];
    case "plain":
      return ["transparent", colors.foreground];
    case "danger":
      return [colors.critical, colors.criticalForeground];
    case "disabled":
      return ["transparent", colors.foregroundTertiary];
  }
}

export function ActionButton({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const [backgroundColor, color] = getButtonColors(colors, isDisabled ? "disabled" : variant);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor },
        isDisabled && variant !== "plain" && { borderWidth: 2, borderColor: colors.divider },
      ]}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <AppText variant={isCompact ? "tag" : "button"} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.margin,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.card, borderRadius: RADIUS.tile },
  label: { flexShrink: 1, textAlign: "center" },
});
