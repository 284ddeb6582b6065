import { type ReactElement, useMemo } from "react";
import { useServices } from "@/composition/app-context";
import { FONTS, useColors, useColorThemeName } from "@/design-system";
import type { MapTheme, MapViewProps } from "@/domain/ports/map-view";
import { t } from "@/i18n";

export type ThemedMapProps = Omit<MapViewProps, "theme" | "unavailableMessage">;

function useMapTheme(): MapTheme {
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

/** The platform's map, in the app's theme. */
export function ThemedMap(props: ThemedMapProps): ReactElement {
  const { MapView } = useServices();
  return <MapView {...props} theme={useMapTheme()} unavailableMessage={t("map.unavailable")} />;
}
