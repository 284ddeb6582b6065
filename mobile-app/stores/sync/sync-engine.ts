import { createEmitter } from "@/domain/emitter";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import { createTaskScheduler } from "@/domain/task-queue";
import type { SessionApi } from "@/stores/session/session-api";
import type { SessionStore } from "@/stores/session/session-store";
import type { StorageScope } from "@/stores/storage/storage-scope";
import {
  createOutbox,
  OUTBOX_NAME,
  type Outbox,
  type OutboxEntry,
  type OutboxWrite,
} from "@/stores/sync/outbox";
import { pushOutbox } from "@/stores/sync/push-outbox";
import type { SystemStatusStore } from "@/stores/system-status-store";

const MIN_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/** A part of the user's data that the server also holds. */
export interface SyncSource {
  /** Loads the server's copy, keeping whatever has a write in the outbox. */
  refresh(api: SessionApi): Promise<void>;
  /** Deletes whatever has no write in the outbox. */
  clearSynced(): void;
  /** The writes that would upload everything held locally. */
  listWrites(): OutboxWrite[];
}

export interface SyncEngine {
  outbox: Outbox;
  register(source: SyncSource): void;
  /** Adds a write to the outbox and sends it as soon as possible. */
  enqueue(write: OutboxWrite): void;
  /** Sends the outbox, then refreshes every source. Never rejects: a failure is retried later. */
  synchronize(): Promise<void>;
  retryRefused(entry: OutboxEntry): void;
  /** Drops the record's writes; the next refresh restores the server's version. */
  discardRefused(entry: OutboxEntry): void;
  /** Fires when a write was discarded or unreadable, so that the phone's data can differ from the server's. */
  onWriteDropped(listener: Listener<void>): Unsubscribe;
}

interface Dependencies {
  session: SessionStore;
  userStorage: StorageScope;
  systemStatus: SystemStatusStore;
}

export function createSyncEngine({ session, userStorage, systemStatus }: Dependencies): SyncEngine {
  const outbox = createOutbox(userStorage);
  const sources: SyncSource[] = [];
  const droppedWrites = createEmitter();
  const { scheduleRun } = createTaskScheduler(runSync);
  let isRefreshDue = false;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshSources(): Promise<void> {
    const results = await Promise.allSettled(sources.map((source) => source.refresh(session.api)));
    const rejection = results.find((result) => result.status === "rejected");
    if (rejection) throw rejection.reason;
  }

  // Runs never overlap. A write that is made during a refresh therefore stays in the outbox until
  // the refresh ends, which keeps an outdated list from overwriting it.
  async function runSync(): Promise<void> {
    clearTimeout(retryTimer);
    if (!session.isAuthenticated() || !systemStatus.getState().isOnline) return;
    const shouldRefresh = isRefreshDue;
    isRefreshDue = false;
    try {
      await pushOutbox(outbox, session.api);
      if (shouldRefresh) await refreshSources();
      retryDelayMs = MIN_RETRY_DELAY_MS;
    } catch {
      isRefreshDue ||= shouldRefresh;
      retryTimer = setTimeout(scheduleRun, retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    }
  }

  function synchronizeSources(): Promise<void> {
    isRefreshDue = true;
    return scheduleRun();
  }

  userStorage.subscribe(({ unreadableKeys }) => {
    // Without its outbox entry, an unsent record would look deleted on the server. Writes are idempotent.
    const hasLostWrite = unreadableKeys.some((key) => key.startsWith(`${OUTBOX_NAME}/`));
    if (!hasLostWrite) return;
    outbox.add(sources.flatMap((source) => source.listWrites()));
    droppedWrites.emit();
  });
  session.onSignOut(() => {
    for (const source of sources) source.clearSynced();
  });
  session.onStart(synchronizeSources);
  systemStatus.onOnline(synchronizeSources);
  systemStatus.onForeground(synchronizeSources);

  return {
    outbox,
    synchronize: synchronizeSources,
    onWriteDropped: droppedWrites.subscribe,
    register: (source) => void sources.push(source),
    enqueue(write) {
      outbox.add([write]);
      void scheduleRun();
    },
    retryRefused(entry) {
      outbox.setRefusal(entry.id, undefined);
      void scheduleRun();
    },
    discardRefused(entry) {
      outbox.removeRecordEntries(entry.recordPath);
      droppedWrites.emit();
      void synchronizeSources();
    },
  };
}
