import { afterEach, expect, it, vi } from "vitest";
import { publishRelease } from "../../../../dev/testing/firmware";
import { downloadImage, getJob, launchReadyPhone, listImagePaths, startUpdate } from "./firmware-phone";

vi.useFakeTimers();
afterEach(() => void vi.clearAllTimers());

function corruptStoredImage(phone) {
  phone.device.fileContents.get(listImagePaths(phone)[0])[100] ^= 1;
}

it("installs a downloaded image after a restart without a network", async () => {
  const phone = await launchReadyPhone();
  await downloadImage(phone);
  const offlinePhone = await phone.restart({ isOnline: false });
  await vi.advanceTimersByTimeAsync(1_100);

  await startUpdate(offlinePhone);

  expect(getJob(offlinePhone).state).toBe("done");
});

it("stores the image in the user's namespace", async () => {
  const phone = await launchReadyPhone();

  await downloadImage(phone);

  expect(listImagePaths(phone)[0].startsWith(`${phone.stores.userStorage.getState().namespace}/`)).toBe(true);
});

it("downloads a corrupted stored image again", async () => {
  const phone = await launchReadyPhone();
  await downloadImage(phone);
  corruptStoredImage(phone);

  await startUpdate(phone);

  expect(getJob(phone).state).toBe("done");
});

it("discards a corrupted stored image while offline", async () => {
  const phone = await launchReadyPhone();
  await downloadImage(phone);
  corruptStoredImage(phone);
  phone.system.setOnline(false);

  await startUpdate(phone);

  expect(getJob(phone)).toMatchObject({ state: "failed", error: "offline" });
  expect([listImagePaths(phone), phone.stores.firmwareImages.getState()]).toEqual([[], []]);
});

it("rejects a download whose hash differs", async () => {
  const phone = await launchReadyPhone();
  phone.server.repositories.firmware.findImage = async () => new Uint8Array(48_000);

  await expect(downloadImage(phone)).rejects.toMatchObject({ failure: "hashMismatch" });
  expect(listImagePaths(phone)).toEqual([]);
});

it("reports a full disk", async () => {
  const phone = await launchReadyPhone();
  phone.device.setDiskFull(true);

  await expect(downloadImage(phone)).rejects.toMatchObject({ failure: "storageFull" });
});

it("ends the session when the download receives a 401", async () => {
  const phone = await launchReadyPhone();
  phone.server.switches.isUnauthorized = true;

  await expect(downloadImage(phone)).rejects.toMatchObject({ failure: "sessionEnded" });
  expect(phone.stores.session.getState().status).toBe("expired");
});

it("discards a download that ends after the account's data was erased", async () => {
  const phone = await launchReadyPhone();
  phone.server.switches.delayMs = 1_000;
  const download = downloadImage(phone).catch((error) => error.failure);
  await vi.advanceTimersByTimeAsync(100);

  await phone.stores.session.erase();
  await vi.advanceTimersByTimeAsync(1_000);

  expect([await download, listImagePaths(phone)]).toEqual(["interrupted", []]);
});

it("deletes an installed image", async () => {
  const phone = await launchReadyPhone();
  await downloadImage(phone);

  await startUpdate(phone);

  expect(listImagePaths(phone)).toEqual([]);
});

it("deletes a superseded image", async () => {
  const phone = await launchReadyPhone();
  await downloadImage(phone);
  await publishRelease(phone.server, { version: "2.5.0" });

  await phone.stores.firmwareReleases.refresh("Leeway 11");

  expect(listImagePaths(phone)).toEqual([]);
});

it("keeps the image of a failed job for the retry", async () => {
  const phone = await launchReadyPhone();
  phone.simulator.failTransferAt(40);

  await startUpdate(phone);

  expect(listImagePaths(phone)).toHaveLength(1);
});
