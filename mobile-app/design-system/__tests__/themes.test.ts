import { THEMES } from "@/design-system/theme/themes";

const TONES = ["neutral", "energy", "water", "warning", "danger"];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((hex) => Number.parseInt(hex, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast([first, second]) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

it.each(Object.entries(THEMES))("keeps text at a contrast of 4.5 in the %s theme", (_, colors) => {
  const pairs = [
    [colors.primaryForeground, colors.primary],
    [colors.criticalForeground, colors.critical],
    ...[colors.background, colors.card, colors.navigationBar].map((ground) => [
      colors.foregroundTertiary,
      ground,
    ]),
    ...TONES.flatMap((tone) => [
      [colors.foregroundSecondary, colors[tone].fill],
      [colors[tone].accent, colors[tone].fill],
      [colors[tone].accent, colors.card],
    ]),
  ];

  expect(pairs.filter((pair) => getContrast(pair) < 4.5)).toEqual([]);
});
