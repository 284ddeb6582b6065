import { useMemo } from "react";
import { FONTS, useColors, useColorThemeName } from "@/design-system";
import type { MapTheme } from "@/domain/ports/map-view";

export function useMapTheme(): MapTheme {
  const themeName = useColorThemeName();
  const colors = useColors();
  return useMemo(
    () => ({
      style: themeName === "day" ? "light" : themeName,
      landColor: colors.mapLand,
      waterColor: colors.mapWater,
      labelColor: colors.foregroundTertiary,
      contrastColor: colors.primaryForeground,
      fontFamily: FONTS.bold,
    }),
    [themeName, colors],
  );
}
