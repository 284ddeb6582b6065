import type { FirmwareRelease } from "@leeway/contract/firmware";
import * as z from "zod";
import { FirmwareError, type FirmwareFailure } from "@/domain/firmware/firmware-failure";
import type { DownloadFailure, DownloadRequest } from "@/domain/ports/file-store";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import type { ReleaseStore } from "@/stores/firmware/release-store";
import type { ReadableStore } from "@/stores/readable-store";

type DownloadOptions = Pick<DownloadRequest, "signal" | "onProgress">;

/** The state is the ids of the releases whose image is on the phone. */
export interface ImageStore extends ReadableStore<readonly string[]> {
  /** Downloads the image unless an intact copy is stored, and checks its hash. Rejects with `FirmwareError`. */
  load(release: FirmwareRelease, options?: DownloadOptions): Promise<Uint8Array>;
}

function classifyDownloadFailure(failure: DownloadFailure): FirmwareFailure {
  if (failure.type === "unreachable") return "offline";
  if (failure.type === "cancelled") return "cancelled";
  return failure.type === "refused" && failure.status === 401 ? "sessionEnded" : "downloadFailed";
}

export function createImageStore(
  { files, computeSha256 }: Pick<Ports, "files" | "computeSha256">,
  { userStorage, session, products, connection }: CoreStores,
  releases: ReleaseStore,
): ImageStore {
  const savedIds = userStorage.createValue<readonly string[]>("firmware-images", z.array(z.string()), []);

  function getImagePath(releaseId: string): string {
    return `${userStorage.getState().namespace}/firmware/${releaseId}.bin`;
  }

  function setSaved(releaseId: string, isSaved: boolean): void {
    const otherIds = savedIds.getState().filter((id) => id !== releaseId);
    savedIds.set(isSaved ? [...otherIds, releaseId] : otherIds);
  }

  async function readIntactImage(path: string, sha256: string): Promise<Uint8Array | null> {
    const image = await files.readBytes(path);
    return image && (await computeSha256(image)) === sha256 ? image : null;
  }

  async function downloadImage(
    path: string,
    release: FirmwareRelease,
    options: DownloadOptions,
  ): Promise<Uint8Array> {
    const requestingSession = session.getState();
    const request = { ...session.api.describeDownload(`/firmware/images/${release.id}`), ...options };
    const result = await files.download(path, request).catch(() => {
      throw new FirmwareError("storageFull");
    });
    if (result.type !== "saved") {
      const failure = classifyDownloadFailure(result);
      if (failure === "sessionEnded" && session.getState() === requestingSession)
        session.api.reportUnauthorized();
      throw new FirmwareError(failure);
    }
    const image = await readIntactImage(path, release.sha256);
    if (!image) throw new FirmwareError("hashMismatch");
    return image;
  }

  async function loadImage(release: FirmwareRelease, options: DownloadOptions = {}): Promise<Uint8Array> {
    const path = getImagePath(release.id);
    const isSameUser = (): boolean => path === getImagePath(release.id);
    try {
      const image =
        (await readIntactImage(path, release.sha256)) ?? (await downloadImage(path, release, options));
      if (!isSameUser()) throw new FirmwareError("interrupted");
      setSaved(release.id, true);
      return image;
    } catch (error) {
      if (isSameUser()) setSaved(release.id, false);
      await files.delete(path);
      throw error;
    }
  }

  /** An image is obsolete once it is installed on every outboard that it fits, or a later release supersedes it. */
  function deleteObsoleteImages(): void {
    const updates = [...products.getState().keys()].flatMap(releases.listUpdates);
    for (const id of savedIds.getState()) {
      if (updates.some(({ release }) => release.id === id)) continue;
      // An image that cannot be deleted stays listed, so the next call tries again.
      const path = getImagePath(id);
      files.delete(path).then(
        () => path === getImagePath(id) && setSaved(id, false),
        () => {},
      );
    }
  }

  userStorage.subscribe(deleteObsoleteImages);
  releases.onRefresh(deleteObsoleteImages);
  connection.onModuleInfo(deleteObsoleteImages);

  return { ...savedIds, load: loadImage };
}
