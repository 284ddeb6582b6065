import type { SyncedRecord } from "@leeway/contract/sync";
import * as z from "zod";
import { createEmitter } from "@/domain/emitter";
import type { Listener, Unsubscribe } from "@/domain/ports/subscription";
import { parseResponse } from "@/stores/session/session-api";
import type { StorageScope } from "@/stores/storage/storage-scope";
import type { CollectionOptions, StoredCollection } from "@/stores/storage/stored-collection";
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
  /** Adds the writes that bring the server up to date with `record`. */
  enqueueRecord(record: T): void;
}

const listVersionSchema = z.object({ etag: z.string(), recordCount: z.number() }).nullable();

const identifiedSchema = z.object({ id: z.string() });

/** The phone's copy of the list at `GET /<name>`. */
export function createReplica<T extends SyncedRecord>(
  { userStorage, sync }: SyncDependencies,
  { name, schema, isLazy, enqueueRecord }: ReplicaOptions<T>,
): Replica<T> {
  const records = userStorage.createCollection(name, schema, { isLazy });
  const listVersion = userStorage.createValue(`list-versions/${name}`, listVersionSchema, null);
  const getRecordPath = (id: string): string => `/${name}/${id}`;
  const deletions = createEmitter<DeletionTest>();

  /** An invalid item, as from a newer app, is replaced by the phone's copy or left out. */
  function parseList(items: unknown[]): { serverRecords: T[]; hasInvalidItems: boolean } {
    const serverRecords: T[] = [];
    let hasInvalidItems = false;
    for (const item of items) {
      const result = schema.safeParse(item);
      hasInvalidItems ||= !result.success;
      const record = result.data ?? records.getState().get(identifiedSchema.safeParse(item).data?.id ?? "");
      if (record) serverRecords.push(record);
    }
    return { serverRecords, hasInvalidItems };
  }

  /** Replaces the records with `serverRecords`, except those with a write in the outbox. */
  function mergeRecords(serverRecords: T[]): { hasPendingWrites: boolean } {
    const localRecords = records.getState();
    const merged = new Map<string, T>();
    for (const record of serverRecords) {
      const local = localRecords.get(record.id);
      merged.set(record.id, local && JSON.stringify(local) === JSON.stringify(record) ? local : record);
    }
    const pendingIds = sync.outbox
      .listEntries()
      .filter(({ recordPath }) => recordPath.startsWith(getRecordPath("")))
      .map(({ recordPath }) => recordPath.slice(getRecordPath("").length));
    for (const id of pendingIds) {
      const local = localRecords.get(id);
      if (local) merged.set(id, local);
      else merged.delete(id);
    }
    records.replaceAll(merged);
    return { hasPendingWrites: pendingIds.length > 0 };
  }

  function resetListVersion(): void {
    if (listVersion.getState()) listVersion.reset();
  }

  sync.register({
    async refresh(api) {
      const version = listVersion.getState();
      // The count differs when a stored record was unreadable.
      const etag = version?.recordCount === records.getCount() ? version.etag : undefined;
      const response = await api.send({
        method: "GET",
        path: `/${name}`,
        etag,
        bodyTimeoutMs: LIST_BODY_TIMEOUT_MS,
      });
      if (response.status === 304) return;
      const { serverRecords, hasInvalidItems } = parseList(parseResponse(response, z.unknown().array()));
      const { hasPendingWrites } = mergeRecords(serverRecords);
      if (!hasInvalidItems) deletions.emit((id) => !records.getState().has(id));
      if (hasPendingWrites || hasInvalidItems || !response.etag) resetListVersion();
      else listVersion.set({ etag: response.etag, recordCount: records.getCount() });
    },
    clearSynced() {
      mergeRecords([]);
      resetListVersion();
    },
    requeue: () => records.getState().forEach(enqueueRecord),
  });

  return {
    ...records,
    getRecordPath,
    onDeletion: deletions.subscribe,
    put(id, record) {
      resetListVersion();
      records.put(id, record);
    },
    remove(id) {
      resetListVersion();
      records.remove(id);
      deletions.emit((otherId) => otherId === id);
    },
  };
}
