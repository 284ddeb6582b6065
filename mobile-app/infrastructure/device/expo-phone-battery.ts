import { getBatteryLevelAsync } from "expo-battery";
import type { PhoneBattery } from "@/domain/ports/phone-battery";

export function createExpoPhoneBattery(): PhoneBattery {
  return {
    async getLevelPct() {
      const level = await getBatteryLevelAsync();
      // The level is a 32-bit float from 0 to 1, or -1 when unknown.
      return level < 0 ? null : Math.round(level * 100);
    },
  };
}
