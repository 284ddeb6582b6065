import {
  applyJobEvent,
  type FirmwareJob,
  firmwareJobSchema,
  type JobEvent,
} from "@/domain/firmware/firmware-job";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";

/** Each outboard's latest job, by product id. */
export interface JobStore extends ReadableStore<ReadonlyMap<string, FirmwareJob>> {
  add(job: FirmwareJob): void;
  /** Does nothing once `job` has been replaced or removed, or another user's data is open. */
  dispatch(job: FirmwareJob, event: JobEvent): void;
  remove(productId: string): void;
  /** Removes the job only if it is done or failed. */
  removeFinished(productId: string): void;
}

export function createJobStore({ userStorage, products, connection }: CoreStores): JobStore {
  const jobs = userStorage.createCollection("firmware-jobs", firmwareJobSchema);

  function dispatchEvent({ id, productId }: FirmwareJob, event: JobEvent): void {
    const currentJob = jobs.getState().get(productId);
    if (currentJob?.id === id) jobs.put(productId, applyJobEvent(currentJob, event));
  }

  // A job that has just been loaded from storage is not running.
  userStorage.subscribe(() => {
    for (const job of jobs.getState().values())
      dispatchEvent(job, { type: "failed", failure: "interrupted" });
  });
  products.onDeletion((isDeleted) => jobs.removeWhere((job) => isDeleted(job.productId)));
  connection.onModuleInfo(({ productId, info }) => {
    const job = jobs.getState().get(productId);
    if (job) dispatchEvent(job, { type: "versionsRead", info });
  });

  return {
    ...jobs,
    dispatch: dispatchEvent,
    add: (job) => jobs.put(job.productId, job),
    removeFinished(productId) {
      const state = jobs.getState().get(productId)?.state;
      if (state === "done" || state === "failed") jobs.remove(productId);
    },
  };
}
