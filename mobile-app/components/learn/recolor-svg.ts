import { type ColorThemeName, THEMES, type ThemeColors } from "@/design-system";

/** The colours that an image may use. No two have the same value in the day theme. */
function listImageColors(colors: ThemeColors): string[] {
  const { background, card, divider, highlight, foreground, foregroundSecondary, foregroundTertiary } =
    colors;
  const tones = [colors.energy, colors.water, colors.warning, colors.danger];
  return [
    ...[background, card, divider, highlight, foreground, foregroundSecondary, foregroundTertiary],
    ...tones.flatMap(({ fill, accent }) => [fill, accent]),
  ];
}

const DAY_COLORS = listImageColors(THEMES.day);

/** Replaces the day theme's colours in one pass, since dark's foreground is day's card colour. */
export function recolorSvg(svg: string, themeName: ColorThemeName): string {
  const themeColors = listImageColors(THEMES[themeName]);
  return svg.replace(/#[0-9A-F]{6}/g, (dayColor) => themeColors[DAY_COLORS.indexOf(dayColor)] ?? dayColor);
}
