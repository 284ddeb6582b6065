import { getNextTimestamp, type SyncedCollectionDefinition, type SyncedRecord } from "@leeway/contract/sync";
import { parseUserInput, UserInputError } from "@/domain/user-input-error";
import type { ReadableStore } from "@/stores/readable-store";
import type { OutboxWrite } from "@/stores/sync/outbox";
import { createReplica, type SyncDependencies } from "@/stores/sync/replica";

/** Validating more records than this would delay the first screen. */
const MAX_EAGER_RECORD_COUNT = 2_000;

/** Records that are written on the phone first and reach the server through the outbox. */
export interface SyncedCollection<T extends SyncedRecord> extends ReadableStore<ReadonlyMap<string, T>> {
  /** Creates or replaces a record. Throws `UserInputError` if it is invalid or the collection is full. */
  save(record: Omit<T, "updatedAt">): T;
  remove(id: string): void;
  /** The argument for `getRecordSyncStatus`. */
  getRecordPath(id: string): string;
}

export function createSyncedCollection<T extends SyncedRecord>(
  dependencies: SyncDependencies,
  { name, schema, maxCount, limitMessage }: SyncedCollectionDefinition<T>,
  getLabel: (record: T) => string,
): SyncedCollection<T> {
  const { sync } = dependencies;
  const replica = createReplica(dependencies, {
    name,
    schema,
    isLazy: maxCount > MAX_EAGER_RECORD_COUNT,
    buildWrites: (record) => [buildPut(record)],
  });

  function buildPut(record: T): OutboxWrite {
    const path = replica.getRecordPath(record.id);
    return { method: "PUT", path, recordPath: path, label: getLabel(record), body: record };
  }

  return {
    ...replica,
    save(fields) {
      const previous = replica.getState().get(fields.id);
      if (!previous && replica.getState().size >= maxCount) throw new UserInputError(limitMessage);
      const record = parseUserInput(schema, { ...fields, updatedAt: getNextTimestamp(previous?.updatedAt) });
      replica.put(record.id, record);
      sync.enqueue(buildPut(record));
      return record;
    },
    remove(id) {
      const record = replica.getState().get(id);
      if (!record) return;
      const recordPath = replica.getRecordPath(id);
      const path = `${recordPath}?updatedAt=${getNextTimestamp(record.updatedAt)}`;
      replica.remove(id);
      sync.enqueue({ method: "DELETE", path, recordPath, label: getLabel(record) });
    },
  };
}
