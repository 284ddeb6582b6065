import type * as z from "zod";
import { createStore } from "zustand/vanilla";
import type { FileStore } from "@/domain/ports/file-store";
import { createTaskQueue } from "@/domain/task-queue";
import type { CoreStores } from "@/stores/core-stores";
import type { ReadableStore } from "@/stores/readable-store";
import { deserializeValue, serializeValue } from "@/stores/storage/stored-format";

/** With the time between two updates, a killed app loses less than 30 s. */
const SAVE_INTERVAL_MS = 20_000;

/**
 * A file of the current user that grows while something is recorded. Operations run in the order of
 * their calls, apply to the user at the time of the call, and never reject.
 */
export interface RecordingFile<T> extends ReadableStore<{ hasSaveFailed: boolean }> {
  /** Null without a file. An unreadable one is moved to a backup path. */
  read(): Promise<T | null>;
  isSaveDue(): boolean;
  save(value: T): void;
  /** Keeps the file while the write queue cannot store what replaces it. */
  delete(): void;
  waitUntilIdle(): Promise<void>;
}

export function createRecordingFile<T>(
  files: FileStore,
  { userStorage, writeQueue }: Pick<CoreStores, "userStorage" | "writeQueue">,
  name: string,
  schema: z.ZodType<T>,
): RecordingFile<T> {
  const store = createStore(() => ({ hasSaveFailed: false }));
  const enqueueTask = createTaskQueue();
  let savedAtMs = Number.NEGATIVE_INFINITY;

  function enqueueOperation<Result>(run: (path: string) => Promise<Result>): Promise<Result | null> {
    const path = `${userStorage.getState().namespace}/${name}`;
    return enqueueTask(() => run(path)).catch(() => null);
  }

  function setSaveFailed(hasSaveFailed: boolean): void {
    if (hasSaveFailed !== store.getState().hasSaveFailed) store.setState({ hasSaveFailed });
  }

  return {
    ...store,
    read: () =>
      enqueueOperation(async (path) => {
        setSaveFailed(false);
        if (!(await files.exists(path))) return null;
        const text = await files.readText(path).catch(() => null);
        const value = text === null ? undefined : deserializeValue(text, schema);
        if (value === undefined) await files.move(path, `${path}.${Date.now()}.backup`);
        return value ?? null;
      }),
    isSaveDue: () => Math.abs(Date.now() - savedAtMs) >= SAVE_INTERVAL_MS,
    save(value) {
      savedAtMs = Date.now();
      void enqueueOperation((path) =>
        files.writeText(path, serializeValue(value)).then(
          () => setSaveFailed(false),
          () => setSaveFailed(true),
        ),
      );
    },
    delete() {
      savedAtMs = Number.NEGATIVE_INFINITY;
      void enqueueOperation(async (path) => {
        setSaveFailed(false);
        await writeQueue.flush();
        if (!writeQueue.getState().hasUnsavedChanges) await files.delete(path);
      });
    },
    waitUntilIdle: () => enqueueTask(async () => {}),
  };
}
