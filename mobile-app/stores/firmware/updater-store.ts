import type { FirmwareRelease } from "@leeway/contract/firmware";
import { createStore } from "zustand/vanilla";
import type { FirmwareUpdate } from "@/domain/firmware/available-updates";
import { FirmwareError, getFirmwareFailure } from "@/domain/firmware/firmware-failure";
import type { FirmwareJob } from "@/domain/firmware/firmware-job";
import { checkPreconditions, type Precondition } from "@/domain/firmware/preconditions";
import { createProgressReporter, INITIAL_PROGRESS, type Progress } from "@/domain/firmware/progress-reporter";
import type { FirmwareTarget } from "@/domain/ports/module-link";
import type { Ports } from "@/domain/ports/ports";
import type { CoreStores } from "@/stores/core-stores";
import type { ImageStore } from "@/stores/firmware/image-store";
import type { JobStore } from "@/stores/firmware/job-store";
import type { ReleaseStore } from "@/stores/firmware/release-store";
import { sendImage } from "@/stores/firmware/send-image";
import type { ReadableStore } from "@/stores/readable-store";

/** Covers the restart and the connection's minute of retries. The job then stays "verifying", but blocks nothing. */
const READBACK_TIMEOUT_MS = 90_000;

export interface UpdaterState {
  /** The outboard whose job is running. */
  productId: string | null;
  /** Of the running job's download, and then of its transfer. It is not stored. */
  progress: Progress;
}

/** Runs one firmware job at a time. */
export interface UpdaterStore extends ReadableStore<UpdaterState> {
  /**
   * Resolves with the preconditions that prevent the start, and does not wait for the job. Starts nothing while a
   * job is running, or if `target` has no update.
   */
  start(productId: string, target: FirmwareTarget): Promise<Precondition[]>;
  /** Cancels the job, or only stops waiting for it if the module is already installing. */
  stop(): void;
}

interface Dependencies extends CoreStores {
  releases: ReleaseStore;
  images: ImageStore;
  jobs: JobStore;
}

export function createUpdaterStore(
  { moduleLink, phoneBattery, screenLock, createId }: Ports,
  { releases, images, jobs, pairings, connection, telemetry, userStorage, writeQueue }: Dependencies,
): UpdaterStore {
  const store = createStore<UpdaterState>(() => ({ productId: null, progress: INITIAL_PROGRESS }));
  const setProgress = (progress: Progress): void => store.setState({ progress });
  let controller = new AbortController();

  async function listBlockers(productId: string): Promise<Precondition[]> {
    const phoneBatteryPct = await phoneBattery.getLevelPct().catch(() => null);
    const isConnected =
      pairings.getState().activeOutboard?.id === productId && connection.getState().status === "connected";
    const conditions = { ...telemetry.getState().readings, isConnected, phoneBatteryPct };
    return checkPreconditions(conditions).filter(({ status }) => status !== "met");
  }

  function findUpdate(productId: string, target: FirmwareTarget): FirmwareUpdate | undefined {
    return releases.listUpdates(productId).find(({ release }) => release.target === target);
  }

  async function installRelease(
    job: FirmwareJob,
    release: FirmwareRelease,
    signal: AbortSignal,
  ): Promise<void> {
    const image = await images.load(release, {
      signal,
      onProgress: createProgressReporter(release.sizeBytes, setProgress),
    });
    const [blocker] = await listBlockers(job.productId);
    if (blocker) throw new FirmwareError(blocker.name);
    // During the download, the release can be superseded, or a reconnection can report a later version.
    if (findUpdate(job.productId, job.target)?.release.id !== release.id)
      throw new FirmwareError("superseded");

    setProgress(INITIAL_PROGRESS);
    jobs.dispatch(job, { type: "transferStarted" });
    await sendImage({ moduleLink, connection }, release, image, {
      signal,
      onProgress: createProgressReporter(image.length, setProgress),
      onVerified() {
        jobs.dispatch(job, { type: "imageVerified" });
        return writeQueue.flush();
      },
    });
  }

  function waitForReadback(productId: string, signal: AbortSignal): Promise<void> {
    const isVerifying = (): boolean => jobs.getState().get(productId)?.state === "verifying";
    if (signal.aborted || !isVerifying()) return Promise.resolve();
    return new Promise((resolve) => {
      const timer = setTimeout(stopWaiting, READBACK_TIMEOUT_MS);
      const unsubscribe = jobs.subscribe(() => isVerifying() || stopWaiting());
      signal.addEventListener("abort", stopWaiting);

      function stopWaiting(): void {
        clearTimeout(timer);
        unsubscribe();
        resolve();
      }
    });
  }

  async function runJob(productId: string, { release, installedVersion }: FirmwareUpdate): Promise<void> {
    const { target, version } = release;
    const job: FirmwareJob = {
      id: createId(),
      productId,
      target,
      fromVer: installedVersion,
      toVer: version,
      state: "pending",
    };
    controller = new AbortController();
    // The job holds the lock rather than its screen, which sign-in covers after a 401.
    const releaseScreenLock = screenLock.keepAwake(job.id);
    jobs.add(job);
    store.setState({ productId, progress: INITIAL_PROGRESS });
    try {
      await installRelease(job, release, controller.signal);
    } catch (error) {
      jobs.dispatch(job, { type: "failed", failure: getFirmwareFailure(error) });
    }
    await waitForReadback(productId, controller.signal);
    releaseScreenLock();
    store.setState({ productId: null });
  }

  userStorage.subscribe(() => controller.abort());

  return {
    ...store,
    stop: () => controller.abort(),
    async start(productId, target) {
      const blockers = await listBlockers(productId);
      const update = findUpdate(productId, target);
      if (update && blockers.length === 0 && store.getState().productId === null)
        void runJob(productId, update);
      return blockers;
    },
  };
}
