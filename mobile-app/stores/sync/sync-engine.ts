import type { SessionApi } from "@/stores/session/session-api";
import type { SessionStore } from "@/stores/session/session-store";
import type { StorageScope } from "@/stores/storage/storage-scope";
import { createOutbox, OUTBOX_NAME, type Outbox, type OutboxEntry } from "@/stores/sync/outbox";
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
  /** Adds a write for everything held locally. */
  requeue(): void;
}

export interface SyncEngine {
  outbox: Outbox;
  register(source: SyncSource): void;
  /** Adds a write to the outbox and sends it as soon as possible. */
  enqueue: Outbox["add"];
  /** Sends the outbox, then refreshes every source. Never rejects: a failure is retried later. */
  synchronize(): Promise<void>;
  retryRefused(entry: OutboxEntry): void;
  /** Drops the record's writes; the next refresh restores the server's version. */
  discardRefused(entry: OutboxEntry): void;
}

interface Dependencies {
  session: SessionStore;
  userStorage: StorageScope;
  systemStatus: SystemStatusStore;
}

export function createSyncEngine({ session, userStorage, systemStatus }: Dependencies): SyncEngine {
  const outbox = createOutbox(userStorage);
  const sources: SyncSource[] = [];
  let lastRun = Promise.resolve();
  let isRunScheduled = false;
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
  async function runOnce(): Promise<void> {
    isRunScheduled = false;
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

  function scheduleRun(): Promise<void> {
    if (!isRunScheduled) lastRun = lastRun.then(runOnce);
    isRunScheduled = true;
    return lastRun;
  }

  function synchronize(): Promise<void> {
    isRefreshDue = true;
    return scheduleRun();
  }

  userStorage.subscribe(({ unreadableKeys }) => {
    // Without its outbox entry, an unsent record would look deleted on the server. Writes are idempotent.
    const hasLostWrite = unreadableKeys.some((key) => key.startsWith(`${OUTBOX_NAME}/`));
    if (hasLostWrite) for (const source of sources) source.requeue();
  });
  session.onSignOut(() => {
    for (const source of sources) source.clearSynced();
  });
  session.onStart(synchronize);
  systemStatus.onOnline(synchronize);
  systemStatus.onForeground(synchronize);

  return {
    outbox,
    synchronize,
    register: (source) => void sources.push(source),
    enqueue(write) {
      outbox.add(write);
      void scheduleRun();
    },
    retryRefused(entry) {
      outbox.setRefusal(entry.id, undefined);
      void scheduleRun();
    },
    discardRefused(entry) {
      outbox.removeRecordEntries(entry.recordPath);
      void synchronize();
    },
  };
}
