import { getBatteryLevelAsync } from "expo-battery";
import { createExpoPhoneBattery } from "@/infrastructure/device/expo-phone-battery";

jest.mock("expo-battery", () => ({ getBatteryLevelAsync: jest.fn() }));

it.each([
  [0.29999998, 30],
  [0, 0],
  [-1, null],
])("reads the level %d as %s", async (level, expectedPct) => {
  jest.mocked(getBatteryLevelAsync).mockResolvedValue(level);

  expect(await createExpoPhoneBattery().getLevelPct()).toBe(expectedPct);
});
