import { useColors, useColorThemeName } from "@/design-system";

/** The edge of a card over the map, whose land has nearly the card colour in the dark and night themes. */
export function useOutlineColor(): string {
  const { divider, foregroundTertiary } = useColors();
  return useColorThemeName() === "day" ? divider : `${foregroundTertiary}99`;
}
