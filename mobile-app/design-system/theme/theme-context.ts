import { createContext, use, useMemo } from "react";
import { type ColorThemeName, THEMES, type ThemeColors } from "@/design-system/theme/themes";

export const ColorThemeContext = createContext<ColorThemeName>("day");

export function useColorThemeName(): ColorThemeName {
  return use(ColorThemeContext);
}

export function useColors(): ThemeColors {
  return THEMES[useColorThemeName()];
}

export function useThemedStyles<T>(createStyles: (colors: ThemeColors) => T): T {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
