import { expect, it } from "vitest";
import { launchPhone } from "../../../dev/testing/test-phone";

const launchWithPermission = () => launchPhone({ permissions: { location: "granted" } });

it("shares one GPS watch until its last holder releases it", async () => {
  const { stores, device } = await launchWithPermission();
  const [releaseFirst, releaseSecond] = [stores.location.watch(), stores.location.watch()];

  releaseFirst();
  expect(device.getSubscriptionCounts().position).toBe(1);
  releaseSecond();
  expect(device.getSubscriptionCounts().position).toBe(0);
});

it("stops the watch in the background", async () => {
  const phone = await launchWithPermission();
  phone.stores.location.watch();

  phone.setInBackground(true);

  expect(phone.device.getSubscriptionCounts().position).toBe(0);
});

it("starts a waiting watch once the permission is granted", async () => {
  const { stores, device } = await launchPhone();
  stores.location.watch();

  await stores.location.requestPermission();
  await device.emitPosition({ lat: 47.6, lon: 9.3 });

  expect(stores.location.getState().position).toMatchObject({ lat: 47.6, lon: 9.3 });
});
