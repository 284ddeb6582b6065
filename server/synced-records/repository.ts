export interface CollectionKey {
  userId: string;
  collection: string;
}

export interface RecordVersion {
  updatedAt: string;
  /** The serialized record, or null for a tombstone. */
  json: string | null;
}

export interface WriteContext {
  /** The stored version of the id, which can belong to another user. */
  current: (RecordVersion & { userId: string }) | undefined;
  /** The user's records in the collection, without tombstones. */
  recordCount: number;
}

export interface RevisedRecord extends Pick<RecordVersion, "json"> {
  id: string;
  /** Of the record's last write. It increases with every write to the user's collection. */
  revision: number;
}

export interface SyncedRecordRepository {
  /** Includes tombstones. */
  list(key: CollectionKey, minRevision: number): Promise<RevisedRecord[]>;
  /** Stores the version that `decide` returns under the next revision. A user's writes are serialized. */
  write(key: CollectionKey, id: string, decide: (context: WriteContext) => RecordVersion): Promise<void>;
}

export function getLatestRevision(records: readonly RevisedRecord[]): number {
  return records.reduce((latest, { revision }) => Math.max(latest, revision), 0);
}

/** Follows the clock, so that a database restored from a backup does not reuse a revision. */
export function getNextRevision(latestRevision: number): number {
  return Math.max(Date.now(), latestRevision + 1);
}
