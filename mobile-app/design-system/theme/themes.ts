export type ColorThemeName = "day" | "dark" | "night";

/** The meaning of a coloured element. */
export type Tone = "neutral" | "energy" | "water" | "warning" | "danger";

export interface ToneColors {
  fill: string;
  /** For text and icons on `fill`, `card` or `background`. */
  accent: string;
}

export interface ThemeColors extends Record<Tone, ToneColors> {
  background: string;
  card: string;
  divider: string;
  navigationBar: string;
  foreground: string;
  foregroundSecondary: string;
  /** Has too little contrast for use on a tone's fill. */
  foregroundTertiary: string;
  primary: string;
  primaryForeground: string;
  critical: string;
  criticalForeground: string;
  scrim: string;
  /** Suns, clouds and foam in illustrations. */
  highlight: string;
  mapLand: string;
  mapWater: string;
}

export const THEMES: Record<ColorThemeName, ThemeColors> = {
  day: {
    background: "#EFF1F0",
    card: "#FFFFFF",
    divider: "#DFE3E2",
    navigationBar: "#E4E8E7",
    foreground: "#0B1418",
    foregroundSecondary: "#37444A",
    foregroundTertiary: "#525F66",
    primary: "#0B1418",
    primaryForeground: "#FFFFFF",
    critical: "#C62818",
    criticalForeground: "#FFFFFF",
    scrim: "#0B141873",
    highlight: "#FDFEFE",
    mapLand: "#ECEADF",
    mapWater: "#BFE0EE",
    neutral: { fill: "#EFF1F0", accent: "#0B1418" },
    energy: { fill: "#A6E6C4", accent: "#09693B" },
    water: { fill: "#A9DCEC", accent: "#075C78" },
    warning: { fill: "#FBDCA6", accent: "#7F4A00" },
    danger: { fill: "#FADFDB", accent: "#B3200F" },
  },
  dark: {
    background: "#0B1216",
    card: "#172127",
    divider: "#243139",
    navigationBar: "#070C0F",
    foreground: "#FFFFFF",
    foregroundSecondary: "#D9E1E5",
    foregroundTertiary: "#9CABB3",
    primary: "#FFFFFF",
    primaryForeground: "#0B1216",
    critical: "#C62818",
    criticalForeground: "#FFFFFF",
    scrim: "#000000B3",
    highlight: "#9CABB3",
    mapLand: "#1A2429",
    mapWater: "#0C2F3F",
    neutral: { fill: "#0B1216", accent: "#FFFFFF" },
    energy: { fill: "#125A39", accent: "#55E39A" },
    water: { fill: "#0F5268", accent: "#66D3F2" },
    warning: { fill: "#5A3A0A", accent: "#FFC266" },
    danger: { fill: "#3D1714", accent: "#FF8A7A" },
  },
  // Red on black only, to preserve night vision.
  night: {
    background: "#000000",
    card: "#140303",
    divider: "#2A0707",
    navigationBar: "#000000",
    foreground: "#FF5A4A",
    foregroundSecondary: "#F5503F",
    foregroundTertiary: "#E8483A",
    primary: "#F5503F",
    primaryForeground: "#000000",
    critical: "#F5503F",
    criticalForeground: "#000000",
    scrim: "#000000CC",
    highlight: "#FF5A4A55",
    mapLand: "#140303",
    mapWater: "#000000",
    neutral: { fill: "#000000", accent: "#FF5A4A" },
    energy: { fill: "#300707", accent: "#FF5A4A" },
    water: { fill: "#240505", accent: "#FF5A4A" },
    warning: { fill: "#240505", accent: "#FF5A4A" },
    danger: { fill: "#300707", accent: "#FF7A66" },
  },
};
