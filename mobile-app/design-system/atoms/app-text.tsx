import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { useColors } from "@/design-system/theme/theme-context";
import { type TextVariant, TYPOGRAPHY } from "@/design-system/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Overrides the variant's own colour. */
  color?: string;
}

/** Headers start large; at 200 % a single word would not fit a small screen. */
export const MAX_HEADER_FONT_SCALE = 1.4;

const HEADER_VARIANTS: readonly TextVariant[] = ["headline", "title", "heading", "subheading"];
const MUTED_VARIANTS: readonly TextVariant[] = ["secondary", "label", "caption"];

export function AppText({ variant = "body", color, style, ...props }: AppTextProps): ReactElement {
  const colors = useColors();
  const isHeader = HEADER_VARIANTS.includes(variant);
  const defaultColor = MUTED_VARIANTS.includes(variant) ? colors.foregroundTertiary : colors.foreground;
  return (
    <Text
      role={isHeader ? "heading" : undefined}
      maxFontSizeMultiplier={isHeader ? MAX_HEADER_FONT_SCALE : 2}
      style={[TYPOGRAPHY[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}
