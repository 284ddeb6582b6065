import * as z from "zod";
import type { ReadableStore } from "@/stores/readable-store";
import type { StorageScope } from "@/stores/storage/storage-scope";

const themeSettingsSchema = z.object({
  /** Kept while the night theme is on, so that leaving it restores the user's choice. */
  daytimeChoice: z.enum(["system", "day", "dark"]),
  isNight: z.boolean(),
});
type ThemeSettings = z.infer<typeof themeSettingsSchema>;

export type ThemeChoice = ThemeSettings["daytimeChoice"] | "night";

export interface ThemeStore extends ReadableStore<ThemeSettings> {
  choose(choice: ThemeChoice): void;
  toggleNight(): void;
}

export function getThemeChoice({ daytimeChoice, isNight }: ThemeSettings): ThemeChoice {
  return isNight ? "night" : daytimeChoice;
}

export function createThemeStore(phoneStorage: StorageScope): ThemeStore {
  const settings = phoneStorage.createValue<ThemeSettings>("theme", themeSettingsSchema, {
    daytimeChoice: "system",
    isNight: false,
  });
  return {
    ...settings,
    choose: (choice) =>
      settings.set(
        choice === "night"
          ? { ...settings.getState(), isNight: true }
          : { daytimeChoice: choice, isNight: false },
      ),
    toggleNight: () => settings.set({ ...settings.getState(), isNight: !settings.getState().isNight }),
  };
}
