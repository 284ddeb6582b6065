import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";
import { useColors } from "@/design-system/theme/theme-context";

export type GlyphName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text next to it carries the label. */
export function Icon({ name, size = 22, color }: IconProps): ReactElement {
  const colors = useColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? colors.foreground} />;
}
