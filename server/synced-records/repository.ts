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

export interface SyncedRecordRepository {
  /** A value that changes with every write to the collection; undefined before the first one. */
  findRevision(key: CollectionKey): Promise<string | undefined>;
  listJson(key: CollectionKey): Promise<string[]>;
  /** Stores the version that `decide` returns, or nothing for null. Writes to one collection are serialized. */
  write(
    key: CollectionKey,
    id: string,
    decide: (context: WriteContext) => RecordVersion | null,
  ): Promise<void>;
}
