import type { SyncedRecord } from "@leeway/contract/sync";
import * as z from "zod";
import { parseResponse } from "@/stores/session/session-api";
import type { StorageScope, StoredCollection } from "@/stores/storage/storage-scope";
import type { SyncEngine } from "@/stores/sync/sync-engine";

export interface SyncDependencies {
  userStorage: StorageScope;
  sync: SyncEngine;
}

export interface Replica<T> extends StoredCollection<T> {
  getRecordPath(id: string): string;
}

interface ReplicaOptions<T> {
  name: string;
  schema: z.ZodType<T>;
  /** Adds the writes that bring the server up to date with `record`. */
  enqueueRecord(record: T): void;
}

const listVersionSchema = z.object({ etag: z.string(), recordCount: z.number() }).nullable();

/** The phone's copy of the list at `GET /<name>`. */
export function createReplica<T extends SyncedRecord>(
  { userStorage, sync }: SyncDependencies,
  { name, schema, enqueueRecord }: ReplicaOptions<T>,
): Replica<T> {
  const records = userStorage.createCollection(name, schema);
  const listVersion = userStorage.createValue(`list-versions/${name}`, listVersionSchema, null);
  const getRecordPath = (id: string): string => `/${name}/${id}`;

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
      const etag = version?.recordCount === records.getState().size ? version.etag : undefined;
      const response = await api.send({ method: "GET", path: `/${name}`, etag });
      if (response.status === 304) return;
      const { hasPendingWrites } = mergeRecords(parseResponse(response, schema.array()));
      if (hasPendingWrites || !response.etag) resetListVersion();
      else listVersion.set({ etag: response.etag, recordCount: records.getState().size });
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
    put(id, record) {
      resetListVersion();
      records.put(id, record);
    },
    remove(id) {
      resetListVersion();
      records.remove(id);
    },
  };
}
