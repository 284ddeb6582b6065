import type { TextStyle } from "react-native";

export const SPACE = { xs: 4, s: 8, gap: 10, m: 12, card: 14, margin: 16, l: 20, xl: 28 } as const;

export const RADIUS = { tile: 14, control: 18, card: 22, mainCard: 28, round: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const TRANSITION_MS = 250;

/** One family per weight, because Android does not synthesise weights. */
export const FONTS = {
  regular: "Archivo_400Regular",
  medium: "Archivo_500Medium",
  bold: "Archivo_700Bold",
  extraBold: "Archivo_800ExtraBold",
  black: "Archivo_900Black",
  mono: "SpaceMono_400Regular",
  monoBold: "SpaceMono_700Bold",
} as const;

export const TYPOGRAPHY = {
  headline: { fontFamily: FONTS.black, fontSize: 32, lineHeight: 35, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.black, fontSize: 28, lineHeight: 32, letterSpacing: -0.4 },
  heading: { fontFamily: FONTS.black, fontSize: 24, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: FONTS.extraBold, fontSize: 20, lineHeight: 25 },
  button: { fontFamily: FONTS.extraBold, fontSize: 17, lineHeight: 22 },
  rowTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: FONTS.monoBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  caption: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 17 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
