import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createExpoScreenLock } from "@/infrastructure/device/expo-screen-lock";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

it("holds a tag until unsubscribed", () => {
  const unsubscribe = createExpoScreenLock().keepAwake("firmware");
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("firmware");
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  unsubscribe();

  expect(deactivateKeepAwake).toHaveBeenCalledWith("firmware");
});
