import { expect, it, vi } from "vitest";
import { createFakeDevice } from "../fake-device";

const MAINAU = { lat: 47.705, lon: 9.195 };

it("delivers a background position to the task handler and not to watchers", async () => {
  const device = createFakeDevice();
  const { location } = device.services;
  const [onPosition, handler] = [vi.fn(), vi.fn()];
  await location.requestBackgroundPermission();
  location.watchPosition(onPosition, vi.fn());
  location.setBackgroundHandler(handler);
  await location.startBackgroundTracking({ title: "Tracking", body: "Recording" });
  device.setInBackground(true);

  await device.emitPosition(MAINAU);

  expect(handler).toHaveBeenCalledWith([expect.objectContaining(MAINAU)]);
  expect(onPosition).not.toHaveBeenCalled();
});

it("has no position when the user denies the permission", async () => {
  const device = createFakeDevice();
  device.permissions.location.setAnswer("denied");
  await device.emitPosition(MAINAU);

  await device.services.location.requestPermission();

  expect(await device.services.location.getCurrentPosition()).toBeNull();
});

it("keeps downloaded files across a restart", async () => {
  const device = createFakeDevice({ fetch: async () => new Response("<svg/>") });
  await device.services.files.download("content/boat.svg", { url: "/boat.svg" });

  const restartedDevice = createFakeDevice({ fileContents: device.fileContents });

  expect(await restartedDevice.services.files.readText("content/boat.svg")).toBe("<svg/>");
});

it("refuses a write to a full disk", async () => {
  const device = createFakeDevice();
  device.setDiskFull(true);

  await expect(device.services.files.writeText("track", "[]")).rejects.toThrow("No space left");
});

it("deletes a directory but not a sibling with the same prefix", async () => {
  const { services, fileContents } = createFakeDevice();
  await services.files.writeText("content/manual/text", "a");
  await services.files.writeText("content/manual-2/text", "b");

  await services.files.delete("content/manual");

  expect([...fileContents.keys()]).toEqual(["content/manual-2/text"]);
});
