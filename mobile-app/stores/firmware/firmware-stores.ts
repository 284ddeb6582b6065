import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import { createImageStore, type ImageStore } from "@/stores/firmware/image-store";
import { createJobStore, type JobStore } from "@/stores/firmware/job-store";
import { createReleaseStore, type ReleaseStore } from "@/stores/firmware/release-store";
import { createUpdaterStore, type UpdaterStore } from "@/stores/firmware/updater-store";

export interface FirmwareStores {
  firmwareReleases: ReleaseStore;
  firmwareImages: ImageStore;
  firmwareJobs: JobStore;
  firmwareUpdater: UpdaterStore;
}

export function createFirmwareStores(ports: Ports, stores: CoreStores): FirmwareStores {
  const releases = createReleaseStore(stores);
  const images = createImageStore(ports, stores, releases);
  const jobs = createJobStore(stores);
  return {
    firmwareReleases: releases,
    firmwareImages: images,
    firmwareJobs: jobs,
    firmwareUpdater: createUpdaterStore(ports, { ...stores, releases, images, jobs }),
  };
}
