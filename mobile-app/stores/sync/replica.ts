import type { SyncedRecord } from "@leeway/contract/sync";
import * as z from "zod";
import { createEmitter } from "@/domain/emitter";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import type { SessionApi } from "@/stores/session/session-api";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { CollectionOptions, StoredCollection } from "@/stores/storage/stored-collection";
import type { OutboxWrite } from "@/stores/sync/outbox";
import { readServerList } from "@/stores/sync/server-list";
import type { SyncEngine } from "@/stores/sync/sync-engine";

/** A full logbook or checklist history has more than 10 MB. */
const LIST_BODY_TIMEOUT_MS = 300_000;

export type DeletionTest = (id: string) => boolean;

export interface SyncDependencies {
  userStorage: StorageScope;
  sync: SyncEngine;
}

export interface Replica<T> extends StoredCollection<T> {
  getRecordPath(id: string): string;
  /**
   * Fires when records may have been deleted, on this phone or another. Absence alone does not show that: a record is
   * also absent after a sign-out, or while its stored copy is unreadable.
   */
  onDeletion(listener: Listener<DeletionTest>): Unsubscribe;
}

interface ReplicaOptions<T> extends CollectionOptions {
  name: string;
  schema: z.ZodType<T>;
  /** The writes that bring the server up to date with `record`. */
  buildWrites(record: T): OutboxWrite[];
}

/** `recordCount` differs from the count of the stored records once one of them is unreadable. */
const listVersionSchema = z.object({ etag: z.string(), recordCount: z.number() }).nullable();

/** The phone's copy of the list at `GET /<name>`. */
export function createReplica<T extends SyncedRecord>(
  { userStorage, sync }: SyncDependencies,
  { name, schema, isLazy, buildWrites }: ReplicaOptions<T>,
): Replica<T> {
  const records = userStorage.createCollection(name, schema, { isLazy });
  const listVersion = userStorage.createValue(`list-versions/${name}`, listVersionSchema, null);
  const getRecordPath = (id: string): string => `/${name}/${id}`;
  const deletions = createEmitter<DeletionTest>();

  function listPendingIds(): string[] {
    return [...sync.outbox.getState().values()]
      .filter(({ recordPath }) => recordPath.startsWith(getRecordPath("")))
      .map(({ recordPath }) => recordPath.slice(getRecordPath("").length));
  }

  /** Replaces the records with `serverRecords`, except those with a write in the outbox. */
  function mergeRecords(serverRecords: ReadonlyMap<string, T>): void {
    const merged = new Map(serverRecords);
    for (const id of listPendingIds()) {
      const local = records.getState().get(id);
      if (local) merged.set(id, local);
      else merged.delete(id);
    }
    records.replaceAll(merged);
  }

  /** The next refresh then downloads the whole list. */
  function resetListVersion(): void {
    if (listVersion.getState()) listVersion.reset();
  }

  /** The list version survives a local edit, because the server reports every write among the changes. */
  function applyLocalEdit(editRecords: () => void): void {
    const countBefore = records.getState().size;
    editRecords();
    const version = listVersion.getState();
    if (version)
      listVersion.set({ ...version, recordCount: version.recordCount + records.getCount() - countBefore });
  }

  function getUsableEtag(): string | undefined {
    const version = listVersion.getState();
    return version?.recordCount === records.getCount() ? version.etag : undefined;
  }

  async function refreshRecords(api: SessionApi): Promise<void> {
    const etag = getUsableEtag();
    const response = await api.send({
      method: "GET",
      path: `/${name}`,
      etag,
      bodyTimeoutMs: LIST_BODY_TIMEOUT_MS,
    });
    if (response.status === 304) return;
    const { serverRecords, hasInvalidItems } = readServerList(response, records.getState(), schema);
    // Reading a lazy collection can reveal an unreadable record, and the user can discard a write meanwhile.
    const hasLostBasis = etag !== getUsableEtag();
    mergeRecords(serverRecords);
    const isComplete = !hasInvalidItems && !hasLostBasis;
    if (isComplete) deletions.emit((id) => !records.getState().has(id));
    if (isComplete && response.etag && listPendingIds().length === 0)
      listVersion.set({ etag: response.etag, recordCount: records.getCount() });
    else resetListVersion();
  }

  sync.onWriteDropped(resetListVersion);
  sync.register({
    refresh: refreshRecords,
    clearSynced() {
      mergeRecords(new Map());
      resetListVersion();
    },
    listWrites: () => [...records.getState().values()].flatMap(buildWrites),
  });

  return {
    ...records,
    getRecordPath,
    onDeletion: deletions.subscribe,
    put: (id, record) => applyLocalEdit(() => records.put(id, record)),
    remove(id) {
      applyLocalEdit(() => records.remove(id));
      deletions.emit((otherId) => otherId === id);
    },
  };
}
