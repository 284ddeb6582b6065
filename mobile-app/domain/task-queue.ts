/** Runs `task` after the earlier tasks have settled, and settles as it does. */
export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

export function createTaskQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}

/** Runs of one task that never overlap. */
export interface TaskScheduler {
  /** Queues a run, unless one is already waiting to start, and settles with that run. */
  scheduleRun(): Promise<void>;
  hasWaitingRun(): boolean;
}

export function createTaskScheduler(task: () => Promise<void>): TaskScheduler {
  const enqueueTask = createTaskQueue();
  let waitingRun: Promise<void> | null = null;
  return {
    scheduleRun() {
      waitingRun ??= enqueueTask(() => {
        waitingRun = null;
        return task();
      });
      return waitingRun;
    },
    hasWaitingRun: () => waitingRun !== null,
  };
}
