import { getCalendars, getLocales } from "expo-localization";
import type { RegionSettings } from "@/domain/ports/system-status";

export function readRegionSettings(): RegionSettings {
  return {
    units: getLocales()[0].measurementSystem === "us" ? "imperial" : "metric",
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}
