import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { useStore } from "zustand";
import { type ColorThemeName, THEMES } from "@/design-system";
import { getThemeChoice, type ThemeStore } from "@/stores/theme-store";

/** Resolves the user's choice, and gives the window behind the app the same background. */
export function useThemeName(theme: ThemeStore): ColorThemeName {
  const choice = useStore(theme, getThemeChoice);
  const systemName = useColorScheme() === "dark" ? "dark" : "day";
  const name = choice === "system" ? systemName : choice;
  useEffect(() => void setBackgroundColorAsync(THEMES[name].background), [name]);
  return name;
}
