import { createStore } from "zustand/vanilla";
import type { KeyValueStorage } from "@/domain/ports/key-value-storage";
import { createTaskScheduler } from "@/domain/task-queue";
import type { ReadableStore } from "@/stores/readable-store";

export interface WriteQueue extends ReadableStore<{ hasUnsavedChanges: boolean }> {
  /** Queues a write, or a deletion for null. Writes of one synchronous block are stored together. */
  enqueue(key: string, value: string | null): void;
  /** Tries to store everything queued. Never rejects: failed writes stay queued for the next flush. */
  flush(): Promise<void>;
  /** Reads the stored entries as the queued writes will leave them. */
  readEntries(prefix: string): Promise<Map<string, string>>;
}

export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const store = createStore(() => ({ hasUnsavedChanges: false }));
  const queuedWrites = new Map<string, string | null>();
  const { scheduleRun: flushWrites } = createTaskScheduler(storeQueuedWrites);

  async function storeQueuedWrites(): Promise<void> {
    const batch = [...queuedWrites];
    const entries = batch.filter((entry): entry is [string, string] => entry[1] !== null);
    const deletedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
    try {
      // Deletions come last: an interrupted move then leaves two copies rather than none.
      if (entries.length > 0) await storage.writeEntries(entries);
      if (deletedKeys.length > 0) await storage.deleteKeys(deletedKeys);
      for (const [key, value] of batch) if (queuedWrites.get(key) === value) queuedWrites.delete(key);
      if (store.getState().hasUnsavedChanges) store.setState({ hasUnsavedChanges: false });
    } catch {
      store.setState({ hasUnsavedChanges: true });
    }
  }

  return {
    ...store,
    flush: flushWrites,
    enqueue(key, value) {
      queuedWrites.set(key, value);
      void flushWrites();
    },
    async readEntries(prefix) {
      await flushWrites();
      const entries = new Map(await storage.readEntries(prefix));
      for (const [key, value] of queuedWrites) {
        if (value === null) entries.delete(key);
        else if (key.startsWith(prefix)) entries.set(key, value);
      }
      return entries;
    },
  };
}
